import type { ActionParams, FieldControl, NormalizedParams } from '../fieldTypes';
import type { Param } from './param';
import {
  findOption,
  GENERIC_CHOICE_NAMES,
  indexSpellings,
  matchesEmptyLabel,
  matchesSpelling,
  normalizeSpelling,
} from './spellings';

type InputRules = Pick<
  Param<unknown>,
  'defaultValue' | 'keepsWhitespace' | 'convertValue' | 'field'
>;

export type InputRulesByName = Record<string, InputRules>;

/** The params of one object. The functions that take it modify it. */
type ValuesByName = Map<string, unknown>;

const LIST_KINDS = new Set<FieldControl['kind'] | undefined>([
  'intentExtras',
  'keyboards',
  'keyMaps',
  'multiChoice',
  'numberList',
  'pointList',
]);

export function isParamsObject(value: unknown): value is ActionParams {
  return typeof value === 'object' && value !== null && !Array.isArray(value);
}

function isEmptyValue(value: unknown): boolean {
  return value === undefined || value === null || value === '';
}

/** Moves each value that has an alternative name to its param, unless that already has a value. */
function resolveAliases(values: ValuesByName, names: string[]): void {
  const targets = indexSpellings(names);
  for (const [alias, value] of values) {
    const target = targets.get(normalizeSpelling(alias));
    if (!target || names.includes(alias)) continue;
    const { name, property } = target;
    const parent = values.get(name) ?? {};
    if (!property && !values.has(name)) {
      values.set(name, value);
      values.delete(alias);
    } else if (property && isParamsObject(parent) && isEmptyValue(parent[property])) {
      values.set(name, { ...parent, [property]: value });
      values.delete(alias);
    }
  }
}

/** Fills an absent choice from an unknown param such as `kind: "VIDEO"` or `video: true`. */
function resolveUnnamedChoices(values: ValuesByName, rulesByName: InputRulesByName): void {
  for (const [name, { field }] of Object.entries(rulesByName)) {
    if (field?.kind !== 'choice' || values.has(name)) continue;
    for (const [inputName, value] of values) {
      if (Object.hasOwn(rulesByName, inputName)) continue;
      if (value !== true && !GENERIC_CHOICE_NAMES.includes(inputName)) continue;
      const option = findOption(field.options, value === true ? inputName : value);
      if (!option) continue;
      values.set(name, option.value);
      values.delete(inputName);
      break;
    }
  }
}

/** Converts a `mode` that names a switch, as in `mode: "WHILE_HELD"`, to `whileHeld: true`. */
function resolveSwitchMode(values: ValuesByName, rulesByName: InputRulesByName): void {
  for (const [name, { field }] of Object.entries(rulesByName)) {
    if (field?.kind !== 'switch' || values.get(name) === false) continue;
    if (matchesSpelling(values.get('mode'), name, field.label)) {
      values.set(name, true);
      values.delete('mode');
    }
  }
}

function normalizeValue(input: unknown, rules: InputRules = {}): unknown {
  const { defaultValue, keepsWhitespace, convertValue, field } = rules;
  const trimmed = typeof input === 'string' && !keepsWhitespace ? input.trim() : input;
  if (isEmptyValue(trimmed)) return defaultValue;
  if (field?.kind === 'app' && matchesEmptyLabel(trimmed, field)) return undefined;
  const value = convertValue ? convertValue(trimmed) : trimmed;
  return LIST_KINDS.has(field?.kind) && !Array.isArray(value) ? [value] : value;
}

/** Converts params as people write them and fills in defaults. It validates nothing. */
export function normalizeParams(
  input: ActionParams,
  names: string[],
  rulesByName: InputRulesByName = {},
): NormalizedParams {
  const values: ValuesByName = new Map();
  const givenNames = Object.keys(input).filter((name) => !isEmptyValue(input[name]));
  givenNames.forEach((name) => values.set(name, input[name]));
  const otherNames = givenNames.filter((name) => !names.includes(name));
  if (otherNames.length > 0) {
    resolveAliases(values, names);
    resolveUnnamedChoices(values, rulesByName);
  }
  if (values.has('mode')) resolveSwitchMode(values, rulesByName);

  const params: ActionParams = {};
  for (const name of names) {
    const value = normalizeValue(values.get(name), rulesByName[name]);
    if (value !== undefined) params[name] = value;
  }
  return { params, unknownNames: otherNames.filter((name) => values.has(name)) };
}
