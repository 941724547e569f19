import { observable, ObservableHint, type Observable } from "@legendapp/state";

/** An immutable value. Calling `get` inside `useValue` subscribes the component to it. */
export interface ObservableValue<Value> {
  get(): Value;
  set(value: Value): void;
}

/** The value is opaque to Legend State, which would otherwise compare every record on each change. */
export function createObservableValue<Value>(initialValue: Value): ObservableValue<Value> {
  const container$: Observable<unknown> = observable<unknown>(
    ObservableHint.opaque({ value: initialValue }),
  );
  return {
    get: () => (container$.get() as { value: Value }).value,
    set: (value) => container$.set(ObservableHint.opaque({ value })),
  };
}
