import { appDataSchema, EMPTY_APP_DATA, type AppData } from '../model/appData';
import type { Services } from '../Services';
import {
  getLastGoodFileName,
  getRecoverableFileName,
  getWriterVersionFileName,
  WRITE_AHEAD_FILE_NAME,
} from './fileNames';
import {
  parseSection,
  parseStoredValue,
  parseValidatedSection,
  SECTIONS,
  STORAGE_KEYS,
  type Section,
} from './storedFormat';

export type StorageServices = Pick<Services, 'storage' | 'files' | 'device'>;

export type LoadedData = {
  /** An unreadable section has its empty value. */
  data: AppData;
  unreadableSections: Section[];
  /** The sections that came from the write-ahead file, and are not yet under their storage keys. */
  unwrittenSections: Section[];
  /** The intact sections that another app version wrote. Writing them again spares later launches the validation. */
  outdatedSections: Section[];
  /** The last good copies of sections that were unreadable, in this launch or an earlier one. */
  recoverableData: Partial<AppData>;
};

type LoadedSection = {
  isReadable: boolean;
  isOutdated?: boolean;
  data?: Partial<AppData>;
  copy?: Partial<AppData>;
};

/** A file that cannot be read counts as absent, so that it never stops the app from starting. */
function readOptionalFile({ files }: StorageServices, fileName: string): Promise<string | null> {
  return files.readText(fileName).catch(() => null);
}

async function loadSection(services: StorageServices, section: Section): Promise<LoadedSection> {
  const [[result], lastGoodText, writerVersion] = await Promise.all([
    Promise.allSettled([services.storage.getItem(STORAGE_KEYS[section])]),
    readOptionalFile(services, getLastGoodFileName(section)),
    readOptionalFile(services, getWriterVersionFileName(section)),
  ]);
  const text = result.status === 'fulfilled' ? result.value : null;
  const isIntact = text !== null && text === lastGoodText;
  // Data is validated before it is written, so an intact value from this version needs no check.
  const isValidated = isIntact && writerVersion === services.device.appVersion;
  const data = isValidated ? parseValidatedSection(text, section) : parseSection(text, section);
  if (data) return { isReadable: true, isOutdated: isIntact && !isValidated, data };

  // Android deletes a corrupt database, so an absent key that has a last good copy was lost.
  const wasNeverWritten =
    result.status === 'fulfilled' && result.value === null && lastGoodText === null;
  return { isReadable: wasNeverWritten, copy: parseSection(lastGoodText, section) };
}

/** Never rejects, and writes nothing. */
export async function loadStoredData(services: StorageServices): Promise<LoadedData> {
  // Each read is a round trip to native code, so they all start at once.
  const [writeAheadText, storedSections] = await Promise.all([
    readOptionalFile(services, WRITE_AHEAD_FILE_NAME),
    Promise.all(
      SECTIONS.map((section) =>
        Promise.all([
          section,
          loadSection(services, section),
          readOptionalFile(services, getRecoverableFileName(section)),
        ]),
      ),
    ),
  ]);
  const unwrittenData = parseStoredValue(writeAheadText, appDataSchema.partial()) ?? {};
  const loaded: LoadedData = {
    data: { ...EMPTY_APP_DATA, ...unwrittenData },
    unreadableSections: [],
    unwrittenSections: SECTIONS.filter((section) => section in unwrittenData),
    outdatedSections: [],
    recoverableData: {},
  };

  for (const [section, { isReadable, isOutdated, data, copy }, recoverableText] of storedSections) {
    Object.assign(loaded.recoverableData, parseSection(recoverableText, section));
    if (section in unwrittenData) continue;

    Object.assign(loaded.data, data);
    Object.assign(loaded.recoverableData, copy);
    if (!isReadable) loaded.unreadableSections.push(section);
    if (isOutdated) loaded.outdatedSections.push(section);
  }
  return loaded;
}
