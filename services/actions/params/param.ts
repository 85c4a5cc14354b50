import { z } from 'zod';

import type { FieldControl, FieldPresentation } from '../fieldTypes';
import type { NameLookup } from '../types';
import { isParamsObject, normalizeParams, type InputRulesByName } from './normalizeParams';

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
  /** Converts other forms of a non-empty value to the stored one, before validation. */
  convertValue?(value: unknown): unknown;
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
  return { ...param, convertValue };
}

/**
 * Builds an object schema in which an absent, null or empty value means the default. The output
 * has no undefined property, so it survives a JSON round trip unchanged.
 */
export function createObjectSchema<Shape extends z.ZodRawShape>(
  shape: Shape,
  typeMessage: string,
  rulesByName: InputRulesByName = {},
) {
  const names = Object.keys(shape);
  return z.preprocess(
    (input) => (isParamsObject(input) ? normalizeParams(input, names, rulesByName).params : input),
    z.object(shape, typeMessage),
  );
}
