import type { ActionParams } from '../actions/fieldTypes';
import { findIgnoredParams } from '../actions/params/ignoredParams';
import { getActionDefinition } from '../actions/registry';
import { formatCount, formatList, formatTruncatedList } from '../common/format';
import { getValueAtPath } from '../common/getValueAtPath';
import { getKeyMapTitle, type KeyMap } from '../model/keyMap';
import { describeValue } from './describeIssue';
import type { ImportNote } from './importNote';

const MAX_LISTED_NAME_COUNT = 5;
const MAX_LISTED_ACTION_COUNT = 3;

function describeIgnoredParams({ actions }: KeyMap, keyMapJson: unknown): string[] {
  const messages = actions.flatMap(({ type, params }, index) => {
    const definition = getActionDefinition(type);
    const input = getValueAtPath(keyMapJson, ['actions', index, 'params']) ?? {};
    const names = findIgnoredParams(definition, input as ActionParams, params);
    if (names.length === 0) return [];
    const ignoredNames = formatTruncatedList(names, MAX_LISTED_NAME_COUNT, describeValue);
    const knownNames = formatList(definition.paramNames) || 'no params';
    return `Action ${index + 1}, ${definition.label}: ignored ${ignoredNames}. It takes ${knownNames}.`;
  });
  const omittedCount = messages.length - MAX_LISTED_ACTION_COUNT;
  if (omittedCount <= 0) return messages;
  return [
    ...messages.slice(0, MAX_LISTED_ACTION_COUNT),
    `Params were also ignored in ${formatCount(omittedCount, 'later action')}.`,
  ];
}

/** `keyMapsJson` holds the file's value for each of `keyMaps`, at the same index. */
export function createIgnoredParamNotes(keyMaps: KeyMap[], keyMapsJson: unknown[]): ImportNote[] {
  const countsById = new Map<string, number>();
  for (const { id } of keyMaps) countsById.set(id, (countsById.get(id) ?? 0) + 1);
  return keyMaps.flatMap((keyMap, index) =>
    describeIgnoredParams(keyMap, keyMapsJson[index]).map((message): ImportNote => ({
      kind: 'CHANGED',
      subject: getKeyMapTitle(keyMap),
      // A duplicate id would attach the note to another key map.
      keyMapId: countsById.get(keyMap.id) === 1 ? keyMap.id : undefined,
      message,
    })),
  );
}
