import type { z } from 'zod';

import type { Access } from '../common/access';
import { createLazyValue } from '../common/createLazyValue';
import type { ActionParams } from './fieldTypes';
import type { NativeCall } from './nativeCall';
import { isParamsObject, normalizeParams } from './params/normalizeParams';
import { createObjectSchema, type ParamMap, type ParamValues } from './params/param';
import type {
  ActionCategory,
  ActionContext,
  ActionDefinition,
  NameLookup,
  ParamError,
} from './types';

export const MIN_SUPPORTED_API = 26;

/** The parts of a catalogue entry that read parsed params. */
type ActionBehavior<Values> = {
  /** Rules between params that hold on every phone. They are part of `paramsSchema`. */
  checkParams?(params: Values): ParamError[];
  /** Rules that depend on the phone. Only `validate` applies them, so any backup still opens. */
  checkOnPhone?(params: Values, context: ActionContext): ParamError[];
  /** Accesses that only some params need. */
  getExtraAccesses?(params: Values): Access[];
  /** The default joins the descriptions of the visible params. */
  summarize?(params: Values, names: NameLookup): string;
  run(params: Values, context: ActionContext): NativeCall;
};

type ActionEntry<Type, Icon, Params extends ParamMap> = {
  type: Type;
  label: string;
  description: string;
  icon: Icon;
  /** Space-separated words that find the action besides those of its label. */
  searchWords: string;
  minApi?: number;
  maxApi?: number;
  isDeviceDependent?: boolean;
  access?: Access;
  params?: Params;
} & ActionBehavior<ParamValues<NoInfer<Params>>>;

type UntypedEntry = ActionEntry<string, string, ParamMap>;

export function joinSummary(...parts: (string | false | undefined)[]): string {
  return parts.filter(Boolean).join(' · ');
}

/** Returns an error for the param `name` if `isInvalid`, and no error otherwise. */
export function reportIf(isInvalid: boolean, name: string, message: string): ParamError[] {
  return isInvalid ? [{ path: [name], message }] : [];
}

function createParamsSchema({
  params = {},
  checkParams,
}: Partial<UntypedEntry>): z.ZodType<ActionParams> {
  const shape = Object.fromEntries(
    Object.entries(params).map(([name, param]) => [name, param.createSchema()]),
  );
  const schema = createObjectSchema(shape, 'Use an object of named values', params);
  if (!checkParams) return schema;
  // A transform, unlike a refinement, runs only if every param is valid.
  return schema.transform((values, context) => {
    for (const { path, message } of checkParams(values)) {
      context.addIssue({ code: 'custom', path: [...path], message });
    }
    return values;
  });
}

const getEmptySchema = createLazyValue(() => createParamsSchema({}));

/** An action's validation, summary, problems, accesses and native call all read the same params. */
function createCachingParser(
  getSchema: () => z.ZodType<ActionParams>,
): ActionDefinition['parseParams'] {
  const results = new WeakMap<ActionParams, z.ZodSafeParseResult<ActionParams>>();
  return (input) => {
    if (!isParamsObject(input)) return getSchema().safeParse(input);
    const cachedResult = results.get(input);
    if (cachedResult) return cachedResult;
    const result = getSchema().safeParse(input);
    results.set(input, result);
    // The schema is idempotent, so this is also the result for its output.
    if (result.success) results.set(result.data, result);
    return result;
  };
}

function describeParams(params: ParamMap, values: ActionParams, names: NameLookup): string {
  const parts = Object.entries(params).map(([name, param]) => {
    const value = values[name] ?? undefined;
    const isVisible = param.field?.isVisible?.(values) ?? true;
    return value !== undefined && isVisible && param.describeValue(value, names);
  });
  return joinSummary(...parts);
}

function collectValues(params: ParamMap, property: 'defaultValue' | 'initialValue'): ActionParams {
  const entries = Object.entries(params).map(([name, param]) => [name, param[property]]);
  return Object.fromEntries(entries.filter(([, value]) => value !== undefined));
}

function createDefinition(category: ActionCategory, entry: UntypedEntry): ActionDefinition {
  const { params = {}, access, checkOnPhone, getExtraAccesses, summarize } = entry;
  const paramNames = Object.keys(params);
  const getSchema =
    paramNames.length > 0 ? createLazyValue(() => createParamsSchema(entry)) : getEmptySchema;
  const parseParams = createCachingParser(getSchema);

  return {
    type: entry.type,
    category,
    label: entry.label,
    description: entry.description,
    icon: entry.icon,
    searchWords: entry.searchWords.split(' '),
    minApi: entry.minApi ?? MIN_SUPPORTED_API,
    maxApi: entry.maxApi,
    isDeviceDependent: entry.isDeviceDependent ?? false,
    fields: Object.entries(params).flatMap(([name, { field }]) =>
      field ? [{ ...field, name }] : [],
    ),
    defaultParams: collectValues(params, 'defaultValue'),
    initialParams: collectValues(params, 'initialValue'),
    paramNames,
    get paramsSchema() {
      return getSchema();
    },
    parseParams,
    normalizeParams: (input) => normalizeParams(input, paramNames, params),
    validate(input, context) {
      const result = parseParams(input);
      if (result.success) return checkOnPhone?.(result.data, context) ?? [];
      return result.error.issues.map(({ path, message }) => ({
        path: path.filter((key) => typeof key !== 'symbol'),
        message,
      }));
    },
    getAccesses(input) {
      const accesses = access ? [access] : [];
      if (!getExtraAccesses || !input) return accesses;
      const result = parseParams(input);
      return result.success ? [...accesses, ...getExtraAccesses(result.data)] : accesses;
    },
    summarize(input, names) {
      const result = parseParams(input);
      if (!result.success) return '';
      return summarize?.(result.data, names) ?? describeParams(params, result.data, names);
    },
    run(input, context) {
      const result = parseParams(input);
      if (!result.success) throw result.error;
      return entry.run(result.data, context);
    },
  };
}

/** Returns the `defineAction` of a category. It infers the types of the params that it declares. */
export function createActionFactory(category: ActionCategory) {
  return <Type extends string, Icon extends string, Params extends ParamMap>(
    entry: ActionEntry<Type, Icon, Params>,
  ) => createDefinition(category, entry) as ActionDefinition & { type: Type; icon: Icon };
}
