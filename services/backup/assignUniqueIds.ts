import type { AppData } from '../model/appData';
import type { KeyMap } from '../model/keyMap';
import type { IdReplacements } from '../model/references';
import { IdAllocator, type IdentifiedRecord } from './IdAllocator';

type Records = Pick<AppData, 'keyMaps' | 'layouts'>;

export type ExistingRecords = {
  keyMaps: IdentifiedRecord[];
  layouts: (IdentifiedRecord & { buttons: IdentifiedRecord[] })[];
};

/** Gives a new id to each key, action and constraint whose id occurs earlier or in `existing`. */
export function assignUniqueChildIds(
  keyMaps: readonly KeyMap[],
  existing: readonly KeyMap[] = [],
): KeyMap[] {
  const keyIds = new IdAllocator(existing.flatMap(({ trigger }) => trigger.keys));
  const actionIds = new IdAllocator(existing.flatMap(({ actions }) => actions));
  const constraintIds = new IdAllocator(existing.flatMap(({ constraints }) => constraints));
  return keyMaps.map((keyMap) => {
    const keys = keyIds.assignUniqueIds(keyMap.trigger.keys);
    const actions = actionIds.assignUniqueIds(keyMap.actions);
    const constraints = constraintIds.assignUniqueIds(keyMap.constraints);
    // A key map that keeps its identity keeps its cached JSON.
    const isUnchanged =
      keys === keyMap.trigger.keys &&
      actions === keyMap.actions &&
      constraints === keyMap.constraints;
    if (isUnchanged) return keyMap;
    return { ...keyMap, trigger: { ...keyMap.trigger, keys }, actions, constraints };
  });
}

/**
 * Gives a new id to each key map, layout and button whose id occurs earlier or in `existing`, and
 * points each button's `layoutId` at the layout that holds it. Other references stay as they are.
 */
export function assignUniqueRecordIds(
  records: Records,
  existing: ExistingRecords = { keyMaps: [], layouts: [] },
): Records & { replacements: IdReplacements } {
  const keyMapIds = new IdAllocator(existing.keyMaps);
  const layoutIds = new IdAllocator(existing.layouts);
  const buttonIds = new IdAllocator(existing.layouts.flatMap(({ buttons }) => buttons));
  return {
    keyMaps: keyMapIds.assignUniqueIds(records.keyMaps),
    layouts: layoutIds.assignUniqueIds(records.layouts).map((layout) => {
      const buttons = buttonIds.assignUniqueIds(layout.buttons);
      return { ...layout, buttons: buttons.map((button) => ({ ...button, layoutId: layout.id })) };
    }),
    replacements: {
      keyMapIds: keyMapIds.replacements,
      layoutIds: layoutIds.replacements,
      buttonIds: buttonIds.replacements,
    },
  };
}
