import { memoizeByIdentity } from '../common/memoizeByIdentity';
import type { KeyMap } from './keyMap';

const textEncoder = new TextEncoder();

// Key maps are immutable, so a change to one of 1,000 serializes only that one.
const getKeyMapJson = memoizeByIdentity((keyMap: KeyMap) => {
  const json = JSON.stringify(keyMap);
  // Counted as disabled ("false" is one byte longer), so that a switch never crosses the size limit.
  return { json, sizeBytes: textEncoder.encode(json).length + Number(keyMap.enabled) };
});

export function cacheKeyMapJson(keyMaps: readonly KeyMap[]): void {
  keyMaps.forEach(getKeyMapJson);
}

/** Equals `JSON.stringify(keyMaps)`. */
export function serializeKeyMaps(keyMaps: readonly KeyMap[]): string {
  return `[${keyMaps.map((keyMap) => getKeyMapJson(keyMap).json).join(',')}]`;
}

/** Returns the total UTF-8 size of the key maps' JSON. */
export function getKeyMapsSizeBytes(keyMaps: readonly KeyMap[]): number {
  return keyMaps.reduce((sizeBytes, keyMap) => sizeBytes + getKeyMapJson(keyMap).sizeBytes, 0);
}
