import type { KeyDefinition, KeyGroup } from '../types';

type KeyRow = readonly [
  keyCode: number,
  androidName: string,
  name: string,
  capText?: string,
  searchWords?: string,
];

/** `capText` defaults to `name`. */
export function defineKeys(group: KeyGroup, rows: readonly KeyRow[]): KeyDefinition[] {
  return rows.map(([keyCode, androidName, name, capText = name, searchWords = '']) => ({
    keyCode,
    androidName,
    name,
    capText,
    group,
    searchWords,
  }));
}

/**
 * Expands `template` into rows with consecutive key codes, one for each number from `first` to
 * `last`. The number replaces `#` in the template's names.
 */
export function expandNumberedRows(template: KeyRow, first: number, last: number): KeyRow[] {
  const [firstKeyCode, androidName, name, capText = name, searchWords] = template;
  return Array.from({ length: last - first + 1 }, (_, index) => {
    const insertNumber = (text: string) => text.replace('#', String(first + index));
    return [
      firstKeyCode + index,
      insertNumber(androidName),
      insertNumber(name),
      insertNumber(capText),
      searchWords,
    ];
  });
}
