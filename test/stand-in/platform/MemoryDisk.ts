import type { KeyValueStorage, PrivateFiles } from '../../../services/Services';

/** In-memory storage and private files. They share one write counter, for fault injection. */
export class MemoryDisk {
  readonly storedValues: Map<string, string>;
  readonly fileContents = new Map<string, string>();
  /** Reading one of these storage keys rejects. */
  readonly unreadableKeys = new Set<string>();
  /** Counts attempted writes and deletions. */
  writeCount = 0;
  /** A write for which this returns true rejects and changes nothing. */
  shouldFailWrite: (writeIndex: number) => boolean = () => false;

  readonly storage: KeyValueStorage = {
    getItem: async (key) => {
      if (this.unreadableKeys.has(key)) throw new Error(`Injected read failure for key ${key}`);
      return this.storedValues.get(key) ?? null;
    },
    setItem: (key, value) => this.attemptWrite(() => this.storedValues.set(key, value)),
  };

  readonly files: PrivateFiles = {
    readText: async (fileName) => this.fileContents.get(fileName) ?? null,
    writeText: (fileName, text) => this.attemptWrite(() => this.fileContents.set(fileName, text)),
    deleteFile: (fileName) => this.attemptWrite(() => this.fileContents.delete(fileName)),
  };

  constructor(storedValues: [storageKey: string, value: string][] = []) {
    this.storedValues = new Map(storedValues);
  }

  private async attemptWrite(applyWrite: () => void): Promise<void> {
    const writeIndex = this.writeCount++;
    if (this.shouldFailWrite(writeIndex))
      throw new Error(`Injected failure at write ${writeIndex}`);
    applyWrite();
  }
}
