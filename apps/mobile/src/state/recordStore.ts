import type * as v from "valibot";

import type { Database, Write } from "./database";
import { LoadError } from "./loadError";
import { createObservableValue, type ObservableValue } from "./observableValue";

/** One record under one key. It reads as `defaultValue` while the key is absent. */
export class RecordStore<Value extends object> {
  readonly key: string;
  private readonly database: Database;
  private readonly schema: v.GenericSchema<Value>;
  private readonly value: ObservableValue<Value>;

  constructor(
    database: Database,
    key: string,
    schema: v.GenericSchema<Value>,
    defaultValue: Value,
  ) {
    this.database = database;
    this.key = key;
    this.schema = schema;
    this.value = createObservableValue(defaultValue);
    database.onRemoval((keys) => {
      if (keys.has(key)) this.value.set(defaultValue);
    });
  }

  get(): Value {
    return this.value.get();
  }

  /** Rejects for an unreadable record, because the next update would overwrite it with defaults. */
  async load(): Promise<void> {
    await this.database.readRecords([this.key], this.schema, ([record]) => {
      if (record !== undefined) this.value.set(record);
    });
    if (this.database.getUnreadableKeys().includes(this.key)) {
      throw new LoadError("unreadable", `The record "${this.key}" is unreadable`);
    }
  }

  prepareUpdate(changes: Partial<Value>): Write {
    const record = { ...this.get(), ...changes };
    return { pairs: [[this.key, JSON.stringify(record)]], apply: () => this.value.set(record) };
  }

  update(changes: Partial<Value>): Promise<void> {
    return this.database.commitWrites(() => [this.prepareUpdate(changes)]);
  }
}
