import type { ReactElement } from "react";

import { useAppValue } from "@/components/appContext";
import { LIST_ICONS } from "@/components/listIcons";
import { useAction } from "@/components/useAction";
import { useAddToList } from "@/components/useAddToList";
import { LIST_NAMES, type ListCandidate, type ListName } from "@/domain/numberList";
import { translate } from "@/i18n";
import { Badge } from "@/ui/Badge";
import { Button } from "@/ui/Button";
import { RowGroup } from "@/ui/Card";
import { PressableRow } from "@/ui/Row";

interface ListChooserProps {
  candidate: ListCandidate;
  onClose: () => void;
}

export function ListChooser({ candidate, onClose }: ListChooserProps): ReactElement {
  const currentList = useAppValue(({ stores }) => stores.lists.getById(candidate.number)?.list);
  const addToList = useAddToList();
  const runAction = useAction();

  async function chooseList(list: ListName): Promise<void> {
    if (list === currentList || (await addToList(list, [candidate]))) onClose();
  }

  return (
    <>
      <RowGroup>
        {LIST_NAMES.map((list) => (
          <PressableRow
            key={list}
            {...LIST_ICONS[list]}
            title={translate(`lists.names.${list}`)}
            caption={translate(`lists.summaries.${list}`)}
            accessory={
              list === currentList && (
                <Badge icon="checkmark" tone="accent" label={translate("lists.listed")} />
              )
            }
            onPress={() => runAction(() => chooseList(list))}
          />
        ))}
      </RowGroup>
      <Button variant="neutral" label={translate("common.cancel")} onPress={onClose} />
    </>
  );
}
