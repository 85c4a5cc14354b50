import { strToU8, Zip, ZipDeflate, zipSync } from 'fflate';

import { loadBackupJson, readContents } from './support';

const DAMAGED_ZIP_REFUSAL = {
  ok: false,
  cause: expect.stringMatching(/damaged or incomplete.*copy or export it again/),
};

const fixture = loadBackupJson();
const json = { ...fixture, keyMaps: fixture.keyMaps.slice(0, 1), layouts: [] };
const jsonBytes = strToU8(JSON.stringify(json));

/** As Java's ZipOutputStream does, writes an entry's checksum and sizes after its data. */
function createStreamedZip() {
  const chunks = [];
  const zip = new Zip((_error, chunk) => chunks.push(chunk));
  const entry = new ZipDeflate('data.json');
  zip.add(entry);
  entry.push(jsonBytes, true);
  zip.end();
  return Buffer.concat(chunks);
}

function createStoredZip(otherEntries = {}) {
  return Buffer.from(zipSync({ 'data.json': jsonBytes, ...otherEntries }, { level: 0 }));
}

function replaceText(zipBytes, text, replacement) {
  return Buffer.from(zipBytes.toString('latin1').replace(text, replacement), 'latin1');
}

test('a zip whose damaged JSON is still a valid backup is refused', () => {
  const zipBytes = replaceText(createStoredZip(), 'Flashlight', 'Flashlighx');

  expect(readContents(zipBytes)).toEqual(DAMAGED_ZIP_REFUSAL);
});

test('damage to an entry that Knurl does not read is ignored', () => {
  const zipBytes = createStoredZip({ 'sounds/bell.ogg': strToU8('OggS') });

  expect(readContents(replaceText(zipBytes, 'OggS', 'OggX')).backup.keyMaps).toEqual(json.keyMaps);
});

describe.each([
  ['stored', createStoredZip()],
  ['deflated', zipSync({ 'data.json': jsonBytes })],
  ['streamed', createStreamedZip()],
])('a %s zip', (_, zipBytes) => {
  const { version: _version, ...contents } = json;
  const expectedBackup = { ...contents, source: 'KNURL', notes: [] };
  const byteIndexes = [...zipBytes.keys()];

  test('opens when it is intact', () => {
    expect(readContents(zipBytes).backup).toEqual(expectedBackup);
  });

  test('with a bit flipped in any byte is refused or gives the same data', () => {
    for (const index of byteIndexes) {
      const damagedBytes = Buffer.from(zipBytes);
      damagedBytes[index] ^= 1;

      expect(readContents(damagedBytes).backup ?? expectedBackup).toEqual(expectedBackup);
    }
  });

  test('that is cut anywhere in its entry is refused as damaged', () => {
    const dataOffset = Buffer.from(zipBytes).indexOf('data.json') + 'data.json'.length;
    const directoryOffset = Buffer.from(zipBytes).lastIndexOf('PK\x01\x02');

    for (const length of byteIndexes.slice(dataOffset + 1, directoryOffset + 1)) {
      expect(readContents(zipBytes.subarray(0, length))).toEqual(DAMAGED_ZIP_REFUSAL);
    }
  });
});
