import type { ReactElement } from "react";

import { unpairAssistant } from "@/automation/actions/pairingActions";
import { useConfirmedAction } from "@/components/useAction";
import { translate } from "@/i18n";
import { Button } from "@/ui/Button";

export function UnpairButton({ assistant }: { assistant: string }): ReactElement {
  const runConfirmedAction = useConfirmedAction();
  const label = translate("pairing.unpair.action");
  const confirmation = {
    title: translate("pairing.unpair.title", { assistant }),
    message: translate("pairing.unpair.message"),
    confirmLabel: label,
  };
  return (
    <Button
      variant="destructive"
      label={label}
      onPress={() => runConfirmedAction(confirmation, unpairAssistant)}
    />
  );
}
