import { z } from 'zod';

import type { ActionParams, FieldControl, FieldPresentation } from '../fieldTypes';
import type { NameLookup } from '../types';

/** The single declaration of a param. Its schema, form row and summary derive from it. */
export type Param<Value> = {
  /** A function, so that loading the registry builds no schema. */
  createSchema(): z.ZodType<Value>;
  /** Replaces an absent value. */
  defaultValue?: Value;
  /** Fills a new form although the param is required. */
  initialValue?: Value;
  /** Set for ids and for text that is typed or sent verbatim. All other strings are trimmed. */
  keepsWhitespace?: boolean;
  /** Absent if the control of another param edits this one. */
  field?: FieldControl & FieldPresentation;
  /** Returns the param's part of the default summary, or '' to omit it. */
  describeValue(value: NonNullable<Value>, names: NameLookup): string;
};

export type ParamOptions<Value> = Omit<FieldPresentation, 'emptyLabel'> &
  Pick<Param<Value>, 'defaultValue' | 'initialValue' | 'keepsWhitespace'>;

export type ParamMap = Record<string, Param<unknown>>;

export type ParamValues<Params extends ParamMap> = {
  [Name in keyof Params]: z.output<ReturnType<Params[Name]['createSchema']>>;
};

export const CYCLE_HINT = 'With several, each press moves to the next one.';

/** Alternative names that hand-written backups use. Ignoring them would drop a value silently. */
export const PARAM_ALIASES: Record<string, string | undefined> = {
  address: 'coordinates',
  centre: 'center',
  class: 'className',
  colour: 'color',
  mime: 'mimeType',
  packageName: 'package',
};

export function defineParam<Value>(
  { defaultValue, initialValue, keepsWhitespace, ...presentation }: ParamOptions<NoInfer<Value>>,
  control: FieldControl,
  createSchema: () => z.ZodType<Value>,
  describeValue: Param<Value>['describeValue'],
): Param<Value> {
  const field = { ...control, ...presentation };
  return { createSchema, defaultValue, initialValue, keepsWhitespace, field, describeValue };
}

/** Makes `param` optional. `emptyLabel` tells the user what leaving it out means. */
export function allowEmpty<Value>(
  param: Param<Value>,
  emptyLabel: string,
): Param<Value | undefined> {
  return {
    ...param,
    createSchema: () => param.createSchema().optional(),
    field: param.field && { ...param.field, emptyLabel },
  };
}

/** Converts other spellings of a value to the stored one before `param` checks it. */
export function preprocessParam<Value>(
  param: Param<Value>,
  convertValue: (value: unknown) => unknown,
): Param<Value> {
  return { ...param, createSchema: () => z.preprocess(convertValue, param.createSchema()) };
}

type InputRules = Pick<Param<unknown>, 'defaultValue' | 'keepsWhitespace'>;

function normalizeValue(
  input: unknown,
  { defaultValue, keepsWhitespace }: InputRules = {},
): unknown {
  const value = typeof input === 'string' && !keepsWhitespace ? input.trim() : input;
  return value === '' ? defaultValue : (value ?? defaultValue);
}

/**
 * Builds an object schema in which an absent, null or empty value means the default. The output
 * has no undefined property, so it survives a JSON round trip unchanged.
 */
export function createObjectSchema<Shape extends z.ZodRawShape>(
  shape: Shape,
  typeMessage: string,
  rulesByName: Record<string, InputRules> = {},
) {
  const names = Object.keys(shape);

  function normalizeObject(input: unknown): unknown {
    if (typeof input !== 'object' || input === null || Array.isArray(input)) return input;
    const inputValues = input as ActionParams;
    const values: ActionParams = {};
    for (const name of names) {
      const inputValue = inputValues[name] ?? inputValues[PARAM_ALIASES[name] ?? name];
      const value = normalizeValue(inputValue, rulesByName[name]);
      if (value !== undefined) values[name] = value;
    }
    return values;
  }

  return z.preprocess(normalizeObject, z.object(shape, typeMessage));
}
