import debounce from "lodash.debounce";
import { useEffect, useState } from "react";

const DEBOUNCE_DELAY_MS = 120;

/** Follows `value` at most once per delay, so that it keeps moving during continuous typing. */
export function useDebouncedValue<Value>(value: Value): Value {
  const [debouncedValue, setDebouncedValue] = useState(value);
  const [scheduleUpdate] = useState(() =>
    debounce(setDebouncedValue, DEBOUNCE_DELAY_MS, { maxWait: DEBOUNCE_DELAY_MS }),
  );
  useEffect(() => scheduleUpdate(value), [scheduleUpdate, value]);
  useEffect(() => () => scheduleUpdate.cancel(), [scheduleUpdate]);
  return debouncedValue;
}
