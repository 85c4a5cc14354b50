import { File, Paths } from 'expo-file-system';

import type { PrivateFiles } from '../Services';

/**
 * `move` deletes its destination before it renames, so it is not atomic. A write therefore goes
 * from a partial file to a staged file to the target, and a read prefers a staged file, which is
 * always complete.
 */
function getFiles(fileName: string) {
  return {
    partialFile: new File(Paths.document, `${fileName}.partial`),
    stagedFile: new File(Paths.document, `${fileName}.staged`),
    targetFile: new File(Paths.document, fileName),
  };
}

export const privateFiles: PrivateFiles = {
  async readText(fileName) {
    const { stagedFile, targetFile } = getFiles(fileName);
    const file = [stagedFile, targetFile].find(({ exists }) => exists);
    return file ? file.text() : null;
  },

  async writeText(fileName, text) {
    const { partialFile, stagedFile, targetFile } = getFiles(fileName);
    partialFile.create({ overwrite: true });
    partialFile.write(text);
    await partialFile.move(stagedFile, { overwrite: true });
    await stagedFile.move(targetFile, { overwrite: true });
  },

  async deleteFile(fileName) {
    const { partialFile, stagedFile, targetFile } = getFiles(fileName);
    for (const file of [partialFile, targetFile, stagedFile]) {
      if (file.exists) file.delete();
    }
  },
};
