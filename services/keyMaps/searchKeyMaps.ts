import { getActionDefinition } from '../actions/registry';
import type { NameLookup } from '../actions/types';
import { normalizeSearchText } from '../common/searchText';
import { getKeyDefinition } from '../keys/catalogue';
import type { KeyMap } from '../model/keyMap';
import type { ButtonIndex } from '../model/missingButtons';
import { describeTrigger } from '../triggers/describeTrigger';

function buildSearchText(
  { name, trigger, actions }: KeyMap,
  names: NameLookup,
  buttons: ButtonIndex,
): string {
  const capTexts = trigger.keys
    .filter(({ source }) => source === 'KEY')
    .map(({ keyCode, scanCode }) => getKeyDefinition(keyCode, scanCode).capText);
  const actionTexts = actions.map(({ type, params }) => {
    const definition = getActionDefinition(type);
    return `${definition.label} ${definition.summarize(params, names)}`;
  });
  return normalizeSearchText(
    [name, describeTrigger(trigger, buttons), ...capTexts, ...actionTexts].join(' '),
  );
}

/**
 * Returns a filter for the key maps whose name, keys or actions contain every word of a query. It
 * builds each key map's text once, at the first query.
 */
export function createKeyMapSearch(names: NameLookup, buttons: ButtonIndex) {
  const textCache = new WeakMap<KeyMap, string>();

  function getSearchText(keyMap: KeyMap): string {
    const text = textCache.get(keyMap) ?? buildSearchText(keyMap, names, buttons);
    textCache.set(keyMap, text);
    return text;
  }

  return function searchKeyMaps(keyMaps: KeyMap[], query: string): KeyMap[] {
    const words = normalizeSearchText(query).match(/\S+/g);
    if (!words) return keyMaps;
    return keyMaps.filter((keyMap) => words.every((word) => getSearchText(keyMap).includes(word)));
  };
}
