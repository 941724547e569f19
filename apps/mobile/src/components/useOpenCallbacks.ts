import { listCallbacks, type Callback } from "@/domain/callback";

import { useAppValue } from "./appContext";

/** Returns the callers who wait to be called back, from the latest call. */
export function useOpenCallbacks(): Callback[] {
  return useAppValue(({ stores, runtime }) =>
    listCallbacks(stores.log.getAll(), stores.lists.getMembership, runtime.now.get()),
  );
}
