import { addToList } from "@/automation/actions/listActions";
import type { ListCandidate, ListEntry, ListName } from "@/domain/numberList";
import { translate } from "@/i18n";
import { formatCaller } from "@/i18n/format";
import { useConfirmation, type ConfirmationOptions } from "@/ui/Dialog";
import { showToast } from "@/ui/Toast";

import { useApp, useHomeRegion } from "./appContext";

function createMoveConfirmation(
  entries: ListEntry[],
  list: ListName,
  homeRegion: string,
): ConfirmationOptions {
  const sentences = entries.flatMap((entry) => [
    translate("lists.move.current", {
      caller: formatCaller(entry, homeRegion),
      list: translate(`lists.names.${entry.list}`),
    }),
    // A blocked number is not shared either, so leaving Private for Blocked shares nothing.
    ...(entry.list === "private" && list === "blocked"
      ? []
      : [translate(`lists.move.leaving.${entry.list}`)]),
  ]);
  return {
    title: translate("lists.move.title", { list: translate(`lists.names.${list}`) }),
    message: [...new Set(sentences), translate(`lists.move.joining.${list}`)].join(" "),
    confirmLabel: translate("lists.move.confirm"),
  };
}

/**
 * Returns a function that adds numbers to a list, and asks first if that moves any from another.
 * It resolves with whether they were added.
 */
export function useAddToList(): (list: ListName, candidates: ListCandidate[]) => Promise<boolean> {
  const app = useApp();
  const askConfirmation = useConfirmation();
  const homeRegion = useHomeRegion();

  return async (list, candidates) => {
    const movedEntries = candidates
      .flatMap(({ number }) => app.stores.lists.getById(number) ?? [])
      .filter((entry) => entry.list !== list);
    const isConfirmed =
      movedEntries.length === 0 ||
      (await askConfirmation(createMoveConfirmation(movedEntries, list, homeRegion)));
    if (!isConfirmed) return false;

    await addToList(app, list, candidates);
    showToast(translate("lists.added", { list: translate(`lists.names.${list}`) }));
    return true;
  };
}
