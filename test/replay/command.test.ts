import { spawnSync } from 'node:child_process';
import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { PROJECT_ROOT } from '../../dev/scripts/kotlin/paths';
import { serializeBackup } from '../../services/backup/writeBackup';
import { buildAction, buildAppData, buildKey, buildKeyMap } from '../support/builders';

function buildBackup(keyMapOptions) {
  return serializeBackup(buildAppData([buildKeyMap({ id: 'map', ...keyMapOptions })]), new Date(0));
}

/** Runs the npm script from a directory outside the project, with relative paths. */
function runReplay(files: { backup?: string; script?: string | Buffer }) {
  const directory = mkdtempSync(path.join(tmpdir(), 'knurl-replay-'));
  try {
    for (const [name, content] of Object.entries(files))
      writeFileSync(path.join(directory, name), content);
    const command = `npm --prefix "${PROJECT_ROOT}" run -s replay -- backup script`;
    const result = spawnSync(command, {
      cwd: directory,
      shell: true,
      encoding: 'utf8',
      maxBuffer: Infinity,
    });
    const lines = result.stdout.split('\n').slice(0, -1);
    return { ...result, events: lines.map((line) => JSON.parse(line)) };
  } finally {
    rmSync(directory, { recursive: true });
  }
}

test('files saved with a BOM and CRLF print one JSON object a line', () => {
  const backup = buildBackup({
    keys: [buildKey('VOLUME_DOWN', { clickType: 'LONG' })],
    actions: [
      buildAction('OPEN_APP', { packageName: 'com.example.radio' }, { id: 'open' }),
      buildAction('FLASHLIGHT', {}, { id: 'torch' }),
    ],
  });
  const script = '\uFEFF10 down VOLUME_DOWN\r\n700 up VOLUME_DOWN\r\n5000 end\r\n';
  expect(runReplay({ backup: `\uFEFF${backup}`, script })).toMatchObject({
    status: 0,
    events: [
      { t: 10, event: 'verdict', keyCode: 25, edge: 'down', consumed: true },
      { t: 510, event: 'fired', keyMap: 'map' },
      {
        t: 510,
        event: 'failed',
        keyMap: 'map',
        action: 'open',
        reason: expect.stringContaining('installed'),
      },
      { t: 510, event: 'ran', keyMap: 'map', action: 'torch' },
      { t: 700, event: 'verdict', keyCode: 25, edge: 'up', consumed: true },
    ],
  });
});

test('a large output arrives whole through a pipe', () => {
  const repeat = { repeat: true, repeatIntervalMs: 10, repeatLimit: 10_000 };
  const backup = buildBackup({ actions: [buildAction('DO_NOTHING', {}, repeat)] });
  const { events } = runReplay({ backup, script: '0 down VOLUME_DOWN\n200000 end' });
  expect(events.filter(({ event }) => event === 'ran')).toHaveLength(10_000);
});

test("a Key Mapper backup's import notes go to standard error", () => {
  const backup = readFileSync(path.join(PROJECT_ROOT, 'test/fixtures/key-mapper-22.json'), 'utf8');
  expect(runReplay({ backup, script: '0 end' })).toMatchObject({
    status: 0,
    stdout: '',
    stderr: expect.stringMatching(/^Switched off, .+/m),
  });
});

test.each([
  [
    'a bad line',
    { backup: buildBackup({}), script: '0 down 25\n5 down NOPE' },
    'script: line 2: unknown key "NOPE"',
  ],
  [
    'a UTF-16 script',
    { backup: buildBackup({}), script: Buffer.from('\uFEFF0 end', 'utf16le') },
    'script: the script is not UTF-8',
  ],
  [
    'a bad backup',
    { backup: '{"version":', script: '0 end' },
    'backup: Backup file not recognised',
  ],
  ['a missing file', { script: '0 end' }, 'backup: cannot read the file'],
])('%s exits 1 with the cause and no output', (_description, files, cause) => {
  expect(runReplay(files)).toMatchObject({
    status: 1,
    stdout: '',
    stderr: expect.stringContaining(cause),
  });
});
