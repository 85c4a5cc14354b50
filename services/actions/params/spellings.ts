import type { ChoiceOption, FieldPresentation } from '../fieldTypes';

/** Alternative names that hand-written backups use, by stored name. */
export const PARAM_ALIASES: Record<string, string[]> = {
  address: ['coordinates'],
  angles: ['angle'],
  categories: ['category'],
  centre: ['center', 'centerPoint', 'centrePoint'],
  class: ['className', 'component'],
  colour: ['color'],
  data: ['dataUri', 'uri'],
  days: ['day'],
  directions: ['direction'],
  end: ['endPoint'],
  fingers: ['fingerCount'],
  imeIds: ['imeId', 'enabledImeIds'],
  keyMapIds: ['keyMapId'],
  label: ['tile', 'tileLabel'],
  mime: ['mimeType'],
  modes: ['mode'],
  modifiers: ['modifier', 'metaState'],
  ms: ['duration', 'durationMs'],
  packageName: ['package', 'app'],
  percent: ['percentOfScreen', 'signedPercent'],
  percents: ['percent'],
  points: ['point'],
  seconds: ['signedSeconds'],
  speeds: ['speed'],
  start: ['startPoint'],
  step: ['signedStep'],
  uri: ['url', 'link'],
};

/** The properties of object params that may be written flat, as in `startX`. */
const FLAT_PROPERTIES: Record<string, string[]> = {
  centre: ['x', 'y'],
  end: ['x', 'y'],
  screen: ['width', 'height'],
  start: ['x', 'y'],
};

/** Names that fit any choice param. The value determines which one is meant. */
export const GENERIC_CHOICE_NAMES = [
  'action',
  'app',
  'category',
  'clickType',
  'command',
  'kind',
  'level',
  'mode',
  'scope',
  'status',
  'target',
  'type',
  'which',
];

/** Removes letter case and word separators. A leading minus sign stays. */
export function normalizeSpelling(text: string): string {
  return text
    .trim()
    .toLowerCase()
    .replace(/\b[\s/-]+|_/g, '');
}

export function matchesSpelling(value: unknown, ...spellings: string[]): boolean {
  return (
    typeof value === 'string' && spellings.map(normalizeSpelling).includes(normalizeSpelling(value))
  );
}

/** Maps each normalized spelling of `names` to the param, or the property of it, that it denotes. */
export function indexSpellings(names: string[]) {
  const targets = new Map<string, { name: string; property?: string }>();
  for (const name of names) {
    for (const spelling of [name, ...(PARAM_ALIASES[name] ?? [])].map(normalizeSpelling)) {
      targets.set(spelling, { name });
      for (const property of FLAT_PROPERTIES[name] ?? []) {
        targets.set(spelling + property, { name, property });
      }
    }
  }
  // A stored name takes precedence over an equal alias of another param.
  for (const name of names) targets.set(normalizeSpelling(name), { name });
  return targets;
}

/** Finds the option that `input` denotes. A stored value takes precedence over a label. */
export function findOption(options: ChoiceOption[], input: unknown): ChoiceOption | undefined {
  const exactOption = options.find(({ value }) => value === input);
  if (exactOption || typeof input !== 'string') return exactOption;
  const spelling = normalizeSpelling(input);
  return (
    options.find(({ value }) => normalizeSpelling(String(value)) === spelling) ??
    options.find(({ label }) => normalizeSpelling(label) === spelling)
  );
}

/** True if `value` is `emptyLabel` or its first word, such as "CURRENT" for "Current app". */
export function matchesEmptyLabel(value: unknown, { emptyLabel }: FieldPresentation): boolean {
  if (emptyLabel === undefined) return false;
  return matchesSpelling(value, emptyLabel, emptyLabel.replace(/ .*/, ''));
}
