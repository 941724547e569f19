import { useAction } from "@/components/useAction";
import { createPairingLink, formatPairingCode } from "@/domain/pairingCode";
import { translate } from "@/i18n";

export function useShareCode(code: string): () => void {
  const runAction = useAction();
  const message = translate("assistant.shareMessage", {
    code: formatPairingCode(code),
    link: createPairingLink(code),
  });
  return () =>
    runAction((app) => app.services.externalApps.shareText(message), "common.openFailed");
}
