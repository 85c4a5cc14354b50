import { createQueryMatcher, normalizeSearchText } from '../common/searchText';
import {
  CONSTRAINT_DEFINITIONS,
  type ConstraintDefinition,
  type ConstraintType,
  getConstraintDefinition,
} from '../constraints/registry';
import { type ConstraintRule, constraintRuleSchema } from '../constraints/schema';
import type { ConstraintFields, Fact } from '../constraints/types';

type FieldName = keyof ConstraintFields;

export type ConstraintErrors = Partial<Record<FieldName, string>>;

const INITIAL_FIELDS: Partial<Record<Fact, ConstraintFields>> = {
  ORIENTATION: { orientation: 'PORTRAIT' },
  RINGER_MODE: { ringerMode: 'SILENT' },
  TIME_IN_RANGE: { startTime: '09:00', endTime: '17:00' },
};

const ERROR_MESSAGES: ConstraintErrors = {
  packageName: 'Choose an app',
  orientation: 'Choose an orientation',
  deviceId: 'Choose a device',
  ringerMode: 'Choose a ringer mode',
  startTime: 'Enter a time such as 07:30',
  endTime: 'Enter a time such as 22:00',
  weekdays: 'Choose at least one day',
  layer: 'Enter a layer name',
};

/** The result still lacks the fields that have no sensible default, such as the app. */
export function createConstraintRule(type: ConstraintType): ConstraintRule {
  return { type, ...INITIAL_FIELDS[getConstraintDefinition(type).fact] };
}

export function getConstraintFieldNames(type: ConstraintType): FieldName[] {
  const { requiredFields, optionalFields } = getConstraintDefinition(type);
  return [...requiredFields, ...optionalFields];
}

export function findConstraintErrors(rule: ConstraintRule): ConstraintErrors {
  const issues = constraintRuleSchema.safeParse(rule).error?.issues ?? [];
  return Object.fromEntries(
    Object.entries(ERROR_MESSAGES).filter(([field]) =>
      issues.some(({ path }) => path[0] === field),
    ),
  );
}

export function findFirstConstraintError(rule: ConstraintRule): string | undefined {
  return Object.values(findConstraintErrors(rule))[0];
}

/** Ignores hyphens, so that "wifi" finds "Wi-Fi". */
export function searchConstraints(query: string): ConstraintDefinition[] {
  const removeHyphens = (text: string) => text.replaceAll('-', '');
  const matchesQuery = createQueryMatcher(removeHyphens(query));
  return CONSTRAINT_DEFINITIONS.filter(({ label, type }) =>
    matchesQuery(normalizeSearchText(removeHyphens(`${label} ${type}`))),
  );
}
