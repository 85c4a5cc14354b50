import { create } from 'zustand';

import { getKeyId, type PhysicalKey } from '../../../test/stand-in/phone/keys';
import { hardware } from '../standIn';

/** What a click on a key does: hold it while clicked, hold it until clicked again, or select it. */
export type ClickMode = 'PRESS' | 'LATCH' | 'SELECT';

export const useClickMode = create<{ mode: ClickMode; selectedKeys: PhysicalKey[] }>(() => ({
  mode: 'PRESS',
  selectedKeys: [],
}));

function releaseAllKeys(): void {
  for (const key of Object.values(hardware.heldKeys.getState())) hardware.releaseKey(key);
}

export function setClickMode(mode: ClickMode): void {
  releaseAllKeys();
  useClickMode.setState({ mode, selectedKeys: [] });
}

/** Returns the function that releases `keys`. */
export function pressKeys(keys: PhysicalKey[]): () => void {
  for (const key of keys) hardware.pressKey(key);
  return () => keys.forEach((key) => hardware.releaseKey(key));
}

function toggleSelection(key: PhysicalKey): void {
  useClickMode.setState(({ selectedKeys }) => {
    const otherKeys = selectedKeys.filter((otherKey) => getKeyId(otherKey) !== getKeyId(key));
    return {
      selectedKeys: otherKeys.length < selectedKeys.length ? otherKeys : [...otherKeys, key],
    };
  });
}

/** Returns what to do when the click ends, if anything. */
export function startKeyClick(key: PhysicalKey): (() => void) | undefined {
  const { mode } = useClickMode.getState();
  if (mode === 'PRESS') return pressKeys([key]);

  if (mode === 'SELECT') toggleSelection(key);
  else if (getKeyId(key) in hardware.heldKeys.getState()) hardware.releaseKey(key);
  else hardware.pressKey(key);
  return undefined;
}
