import { z } from 'zod';

import type { ActionConversion, ActionConverter } from '../conversion';
import type { SourceAction } from '../sourceFormat';
import { findEntry, parseSourceNumber, translateValue } from '../sourceValues';

type UncheckedExtra = { key: string; type: string; value: string };
type UriField = [name: string, value: string];

const FRAGMENT_MARKER = '#Intent;';
const TARGETS = { ACTIVITY: 'ACTIVITY', BROADCAST_RECEIVER: 'BROADCAST', SERVICE: 'SERVICE' };
const KNOWN_FIELD_NAMES = ['action', 'category', 'type', 'launchFlags', 'package', 'component'];

const EXTRA_TYPES_BY_PREFIX = {
  'S.': 'STRING',
  'B.': 'BOOLEAN',
  'b.': 'BYTE',
  'c.': 'CHAR',
  'd.': 'DOUBLE',
  'f.': 'FLOAT',
  'i.': 'INT',
  'l.': 'LONG',
  's.': 'SHORT',
};

const extraListSchema = z.array(
  z.object({
    type: z.object({ type: z.string() }),
    name: z.string().default(''),
    value: z.string().default(''),
  }),
);

/** Splits the output of `Intent.toUri(0)`: DATA#Intent;NAME=VALUE;…;end. */
function parseIntentUri(uri: string): { data: string; fields: UriField[] } {
  const markerIndex = uri.lastIndexOf(FRAGMENT_MARKER);
  if (markerIndex < 0) return { data: uri, fields: [] };
  const fields = uri
    .slice(markerIndex + FRAGMENT_MARKER.length)
    .split(';')
    .filter((field) => field !== 'end' && field !== '')
    .map((field): UriField => {
      const [name = '', ...valueParts] = field.split('=');
      return [decodeURIComponent(name), decodeURIComponent(valueParts.join('='))];
    });
  return { data: uri.slice(0, markerIndex), fields };
}

function parseUriExtra([name, value]: UriField): UncheckedExtra | undefined {
  const type = findEntry(EXTRA_TYPES_BY_PREFIX, name.slice(0, 2));
  return type === undefined ? undefined : { key: name.slice(2), type, value };
}

/** Converts a class name such as "….BoolArrayExtraType" to BOOLEAN_ARRAY. */
function convertExtraType(className: string): string {
  const stem = className.slice(className.lastIndexOf('.') + 1).replace('ExtraType', '');
  return stem.replace('Bool', 'Boolean').replace('Array', '_Array').toUpperCase();
}

/** Skips unfinished rows: those without a name, and those that need a value and have none. */
function parseExtraList(json = '[]'): UncheckedExtra[] {
  return extraListSchema
    .parse(JSON.parse(json))
    .map(({ type, name, value }) => ({ key: name, type: convertExtraType(type.type), value }))
    .filter(({ key, type, value }) => key !== '' && (value !== '' || type === 'STRING'));
}

/** Throws if the URI's percent-encoding or the JSON of the extras is malformed. */
function parseIntent({ data: uri, extras }: SourceAction): ActionConversion {
  const { data, fields } = parseIntentUri(uri);
  const valuesByName = new Map(fields);
  // The URI repeats the scalar extras of the list, but can't hold its arrays.
  const allExtras = [
    ...fields.flatMap((field) => parseUriExtra(field) ?? []),
    ...parseExtraList(extras.get('extra_intent_extras')),
  ];
  const hasUnknownField = fields.some(
    (field) => !KNOWN_FIELD_NAMES.includes(field[0]) && !parseUriExtra(field),
  );
  const [componentPackage, className] = valuesByName.get('component')?.split('/') ?? [];
  return {
    type: 'SEND_INTENT',
    params: {
      target: translateValue(TARGETS, extras.get('extra_intent_target')),
      // `Intent.parseUri` assumes VIEW when the URI names no action.
      action: valuesByName.get('action') ?? 'android.intent.action.VIEW',
      packageName: componentPackage ?? valuesByName.get('package'),
      class: className,
      data,
      mime: valuesByName.get('type'),
      categories: fields.filter(([name]) => name === 'category').map(([, value]) => value),
      flags: parseSourceNumber(valuesByName.get('launchFlags') ?? '0'),
      extras: [...new Map(allExtras.map((extra) => [extra.key, extra])).values()],
    },
    difference: hasUnknownField ? "Its intent has a part that Knurl can't send." : undefined,
  };
}

export const convertIntent: ActionConverter = (source) => {
  try {
    return parseIntent(source);
  } catch {
    return { missingFeature: 'read its intent' };
  }
};
