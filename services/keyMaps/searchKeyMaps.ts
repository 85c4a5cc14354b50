import { getActionDefinition } from '../actions/registry';
import type { NameLookup } from '../actions/types';
import { memoizeByIdentity } from '../common/memoizeByIdentity';
import { createQueryMatcher, normalizeSearchText } from '../common/searchText';
import { describeConstraint } from '../constraints/describeConstraint';
import { getKeyDefinition } from '../keys/catalogue';
import type { KeyMap } from '../model/keyMap';
import type { ButtonIndex } from '../model/missingButtons';
import { describeTrigger } from '../triggers/describeTrigger';

function buildSearchText(
  { name, trigger, actions, constraints }: KeyMap,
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
  const constraintTexts = constraints.map((rule) => describeConstraint(rule, names.getAppName));
  return normalizeSearchText(
    [name, describeTrigger(trigger, buttons), ...capTexts, ...actionTexts, ...constraintTexts].join(
      ' ',
    ),
  );
}

/** Builds each key map's searchable text once. */
export function createKeyMapSearch(names: NameLookup, buttons: ButtonIndex) {
  const getSearchText = memoizeByIdentity((keyMap: KeyMap) =>
    buildSearchText(keyMap, names, buttons),
  );

  return {
    cacheSearchTexts(keyMaps: KeyMap[]): void {
      keyMaps.forEach(getSearchText);
    },

    /** Returns the key maps whose name, keys, actions or constraints have every word of `query`. */
    searchKeyMaps(keyMaps: KeyMap[], query: string): KeyMap[] {
      if (query.trim() === '') return keyMaps;
      const matchesQuery = createQueryMatcher(query);
      return keyMaps.filter((keyMap) => matchesQuery(getSearchText(keyMap)));
    },
  };
}
