import type { AppData } from '../model/appData';
import {
  getLastGoodFileName,
  getRecoverableFileName,
  getUnreadableFileName,
  getWriterVersionFileName,
  WRITE_AHEAD_FILE_NAME,
} from './fileNames';
import type { LoadedData, StorageServices } from './loadStoredData';
import {
  SECTIONS,
  serializeSection,
  serializeStoredValue,
  STORAGE_KEYS,
  type Section,
} from './storedFormat';

/**
 * Writes the sections that changed, compared by identity. A change to several sections goes to a
 * write-ahead file first, so that after a kill the next launch loads all of it or none of it.
 */
export class StoredDataWriter {
  /** A section is absent while its storage key is not known to be up to date. */
  private readonly writtenData: Partial<AppData>;
  private readonly unreadableSections: Set<Section>;
  private hasWriteAheadFile: boolean;

  constructor(
    private readonly services: StorageServices,
    loaded: LoadedData,
  ) {
    this.writtenData = { ...loaded.data };
    for (const section of [...loaded.unwrittenSections, ...loaded.outdatedSections]) {
      delete this.writtenData[section];
    }
    this.unreadableSections = new Set(loaded.unreadableSections);
    this.hasWriteAheadFile = loaded.unwrittenSections.length > 0;
  }

  /** Calls must not overlap. After a rejection, the next call writes what is still missing. */
  async writeData(data: AppData): Promise<void> {
    const { files } = this.services;
    const sections = SECTIONS.filter((section) => data[section] !== this.writtenData[section]);

    for (const section of sections) {
      if (this.unreadableSections.has(section)) await this.preserveUnreadableSection(section);
    }
    if (sections.length > 1 || this.hasWriteAheadFile) {
      const changedData = Object.fromEntries(sections.map((section) => [section, data[section]]));
      this.hasWriteAheadFile = true;
      await files.writeText(WRITE_AHEAD_FILE_NAME, serializeStoredValue(changedData));
    }
    for (const section of sections) await this.writeSection(data, section);
    if (this.hasWriteAheadFile) {
      await files.deleteFile(WRITE_AHEAD_FILE_NAME);
      this.hasWriteAheadFile = false;
    }
  }

  private async writeSection(data: AppData, section: Section): Promise<void> {
    const { storage, files, device } = this.services;
    const text = serializeSection(data, section);
    delete this.writtenData[section];
    await storage.setItem(STORAGE_KEYS[section], text);
    await files.writeText(getLastGoodFileName(section), text);
    await files.writeText(getWriterVersionFileName(section), device.appVersion);
    Object.assign(this.writtenData, { [section]: data[section] });
  }

  /** Copies the unreadable value and its last good copy to files that no later write replaces. */
  private async preserveUnreadableSection(section: Section): Promise<void> {
    const { storage, files } = this.services;
    // A value that storage never returns must not block every later save.
    const unreadableText = await storage.getItem(STORAGE_KEYS[section]).catch(() => null);
    if (unreadableText !== null) {
      await files.writeText(getUnreadableFileName(section, Date.now()), unreadableText);
    }
    const lastGoodText = await files.readText(getLastGoodFileName(section));
    if (lastGoodText !== null) await files.writeText(getRecoverableFileName(section), lastGoodText);
    this.unreadableSections.delete(section);
  }
}
