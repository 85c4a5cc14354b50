import { describeIssue } from '../backup/describeIssue';
import { appDataSchema, type AppData } from '../model/appData';
import type { KeyMap } from '../model/keyMap';

const NESTED_FIELDS = ['trigger', 'actions', 'constraints', 'loop'] satisfies (keyof KeyMap)[];

/** Compares by identity. */
export function haveSameNestedFields(keyMap: KeyMap, other: KeyMap | undefined): boolean {
  return keyMap === other || NESTED_FIELDS.every((field) => keyMap[field] === other?.[field]);
}

/** Omits the key maps that `otherKeyMaps` holds at the same index. */
export function omitIdentical(keyMaps: KeyMap[], otherKeyMaps: KeyMap[]): KeyMap[] {
  return keyMaps.filter((keyMap, index) => keyMap !== otherKeyMaps[index]);
}

/**
 * Describes the first changed value that fails the schema. One such value in storage would make
 * its whole section unreadable. Unchanged records are skipped, so that a switch stays fast.
 */
export function findInvalidChange(previous: AppData, next: AppData): string | undefined {
  const previousKeyMaps = new Map(
    omitIdentical(previous.keyMaps, next.keyMaps).map((keyMap) => [keyMap.id, keyMap]),
  );
  const changedData = {
    keyMaps: omitIdentical(next.keyMaps, previous.keyMaps).filter(
      (keyMap) => !haveSameNestedFields(keyMap, previousKeyMaps.get(keyMap.id)),
    ),
    layouts: next.layouts.filter((layout) => !previous.layouts.includes(layout)),
    settings: next.settings,
  };
  const issue = appDataSchema.safeParse(changedData).error?.issues[0];
  return issue && describeIssue(changedData, issue);
}
