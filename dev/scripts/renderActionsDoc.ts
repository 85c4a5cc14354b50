import { MIN_SUPPORTED_API } from '../../services/actions/defineAction';
import type { ActionField, ChoiceOption } from '../../services/actions/fieldTypes';
import { GENERIC_CHOICE_NAMES, PARAM_ALIASES } from '../../services/actions/params/spellings';
import { ACTION_DEFINITIONS } from '../../services/actions/registry';
import {
  ACTION_CATEGORIES,
  type ActionCategory,
  type ActionDefinition,
} from '../../services/actions/types';
import { ACCESS_LABELS } from '../../services/common/access';
import { formatList } from '../../services/common/format';

export const ACTIONS_DOC_PATH = 'docs/actions.md';

const FIXED_VALUE_FORMATS = {
  text: 'text',
  switch: 'boolean',
  time: '`"HH:MM"`',
  color: '`"#RRGGBB"`',
  app: 'package name',
  appShortcut: '`{ uri, label?, packageName? }`, with `uri` from `Intent.toUri`',
  keyCode: 'Android key code',
  keyboards: 'list of input method ids',
  sound: '`NOTIFICATION`, `RINGTONE`, `ALARM` or a `content://` URI',
  selector: 'selector',
  layout: 'layout id',
  keyMap: 'key map id',
  keyMaps: 'list of key map ids',
  layer: 'layer name',
  constraint: 'a constraint without its `id`',
};

function formatAlternatives(values: (string | number)[]): string {
  return formatList(
    values.map((value) => `\`${value}\``),
    'or',
  );
}

const ALIAS_ROWS = Object.entries(PARAM_ALIASES)
  .map(([name, aliases]) => `| \`${name}\` | ${formatAlternatives(aliases)} |`)
  .join('\n');

const INTRODUCTION = `# Actions

Knurl has ${ACTION_DEFINITIONS.length} actions in ${ACTION_CATEGORIES.length} categories. A backup stores each as its \`type\` and its \`params\`. \`npm run docs:actions\` generates this page from the registry.

\`\`\`json
{ "type": "SWIPE", "params": { "start": { "x": 540, "y": 1600 }, "end": { "x": 540, "y": 800 } } }
\`\`\`

## Reading the tables

- Every action needs the accessibility service. **Needs** lists any further access, and the API levels where they are narrower than 26 and up.
- † marks an action whose result depends on the phone's maker or on the receiving app. No action has run on a phone: the tests check the native call that each produces.
- A param is required unless it is optional or has a default. An absent value, \`null\` and \`""\` mean the same.
- A list of levels, modes, angles, speeds or ids is a cycle: each run moves to the next entry.
- Where \`SET_ALARM\` has \`minutesFromNow\`, \`MEDIA_SEEK_TO\` has \`percent\` or \`FLASHLIGHT_LEVEL\` has \`step\`, it replaces the param listed before it.
- \`SEND_INTENT\` needs an \`action\`, or a \`packageName\` and a \`class\`. Its \`categories\` are comma-separated text or a list.
- A point is \`{ x, y }\` in whole-display pixels. An action with points also takes an optional \`screen\`, the \`{ width, height }\` that they were picked on. With it, points scale to another screen size and fail in the other orientation. Without it, they are pixels of the current screen.
- A selector is \`{ text?, description?, viewId?, className?, packageName?, index? }\` with at least one of the first four. Every given field must match, and \`index\` picks among the matches from 0.
- Android has no API for commanding a screen reader, so the \`SR_\` actions other than \`SR_ACTIVATE\` draw TalkBack's default gestures, and only while touch exploration is on. With \`custom\`, they draw the swipe in \`directions\`, or \`taps\` taps if that is empty.

## Hand-written params

The action tables give the form that Knurl stores and exports. An import also reads these forms:

<!-- prettier-ignore -->
| Form | Example | Stored as |
| --- | --- | --- |
| A name or a choice in any letter case, with or without separators | \`show_UI: false\` | \`showUi: false\` |
| A choice by its label in the app | \`modes: ["Ring"]\` | \`modes: ["NORMAL"]\` |
| An otherwise absent choice under the name ${formatAlternatives(GENERIC_CHOICE_NAMES)} | \`level: "ALARMS"\` | \`filter: "ALARMS"\` |
| A choice as a boolean | \`long: true\` | \`click: "LONG"\` |
| A boolean as a mode | \`mode: "WHILE_HELD"\` | \`whileHeld: true\` |
| One value for a list | \`percents: 30\` | \`percents: [30]\` |
| A point or \`screen\` as two params | \`startX: 5, startY: 9\` | \`start: { x: 5, y: 9 }\` |
| The text in brackets after an optional app or layout, or its first word, unless a layout in the file has that id | \`packageName: "CURRENT"\`, \`layoutId: "ALL"\` | absent |
| Android's meta state of Ctrl, Shift, left Alt and Meta | \`modifiers: 4096\` | \`modifiers: ["CTRL"]\` |
| A list of numeric intent flags | \`flags: [1, 2]\` | \`flags: 3\` |
| A vibration pattern that starts with a delay of 0 | \`pattern: [0, 100]\` | \`pattern: [100]\` |
| A shortcut as its URI | \`intent: "intent:…"\` | \`intent: { uri: "intent:…" }\` |

An invalid value refuses the file, and the cause gives the param's stored name. An unknown param is ignored: the key map stays enabled, and the import report names the param and those that the action takes, for up to 5 params in each of a key map's first 3 such actions. If a param has both its stored name and another, the stored name wins and the other is reported.

<!-- prettier-ignore -->
| Stored name | Also read as |
| --- | --- |
${ALIAS_ROWS}`;

