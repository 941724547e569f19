import { useNavigation } from "expo-router";
import { usePreventRemove } from "expo-router/react-navigation";

import { translate } from "@/i18n";

import { useConfirmedAction } from "./useAction";

/** Asks before the user leaves a screen that has unsaved changes. */
export function useDiscardGuard(hasUnsavedChanges: boolean): void {
  const navigation = useNavigation();
  const runConfirmedAction = useConfirmedAction();
  const confirmation = {
    title: translate("common.discard.title"),
    message: translate("common.discard.message"),
    confirmLabel: translate("common.discard.confirm"),
    cancelLabel: translate("common.discard.cancel"),
  };

  usePreventRemove(hasUnsavedChanges, ({ data }) =>
    runConfirmedAction(confirmation, async () => navigation.dispatch(data.action)),
  );
}
