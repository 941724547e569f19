import { router } from "expo-router";
import uuid from "react-native-uuid";

import type { LogFilter } from "@/domain/logQuery";

/** A new `linkId` makes the Log tab drop its previous filter and search. */
export function openLog(filter: LogFilter): void {
  router.navigate({ pathname: "/log", params: { filter, linkId: uuid.v4() } });
}
