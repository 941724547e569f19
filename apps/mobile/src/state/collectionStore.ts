import type * as v from "valibot";

import type { Database, Write } from "./database";
import { createObservableValue } from "./observableValue";

interface CollectionDefinition<Value> {
  keyPrefix: string;
  schema: v.GenericSchema<Value>;
  getId: (record: Value) => string;
  /** Defaults to the id. It must not change when the record is updated. */
  getKeySuffix?: (record: Value) => string;
  compareRecords?: (first: Value, second: Value) => number;
}

interface Contents<Value> {
  records: readonly Value[];
  recordsById: ReadonlyMap<string, Value>;
}

/** Records of one type, each under its own key. */
export class CollectionStore<Value> {
  protected readonly database: Database;
  private readonly definition: CollectionDefinition<Value>;
  private readonly contents = createObservableValue<Contents<Value>>({
    records: [],
    recordsById: new Map(),
  });

  constructor(database: Database, definition: CollectionDefinition<Value>) {
    this.database = database;
    this.definition = definition;
    database.onRemoval((keys) => {
      if (![...keys].some((key) => key.startsWith(definition.keyPrefix))) return;
      const remainingRecords = this.getAll().filter((record) => !keys.has(this.getKey(record)));
      this.mergeRecords(remainingRecords, new Map());
    });
  }

  /** Returns the loaded records, in the order of `compareRecords`. */
  getAll(): readonly Value[] {
    return this.contents.get().records;
  }

  getById(id: string): Value | undefined {
    return this.contents.get().recordsById.get(id);
  }

  getKey(record: Value): string {
    const { keyPrefix, getId, getKeySuffix = getId } = this.definition;
    return keyPrefix + getKeySuffix(record);
  }

  /** Returns the key of every stored record, loaded or not. */
  listKeys(): string[] {
    return this.database.listKeys(this.definition.keyPrefix);
  }

  load(keys: readonly string[] = this.listKeys()): Promise<void> {
    return this.database.readRecords(keys, this.definition.schema, (records) =>
      this.mergeRecords(records),
    );
  }

  /** Prepares to insert `records`, or to replace those with the same ids. */
  preparePut(records: readonly Value[]): Write {
    return {
      pairs: records.map((record) => [this.getKey(record), JSON.stringify(record)]),
      apply: () => this.mergeRecords(records),
    };
  }

  /** Stores the records that `createRecords` derives from the current ones. */
  putRecords(createRecords: (records: readonly Value[]) => readonly Value[]): Promise<void> {
    return this.database.commitWrites(() => [this.preparePut(createRecords(this.getAll()))]);
  }

  /** Does nothing if the record has been removed in the meantime. */
  updateRecord(id: string, transform: (record: Value) => Value): Promise<void> {
    return this.putRecords(() => {
      const record = this.getById(id);
      return record === undefined ? [] : [transform(record)];
    });
  }

  removeRecords(selectRecords: (records: readonly Value[]) => readonly Value[]): Promise<void> {
    return this.database.removeKeys(() =>
      selectRecords(this.getAll()).map((record) => this.getKey(record)),
    );
  }

  private mergeRecords(
    newRecords: readonly Value[],
    recordsById = new Map(this.contents.get().recordsById),
  ): void {
    const { getId, compareRecords } = this.definition;
    for (const record of newRecords) recordsById.set(getId(record), record);
    const records = Array.from(recordsById.values());
    if (compareRecords !== undefined) records.sort(compareRecords);
    this.contents.set({ records, recordsById });
  }
}
