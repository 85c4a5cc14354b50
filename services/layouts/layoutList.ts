import { createId } from '../common/createId';
import { insertAtIndex } from '../common/list';
import type { AppData } from '../model/appData';
import type { KeyMap } from '../model/keyMap';
import type { FloatingButton, FloatingLayout } from '../model/layout';
import { getReferencedLayoutIds } from '../model/references';
import { createTimestamp } from '../model/timestamp';
import { getLayoutTitle } from './editLayout';

export function findKeyMapsUsingButtons(
  keyMaps: readonly KeyMap[],
  buttons: readonly Pick<FloatingButton, 'id'>[],
): KeyMap[] {
  const buttonIds = new Set(buttons.map(({ id }) => id));
  return keyMaps.filter(({ trigger }) =>
    trigger.keys.some(
      (key) => key.source === 'FLOATING_BUTTON' && buttonIds.has(key.floatingButtonId ?? ''),
    ),
  );
}

/** Returns the key maps with an action that shows or hides the layout. */
export function findKeyMapsControllingLayout(
  keyMaps: readonly KeyMap[],
  layoutId: string,
): KeyMap[] {
  return keyMaps.filter(({ actions }) =>
    actions.flatMap(getReferencedLayoutIds).includes(layoutId),
  );
}

/** Replaces the layout that has the same id, or else inserts `layout` at `index`. */
export function upsertLayout(
  layouts: readonly FloatingLayout[],
  layout: FloatingLayout,
  index = layouts.length,
): FloatingLayout[] {
  return layouts.some(({ id }) => id === layout.id)
    ? layouts.map((existing) => (existing.id === layout.id ? layout : existing))
    : insertAtIndex(layouts, index, layout);
}

/** Inserts a copy after `original`. Its buttons have new ids, so no key map uses them. */
export function duplicateLayout(
  layouts: readonly FloatingLayout[],
  original: FloatingLayout,
): FloatingLayout[] {
  const id = createId();
  const copy = {
    id,
    name: `${getLayoutTitle(original)} copy`,
    buttons: original.buttons.map((button) => ({ ...button, id: createId(), layoutId: id })),
    createdAt: createTimestamp(),
  };
  return layouts.flatMap((layout) => (layout.id === original.id ? [layout, copy] : layout));
}

/**
 * Undoes the deletion of a layout, or of some of its buttons: puts back the layout as it is in
 * `previousData`, and enables the key maps on its buttons that were enabled then.
 */
export function restoreLayout(data: AppData, previousData: AppData, layoutId: string): AppData {
  const index = previousData.layouts.findIndex(({ id }) => id === layoutId);
  const layout = previousData.layouts[index];
  if (!layout) return data;
  const enabledIds = new Set(
    findKeyMapsUsingButtons(previousData.keyMaps, layout.buttons)
      .filter(({ enabled }) => enabled)
      .map(({ id }) => id),
  );
  return {
    ...data,
    layouts: upsertLayout(data.layouts, layout, index),
    keyMaps: data.keyMaps.map((keyMap) =>
      enabledIds.has(keyMap.id) ? { ...keyMap, enabled: true } : keyMap,
    ),
  };
}
