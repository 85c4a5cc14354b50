import { getKeyCodeByName, KEY_DEFINITIONS } from './catalogue';
import type { KeyDefinition, KeyGroup } from './types';

function splitWords(text: string): string[] {
  return text.toLowerCase().match(/[\p{L}\p{N}]+/gu) ?? [];
}

function matchesAllPrefixes(text: string, prefixes: readonly string[]): boolean {
  const words = splitWords(text);
  return (
    prefixes.length > 0 && prefixes.every((prefix) => words.some((word) => word.startsWith(prefix)))
  );
}

/**
 * Returns the keys that match `query`, best match first. Matching is not fuzzy, because key names
 * are short and one character apart: F1 and F2, L1 and R1.
 */
export function searchKeys(query: string, group?: KeyGroup): readonly KeyDefinition[] {
  const keys = KEY_DEFINITIONS.filter((key) => group === undefined || key.group === group);
  const text = query.trim().toLowerCase();
  if (text === '') return keys;

  const prefixes = splitWords(text);
  const namedKeyCode = getKeyCodeByName(text);
  const matchersByRank: ((key: KeyDefinition) => boolean)[] = [
    (key) => key.name.toLowerCase() === text,
    (key) => key.capText.toLowerCase() === text,
    (key) => key.keyCode === namedKeyCode || (key.keyCode > 0 && String(key.keyCode) === text),
    (key) => matchesAllPrefixes(key.name, prefixes),
    ({ name, capText, androidName = '', searchWords, group: groupName }) =>
      matchesAllPrefixes(`${name} ${capText} ${androidName} ${searchWords} ${groupName}`, prefixes),
  ];
  return [...new Set(matchersByRank.flatMap((matches) => keys.filter(matches)))];
}
