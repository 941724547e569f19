import { formatPhoneNumber, isSafeToText } from "@/domain/phoneNumber";
import { translate } from "@/i18n";
import { useConfirmation } from "@/ui/Dialog";

import { useHomeRegion } from "./appContext";
import { useAction } from "./useAction";

/** Returns a function that opens the dialer or messenger, and asks first if that may cost extra. */
export function useContactCaller(): (method: "call" | "text", number: string) => void {
  const runAction = useAction();
  const askConfirmation = useConfirmation();
  const homeRegion = useHomeRegion();

  return (method, number) =>
    runAction(async ({ services: { externalApps } }) => {
      const confirmation = {
        title: translate("common.contact.premiumTitle"),
        message: translate("common.contact.premiumMessage", {
          number: formatPhoneNumber(number, homeRegion),
        }),
        confirmLabel: translate(`common.contact.${method}Anyway`),
        isDestructive: true,
      };
      if (!isSafeToText(number) && !(await askConfirmation(confirmation))) return;
      if (method === "call") await externalApps.openDialer(number);
      else await externalApps.openMessenger(number);
    }, "common.openFailed");
}
