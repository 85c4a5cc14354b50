import type { PrivateFiles } from '../../services/Services';

function getIndexKey(fileName: string): string {
  return `file:${fileName}`;
}

/**
 * Contents live in the origin private file system, because copies of 1,000 key maps exceed
 * localStorage's quota. The index is in localStorage, so that clearing it is a fresh install.
 */
export const browserFiles: PrivateFiles = {
  async readText(fileName) {
    if (localStorage.getItem(getIndexKey(fileName)) === null) return null;
    const directory = await navigator.storage.getDirectory();
    const handle = await directory.getFileHandle(fileName);
    return (await handle.getFile()).text();
  },

  async writeText(fileName, text) {
    const directory = await navigator.storage.getDirectory();
    const handle = await directory.getFileHandle(fileName, { create: true });
    const stream = await handle.createWritable();
    await stream.write(text);
    await stream.close();
    localStorage.setItem(getIndexKey(fileName), '');
  },

  async deleteFile(fileName) {
    if (localStorage.getItem(getIndexKey(fileName)) === null) return;
    localStorage.removeItem(getIndexKey(fileName));
    const directory = await navigator.storage.getDirectory();
    await directory.removeEntry(fileName);
  },
};
