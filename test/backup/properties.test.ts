import fc from 'fast-check';
import { zipSync } from 'fflate';

import { applyBackup } from '../../services/backup/applyBackup';
import { serializeBackup } from '../../services/backup/writeBackup';
import { restoreBackup } from '../../services/state/backupCommands';
import { buildAppData, buildKeyMap } from '../support/builders';
import { createTestDevice, launchApp, readDataAfterRestart } from '../support/launchApp';
import {
  appDataArbitrary,
  createByteMutationArbitrary,
  createValueMutationArbitrary,
} from './arbitraries';
import { readContents, readFixtureText } from './support';

fc.configureGlobal({ seed: 20270108, numRuns: 200 });

function exportAndRead(data) {
  return readContents(serializeBackup(data, new Date(0))).backup;
}

/** Replaces each reference with the index of the record that it names, or -1 if it dangles. */
function resolveReferences({ keyMaps, layouts }) {
  const buttons = layouts.flatMap((layout) => layout.buttons);
  const keys = keyMaps.flatMap(({ trigger }) => trigger.keys);
  const params = keyMaps.flatMap(({ actions }) => actions.map((action) => action.params));
  const findIndexes = (records, ids) =>
    ids.filter(Boolean).map((id) => records.findIndex((record) => record.id === id));
  return [
    ...findIndexes(
      buttons,
      keys.map((key) => key.floatingButtonId),
    ),
    ...findIndexes(
      layouts,
      [...buttons, ...params].map((record) => record.layoutId),
    ),
    ...findIndexes(
      keyMaps,
      params.flatMap((param) => param.keyMapIds ?? param.keyMapId),
    ),
  ];
}

function assertForEachMerge(checkMerge) {
  fc.assert(
    fc.property(appDataArbitrary, appDataArbitrary, (ownData, fileData) => {
      checkMerge({ ownData, fileData, ...applyBackup(ownData, exportAndRead(fileData), 'MERGE') });
    }),
  );
}

test('export then import is the identity', () => {
  fc.assert(
    fc.property(appDataArbitrary, (data) => {
      expect(applyBackup(buildAppData(), exportAndRead(data), 'REPLACE').data).toEqual(data);
    }),
  );
});

test('after Merge, each imported reference names the same imported record as in the file', () => {
  assertForEachMerge(({ fileData, imported }) => {
    expect(resolveReferences(imported)).toEqual(resolveReferences(fileData));
    expect(resolveReferences(imported)).not.toContain(-1);
  });
});

test('after Merge, no two key maps, layouts or buttons share an id', () => {
  assertForEachMerge(({ data: { keyMaps, layouts } }) => {
    for (const records of [keyMaps, layouts, layouts.flatMap((layout) => layout.buttons)]) {
      expect(new Set(records.map(({ id }) => id)).size).toBe(records.length);
    }
  });
});

test("Merge appends to the user's own records without changing them", () => {
  assertForEachMerge(({ ownData, data, imported }) => {
    expect(data.keyMaps).toEqual([...ownData.keyMaps, ...imported.keyMaps]);
    expect(data.layouts).toEqual([...ownData.layouts, ...imported.layouts]);
  });
});

describe.each([
  ['Knurl', readFixtureText('backup.json')],
  ['Key Mapper', readFixtureText('../key-mapper-22.json')],
])('a %s backup', (_, text) => {
  const ownData = buildAppData([buildKeyMap()]);

  test.each([
    ['values', createValueMutationArbitrary(text)],
    ['bytes', createByteMutationArbitrary(Buffer.from(text))],
    [
      'zip bytes',
      createByteMutationArbitrary(
        zipSync({ 'data.json': Buffer.from(text) }, { mtime: '2027-01-08' }),
      ),
    ],
  ])(
    'with mutated %s is refused, or imported as data that loads again',
    async (_, fileArbitrary) => {
      const outcomes = new Set();

      await fc.assert(
        fc.asyncProperty(fileArbitrary, async (bytes) => {
          const device = createTestDevice(ownData);
          const app = await launchApp(device);

          const { ok, cause, backup } = readContents(bytes);
          if (ok) await restoreBackup(app, { backup, fileName: 'backup', mode: 'REPLACE' });
          else expect(cause).toMatch(/\w/);

          outcomes.add(ok);
          expect(app.dataStore.getState().syncFailure).toBeUndefined();
          expect((await readDataAfterRestart(device)).keyMaps).toEqual((backup ?? ownData).keyMaps);
        }),
      );

      expect(outcomes).toEqual(new Set([true, false]));
    },
  );
});
