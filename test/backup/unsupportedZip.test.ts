import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { readContents } from './support';

/** Intact zips of a valid backup, written by 7-Zip with the method that each file is named for. */
const FIXTURE_DIRECTORY = join(__dirname, '../fixtures/unsupported-zips');

function readRefusalCause(fileName) {
  return readContents(readFileSync(join(FIXTURE_DIRECTORY, fileName))).cause;
}

test.each(['bzip2.zip', 'lzma.zip', 'deflate64.zip'])(
  '%s is refused for its compression',
  (fileName) => {
    expect(readRefusalCause(fileName)).toMatch(/compression that Knurl can't read, so unpack it/);
  },
);

test('a zip with AES encryption is refused for its password', () => {
  expect(readRefusalCause('aes.zip')).toMatch(/has a password, so unpack it/);
});

test('the refusal of a zip with ZipCrypto encryption names a password as a possible cause', () => {
  expect(readRefusalCause('zip-crypto.zip')).toMatch(/If it has a password, unpack it/);
});
