import type { ReactElement } from "react";

import type { LogEntry } from "@/domain/logEntry";
import { Avatar } from "@/ui/Avatar";

export function CallerAvatar({ entry }: { entry: LogEntry }): ReactElement {
  return <Avatar name={entry.name} icon={entry.number === "" ? "eye-off-outline" : undefined} />;
}