function formatOptions(options: ChoiceOption[]): string {
  return formatAlternatives(options.map(({ value }) => value));
}

function formatRange({ min, max, unit = '' }: { min: number; max: number; unit?: string }): string {
  return `${min} to ${max} ${unit}`.trim() + (min < 0 ? ', not 0' : '');
}

function describeValueFormat(field: Exclude<ActionField, { kind: 'points' }>): string {
  switch (field.kind) {
    case 'number':
      return formatRange(field);
    case 'numberList':
      return `up to ${field.maxCount} numbers, each ${formatRange(field)}`;
    case 'choice':
      return formatOptions(field.options);
    case 'multiChoice':
      return `list of ${formatOptions(field.options)}`;
    case 'pointList':
      return `${field.minCount} to ${field.maxCount} points`;
    case 'intentExtras':
      return `list of \`{ key, type, value }\`, where \`value\` is text, comma-separated for an array, and \`type\` is ${formatOptions(field.typeOptions)}`;
    default:
      return FIXED_VALUE_FORMATS[field.kind];
  }
}

function describeField(field: ActionField, definition: ActionDefinition): string {
  if (field.kind === 'points') {
    const names = new Set(field.handles.flatMap(({ xPath, yPath }) => [xPath[0], yPath[0]]));
    return `${[...names].map((name) => `\`${name}\``).join(', ')}: ${names.has('x') ? 'pixels' : 'point'}`;
  }
  const description = `\`${field.name}\`: ${describeValueFormat(field)}`;
  if (field.emptyLabel) return `${description}; optional (${field.emptyLabel})`;
  const defaultValue = definition.defaultParams[field.name];
  return defaultValue === undefined
    ? description
    : `${description}; default \`${JSON.stringify(defaultValue)}\``;
}

function describeNeeds({ minApi, maxApi, getAccesses }: ActionDefinition): string {
  const needs = getAccesses().map((access) => ACCESS_LABELS[access]);
  if (maxApi !== undefined) needs.push(`API ${minApi} to ${maxApi}`);
  else if (minApi > MIN_SUPPORTED_API) needs.push(`API ${minApi}+`);
  return needs.join(', ');
}

function renderRow(definition: ActionDefinition): string {
  const { type, label, description, isDeviceDependent, fields } = definition;
  const action = `**${label}**${isDeviceDependent ? ' †' : ''}<br>${description}`;
  const params = fields.map((field) => describeField(field, definition)).join('<br>');
  return `| \`${type}\` | ${action} | ${params} | ${describeNeeds(definition)} |`;
}

function renderCategory(category: ActionCategory): string {
  const rows = ACTION_DEFINITIONS.filter((definition) => definition.category === category).map(
    renderRow,
  );
  // Prettier would pad every cell to the width of the longest list of params.
  const header = [
    '<!-- prettier-ignore -->',
    '| Type | Action | Params | Needs |',
    '| --- | --- | --- | --- |',
  ];
  return [`## ${category}`, '', ...header, ...rows].join('\n');
}

export function renderActionsDoc(): string {
  return `${[INTRODUCTION, ...ACTION_CATEGORIES.map(renderCategory)].join('\n\n')}\n`;
}
