import type { Access } from '../common/access';
import type { ConstraintFields, Fact } from './types';

export const CONSTRAINT_GROUPS = [
  'Apps and media',
  'Screen',
  'Calls and sound',
  'Devices and power',
  'Time and layers',
] as const;

type FieldName = keyof ConstraintFields;

/** The fields of a constraint, with `packageName` resolved to `appName`. */
type NamedFields = ConstraintFields & { appName?: string };

/** The wording for one of the two truth values of a fact. */
type Wording = {
  /** The picker's label. */
  label: string;
  /** A fragment for summaries: "in Reader". */
  getPhrase(fields: NamedFields): string;
  /** A past-tense statement for the Test log: "Reader was in the foreground". */
  getStatement(fields: NamedFields): string;
};

type FactEntry<Type extends string> = {
  fact: Fact;
  group: (typeof CONSTRAINT_GROUPS)[number];
  requiredFields?: FieldName[];
  optionalFields?: FieldName[];
  /** The field that the engine compares the fact with. */
  valueField?: Exclude<FieldName, 'weekdays'>;
  /** Without this access the engine treats the constraint, and its opposite, as false. */
  access?: Access;
  whenTrue: Wording & { type: Type };
  /** Has a `type` if the opposite is a constraint of its own. */
  whenFalse: (Wording & { type: Type }) | Pick<Wording, 'getStatement'>;
};

export function defineFact<const Type extends string>(entry: FactEntry<Type>) {
  const { whenTrue, whenFalse, requiredFields = [], optionalFields = [], ...rest } = entry;
  const shared = { ...rest, requiredFields, optionalFields };
  const definitions = [
    { ...shared, ...whenTrue, isNegated: false, getFailureStatement: whenFalse.getStatement },
  ];
  if ('type' in whenFalse) {
    const getFailureStatement = whenTrue.getStatement;
    definitions.push({ ...shared, ...whenFalse, isNegated: true, getFailureStatement });
  }
  return definitions;
}

/** Builds the wording of a constraint that has no fields. */
export function defineWording<const Type extends string>(
  type: Type,
  label: string,
  phrase: string,
  statement: string,
) {
  return { type, label, getPhrase: () => phrase, getStatement: () => statement };
}
