import { getHistoryStart } from "@/domain/replyHistory";

import type { App } from "./app";

export async function removeExpiredRecords({ stores, services }: App): Promise<void> {
  const historyStart = getHistoryStart(services.clock.now());
  await stores.log.removeExcessEntries();
  await stores.handledCalls.removeMarkersBefore(stores.automationState.get().scanStart ?? 0);
  await stores.clearedReplies.removeRecords((replies) =>
    replies.filter((reply) => reply.repliedAt < historyStart),
  );
}
