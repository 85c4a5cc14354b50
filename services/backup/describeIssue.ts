import type { z } from 'zod';

import { ACTION_DEFINITIONS } from '../actions/registry';
import { capitalizeFirstLetter, formatCount, formatList, formatNumber } from '../common/format';
import type { Range } from '../common/schema';
import { ELEMENT_NAMES, FIELD_DESCRIPTIONS, type FieldDescription } from './fieldNames';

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

function getValue(json: unknown, path: Path): unknown {
  return path.reduce((value, key) => (value as Record<PropertyKey, unknown> | null)?.[key], json);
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
    const name = getValue(json, [...path.slice(0, index + 1), 'name']);
    const quotedName = typeof name === 'string' && name.trim() ? ` ${describeValue(name)}` : '';
    return `${elementName} ${key + 1}${quotedName}`;
  });
  return parts.join(', ');
}

function findParamDescription(actionType: unknown, paramPath: Path): FieldDescription | undefined {
  const definition = ACTION_DEFINITIONS.find(({ type }) => type === actionType);
  const paramNames = paramPath.filter((key) => typeof key === 'string');
  const field = definition?.fields.find(({ name }) => name === paramNames.join('.'));
  if (!field) return undefined;
  return { label: field.label.toLowerCase(), range: 'min' in field ? field : undefined };
}

/** Names a field as the screens do, followed by its name in the file where the two differ. */
function describeField(json: unknown, path: Path): FieldDescription {
  const paramsIndex = path.indexOf('params');
  const isParam = paramsIndex >= 0 && paramsIndex < path.length - 1;
  const names = path.slice(isParam ? paramsIndex + 1 : 0).filter((key) => typeof key === 'string');
  const fieldName = isParam ? names.join('.') : (names.at(-1) ?? '');
  const description = isParam
    ? findParamDescription(getValue(json, [...path.slice(0, paramsIndex), 'type']), names)
    : FIELD_DESCRIPTIONS.get(fieldName);
  const { label = fieldName, range } = description ?? {};
  return { label: label === fieldName ? `the field “${label}”` : `${label} (${fieldName})`, range };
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
  const message = issue.message.replace(/\.$/, '');
  if (value === undefined || value === null) {
    return issue.code === 'custom' ? `is missing. ${message}` : 'is missing';
  }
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
      return `${statement}. ${message}`;
  }
}

/** Names the record, the field, its value and what is allowed. `issue.path` starts at `json`. */
export function describeIssue(json: unknown, issue: Issue): string {
  const location = describeLocation(json, issue.path);
  const { label, range } = describeField(json, issue.path);
  const fault = describeFault(issue, getValue(json, issue.path), range);
  return capitalizeFirstLetter(`${location && `${location}: `}${label} ${fault}.`);
}
