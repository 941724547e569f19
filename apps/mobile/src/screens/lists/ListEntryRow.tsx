import type { ReactElement } from "react";

import { removeListEntry, restoreListEntry } from "@/automation/actions/listActions";
import type { App } from "@/automation/app";
import { useHomeRegion, useNow } from "@/components/appContext";
import { useAction } from "@/components/useAction";
import type { ListEntry } from "@/domain/numberList";
import { formatPhoneNumber } from "@/domain/phoneNumber";
import { translate } from "@/i18n";
import { formatCaller, formatDate } from "@/i18n/format";
import { Avatar } from "@/ui/Avatar";
import { Row } from "@/ui/Row";
import { SwipeToDelete } from "@/ui/SwipeToDelete";
import { showToast } from "@/ui/Toast";

export function ListEntryRow({ entry }: { entry: ListEntry }): ReactElement {
  const homeRegion = useHomeRegion();
  const now = useNow();
  const runAction = useAction();
  const caller = formatCaller(entry, homeRegion);

  async function deleteEntry(app: App): Promise<void> {
    await removeListEntry(app, entry);
    showToast(translate("lists.removed", { caller }), {
      action: {
        label: translate("common.undo"),
        onPress: () => runAction(() => restoreListEntry(app, entry)),
      },
    });
  }

  return (
    <SwipeToDelete itemLabel={caller} onDelete={() => runAction(deleteEntry)}>
      <Row
        titleLineLimit={2}
        leading={<Avatar name={entry.name} />}
        title={caller}
        caption={
          entry.name === null
            ? translate("lists.addedOn", { date: formatDate(entry.addedAt, now) })
            : formatPhoneNumber(entry.number, homeRegion)
        }
      />
    </SwipeToDelete>
  );
}
