import type { ReactElement } from "react";

import { translate } from "@/i18n";
import { Button } from "@/ui/Button";

interface TestAlertButtonProps {
  isSending: boolean;
  onPress: () => void;
}

export function TestAlertButton({ isSending, onPress }: TestAlertButtonProps): ReactElement {
  return (
    <Button
      icon="paper-plane-outline"
      label={translate(isSending ? "common.sending" : "pairing.sendTest")}
      isBusy={isSending}
      onPress={onPress}
    />
  );
}
