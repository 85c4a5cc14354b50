import type { z } from 'zod';

import { getActionDefinition } from '../actions/registry';
import { capitalizeFirstLetter, formatCount, formatList, formatNumber } from '../common/format';
import { getValueAtPath } from '../common/getValueAtPath';
import type { Range } from '../common/schema';
import type { Action } from '../model/action';
import { ELEMENT_NAMES, FIELD_DESCRIPTIONS } from './fieldNames';

type Issue = z.core.$ZodIssue;
type SizeIssue = z.core.$ZodIssueTooBig | z.core.$ZodIssueTooSmall;
type Path = readonly PropertyKey[];

const MAX_QUOTED_LENGTH = 40;
const MAX_LISTED_CHOICE_COUNT = 10;

const TYPE_NAMES: Record<string, string> = {
  string: 'text',
  number: 'a number',
  int: 'a whole number',
  boolean: 'true or false',
  array: 'a list',
};

/** A path inside `params` refers to the normalized params, whose names and shapes may differ. */
function getInvalidValue(json: unknown, path: Path): unknown {
  const paramsIndex = path.slice(0, -1).indexOf('params');
  if (paramsIndex === -1) return getValueAtPath(json, path);
  const { type, params } = getValueAtPath(json, path.slice(0, paramsIndex)) as Action;
  const normalizedParams = getActionDefinition(type).normalizeParams(params ?? {}).params;
  return getValueAtPath(normalizedParams, path.slice(paramsIndex + 1));
}

/** Describes a JSON value in a few words, however large it is. */
export function describeValue(value: unknown): string {
  if (Array.isArray(value)) return 'a list';
  if (typeof value === 'object' && value !== null) return 'a group of fields';
  if (typeof value !== 'string') return String(value);
  const start = [...value.slice(0, MAX_QUOTED_LENGTH * 2)].slice(0, MAX_QUOTED_LENGTH).join('');
  return start === value ? `“${value}”` : `“${start}…”`;
}

/** Describes `['keyMaps', 1, 'actions', 0, 'repeat']` as "key map 2 “Torch”, action 1". */
function describeLocation(json: unknown, path: Path): string {
  const parts = path.flatMap((key, index) => {
    const elementName = ELEMENT_NAMES.get(path[index - 1]);
    if (typeof key !== 'number' || !elementName) return [];
    const name = getValueAtPath(json, [...path.slice(0, index + 1), 'name']);
    const quotedName = typeof name === 'string' && name.trim() ? ` ${describeValue(name)}` : '';
    return `${elementName} ${key + 1}${quotedName}`;
  });
  return parts.join(', ');
}

/** Names a field as the screens do, followed by its name in the file. */
function describeField(path: Path): { label: string; range?: Range } {
  const names = path.filter((key) => typeof key === 'string');
  // Inside `params` the whole path is needed, as in "params.start.x". Elsewhere -1 takes the last.
  const fieldName = names.slice(names.indexOf('params')).join('.');
  const { label, range } = FIELD_DESCRIPTIONS.get(fieldName) ?? {};
  return { label: label ? `${label} (${fieldName})` : `the field “${fieldName}”`, range };
}

function describeSizeIssue(issue: SizeIssue, value: unknown, range?: Range): string {
  const [relation, bound] =
    issue.code === 'too_big'
      ? [issue.inclusive === false ? 'less than' : 'at most', issue.maximum]
      : [issue.inclusive === false ? 'more than' : 'at least', issue.minimum];
  const limit = `${relation} ${formatNumber(Number(bound))}`;
  if (typeof value === 'string') {
    if (value.trim() === '') return 'is empty';
    return `has ${formatCount(value.length, 'character')}, but must have ${limit}`;
  }
  if (Array.isArray(value)) {
    const elementName = ELEMENT_NAMES.get(issue.path.at(-1)) ?? 'item';
    return `has ${formatCount(value.length, elementName)}, but must have ${limit}`;
  }
  const allowed = range ? `from ${formatNumber(range.min)} to ${formatNumber(range.max)}` : limit;
  return `is ${describeValue(value)}, but must be ${allowed}`;
}

function describeFault(issue: Issue, value: unknown, range?: Range): string {
  if (value === undefined || value === null) return 'is missing';
  const statement = `is ${describeValue(value)}`;
  switch (issue.code) {
    case 'too_big':
    case 'too_small':
      return describeSizeIssue(issue, value, range);
    case 'invalid_type':
      return `${statement}, but must be ${TYPE_NAMES[issue.expected] ?? 'a group of fields'}`;
    case 'invalid_value':
      return issue.values.length > MAX_LISTED_CHOICE_COUNT
        ? `${statement}, which this version of Knurl doesn't know`
        : `${statement}, but must be ${formatList(issue.values.map(String), 'or')}`;
    default:
      return `${statement}. ${issue.message.replace(/\.$/, '')}`;
  }
}

/** Names the record, the field, its value and what is allowed. `issue.path` starts at `json`. */
export function describeIssue(json: unknown, issue: Issue): string {
  const location = describeLocation(json, issue.path);
  const { label, range } = describeField(issue.path);
  const fault = describeFault(issue, getInvalidValue(json, issue.path), range);
  const isAboutRecord = ELEMENT_NAMES.has(issue.path.at(-2));
  const subject = isAboutRecord ? location : [location, label].filter(Boolean).join(': ');
  return capitalizeFirstLetter(`${subject} ${fault}.`);
}
