import type { ReactElement } from "react";

import { hasPermission } from "@/automation/deviceState";
import { translate } from "@/i18n";
import { Notice } from "@/ui/Notice";

import { useAppValue } from "./appContext";
import { useGrantPermission } from "./useGrantPermission";

/** Shows `text` and a Grant action while the contacts permission is missing. */
export function ContactsAccessNotice({ text }: { text: string }): ReactElement | null {
  const hasAccess = useAppValue((app) => hasPermission(app, "contacts"));
  const grantPermission = useGrantPermission();
  if (hasAccess) return null;
  return (
    <Notice
      icon="people-outline"
      text={text}
      action={{ label: translate("common.grant"), onPress: () => grantPermission("contacts") }}
    />
  );
}
