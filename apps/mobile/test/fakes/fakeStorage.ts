import type { KeyValueStorage } from "@/services/storage";

export class FakeStorage implements KeyValueStorage {
  items = new Map<string, string>();
  failsReads = false;
  failsWrites = false;

  async getAllKeys(): Promise<string[]> {
    this.assertReadable();
    return [...this.items.keys()];
  }

  async multiGet(keys: readonly string[]): Promise<[string, string | null][]> {
    this.assertReadable();
    return keys.map((key) => [key, this.items.get(key) ?? null]);
  }

  async multiSet(pairs: [string, string][]): Promise<void> {
    this.assertWritable();
    for (const [key, value] of pairs) this.items.set(key, value);
  }

  async multiRemove(keys: readonly string[]): Promise<void> {
    this.assertWritable();
    for (const key of keys) this.items.delete(key);
  }

  private assertReadable(): void {
    if (this.failsReads) throw new Error("Storage read failed because failsReads is set");
  }

  private assertWritable(): void {
    if (this.failsWrites) throw new Error("Storage write failed because failsWrites is set");
  }
}
