import { batch } from "@legendapp/state";
import pLimit from "p-limit";
import * as v from "valibot";

import type { Logger } from "@/services/services";
import type { KeyValueStorage } from "@/services/storage";

import { createObservableValue } from "./observableValue";

/** Key-value pairs to store, and the change in memory that follows once they are stored. */
export interface Write {
  pairs: [string, string][];
  apply?: () => void;
}

/**
 * JSON records in key-value storage. Operations run one at a time, and memory changes only after
 * storage has, so a failed operation changes nothing.
 */
export class Database {
  private readonly storage: KeyValueStorage;
  private readonly logger: Logger;
  private readonly enqueue = pLimit(1);
  private readonly removalListeners: ((keys: ReadonlySet<string>) => void)[] = [];
  private readonly unreadableKeys = createObservableValue<readonly string[]>([]);
  private storedKeys = new Set<string>();

  constructor(storage: KeyValueStorage, logger: Logger) {
    this.storage = storage;
    this.logger = logger;
  }

  async loadKeys(): Promise<void> {
    this.storedKeys = new Set(await this.storage.getAllKeys());
  }

  hasKey(key: string): boolean {
    return this.storedKeys.has(key);
  }

  listKeys(prefix = ""): string[] {
    return Array.from(this.storedKeys).filter((key) => key.startsWith(prefix));
  }

  /** Returns the keys whose value could not be decoded. Those values stay in storage. */
  getUnreadableKeys(): readonly string[] {
    return this.unreadableKeys.get();
  }

  /** Passes the readable records among `keys` to `onRead`, before any later operation starts. */
  readRecords<Value>(
    keys: readonly string[],
    schema: v.GenericSchema<Value>,
    onRead: (records: Value[]) => void,
  ): Promise<void> {
    return this.enqueue(async () => {
      if (keys.length === 0) return;
      const records: Value[] = [];
      const unreadableKeys: string[] = [];
      for (const [key, json] of await this.storage.multiGet(keys)) {
        if (!this.storedKeys.has(key)) continue;
        try {
          records.push(v.parse(schema, JSON.parse(json ?? "null")));
        } catch (error) {
          this.logger.logError(`A record in "${key.split("/")[0]}" is unreadable`, error);
          unreadableKeys.push(key);
        }
      }
      this.replaceUnreadableKeys(keys, unreadableKeys);
      onRead(records);
    });
  }

  /**
   * Stores the writes in one transaction. `prepareWrites` runs after all earlier operations, so it
   * sees the current state and nothing can change that state before the writes apply.
   */
  commitWrites(prepareWrites: () => Write[]): Promise<void> {
    return this.enqueue(async () => {
      const writes = prepareWrites().filter((write) => write.pairs.length > 0);
      if (writes.length === 0) return;
      const pairs = writes.flatMap((write) => write.pairs);
      await this.storage.multiSet(pairs);

      const keys = pairs.map(([key]) => key);
      for (const key of keys) this.storedKeys.add(key);
      batch(() => {
        this.replaceUnreadableKeys(keys, []);
        for (const write of writes) write.apply?.();
      });
    });
  }

  /** Removes the keys in one transaction. `selectKeys` runs after all earlier operations. */
  removeKeys(selectKeys: () => readonly string[]): Promise<void> {
    return this.enqueue(async () => {
      const keys = selectKeys();
      if (keys.length === 0) return;
      await this.storage.multiRemove(keys);

      const removedKeys = new Set(keys);
      for (const key of keys) this.storedKeys.delete(key);
      batch(() => {
        this.replaceUnreadableKeys(keys, []);
        for (const listener of this.removalListeners) listener(removedKeys);
      });
    });
  }

  onRemoval(listener: (keys: ReadonlySet<string>) => void): void {
    this.removalListeners.push(listener);
  }

  private replaceUnreadableKeys(checkedKeys: readonly string[], unreadableKeys: string[]): void {
    const otherKeys = this.unreadableKeys.get().filter((key) => !checkedKeys.includes(key));
    this.unreadableKeys.set([...otherKeys, ...unreadableKeys]);
  }
}
