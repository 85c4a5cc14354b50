import { matchesSpelling } from '../actions/params/spellings';
import type { Action } from '../model/action';
import type { KeyMap } from '../model/keyMap';
import type { FloatingLayout } from '../model/layout';

/**
 * Removes `layoutId: "ALL"`, because an absent id is the stored form of all layouts. The params
 * schema cannot do this: "ALL" is also a valid id, which one of `layouts` may have.
 */
export function resolveAllLayouts(keyMaps: KeyMap[], layouts: FloatingLayout[]): KeyMap[] {
  const layoutIds = new Set<unknown>(layouts.map(({ id }) => id));

  function resolveAction(action: Action): Action {
    if (!matchesSpelling(action.params.layoutId, 'All', 'All layouts')) return action;
    const { layoutId, ...params } = action.params;
    return layoutIds.has(layoutId) ? action : { ...action, params };
  }

  return keyMaps.map((keyMap) => ({ ...keyMap, actions: keyMap.actions.map(resolveAction) }));
}
