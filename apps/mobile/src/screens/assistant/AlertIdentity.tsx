import type { ReactElement } from "react";

import type { ReceivedAlert } from "@/domain/alert";
import { translate } from "@/i18n";
import { formatCaller } from "@/i18n/format";
import { Avatar } from "@/ui/Avatar";

export function getAlertTitle(alert: ReceivedAlert, homeRegion: string): string {
  return alert.isTest ? translate("assistant.testAlert") : formatCaller(alert, homeRegion);
}

export function AlertAvatar({ alert }: { alert: ReceivedAlert }): ReactElement {
  return <Avatar name={alert.name} icon={alert.isTest ? "paper-plane-outline" : undefined} />;
}
