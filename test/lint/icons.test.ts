import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import codePoints from '../../assets/icons/codePoints.json';

function readSourceFiles(directory: string): string[] {
  return readdirSync(directory, { recursive: true, withFileTypes: true })
    .filter((entry) => entry.isFile())
    .map((entry) => readFileSync(path.join(entry.parentPath, entry.name), 'utf8'));
}

test('every icon in the font is named by a component or an action', () => {
  const source = ['components', 'services/actions/catalogue'].flatMap(readSourceFiles).join('');
  const unusedNames = Object.keys(codePoints).filter(
    (name) => !new RegExp(`['"]${name}['"]`).test(source),
  );
  expect(unusedNames).toEqual([]);
});
