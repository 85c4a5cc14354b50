import path from 'node:path';

import { ESLint } from 'eslint';

import eslintConfig from '../../eslint.config';

// ESLint loads a config file with import(), which Jest does not provide.
const eslint = new ESLint({
  cwd: path.join(__dirname, '../..'),
  overrideConfigFile: true,
  overrideConfig: eslintConfig,
});

const SHIPPED_PATHS = [
  'index.tsx',
  'app/example.tsx',
  'components/Example.tsx',
  'hooks/example.ts',
  'contexts/example.ts',
  'services/example.ts',
  'services/bindings/example.ts',
  'plugins/example.ts',
];
const FETCH_CALL = "export const response = fetch('/data');";

async function listViolatedRules(source: string, filePath: string) {
  const [{ messages }] = await eslint.lintText(source, { filePath });
  return messages.map(({ ruleId }) => ruleId);
}

describe.each(SHIPPED_PATHS)('in %s, ESLint rejects', (filePath) => {
  test('a network call', async () => {
    expect(await listViolatedRules(FETCH_CALL, filePath)).toContain('no-restricted-globals');
  });

  test('an import from dev/', async () => {
    const modulePath = path.posix.relative(path.dirname(filePath), 'dev/samples/createSampleData');
    const source = `export { createSampleData } from './${modulePath}';`;
    expect(await listViolatedRules(source, filePath)).toContain('import/no-restricted-paths');
  });
});

test('ESLint allows a network call in dev/', async () => {
  expect(await listViolatedRules(FETCH_CALL, 'dev/example.ts')).toEqual([]);
});
