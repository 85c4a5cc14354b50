import type { Range } from '../common/schema';
import { RANGES } from '../model/limits';

type FieldDescription = { label?: string; range?: Range };

/** What the screens call the model's fields, by their name in a backup file. */
export const FIELD_DESCRIPTIONS = new Map<PropertyKey, FieldDescription>([
  ['pressCount', { label: 'press count', range: RANGES.pressCount }],
  ['longPressMs', { label: 'long-press delay', range: RANGES.longPressMs }],
  ['doublePressMs', { label: 'double-press window', range: RANGES.doublePressMs }],
  ['sequenceTimeoutMs', { label: 'sequence timeout', range: RANGES.sequenceTimeoutMs }],
  ['parallelWindowMs', { label: 'parallel window', range: RANGES.parallelWindowMs }],
  ['keyCode', { label: 'key code', range: RANGES.inputCode }],
  ['scanCode', { label: 'scan code', range: RANGES.inputCode }],
  ['clickType', { label: 'click type' }],
  ['deviceId', { label: 'device' }],
  ['delayAfterMs', { label: 'delay', range: RANGES.delayAfterMs }],
  ['repeatIntervalMs', { label: 'repeat interval', range: RANGES.repeatIntervalMs }],
  ['repeatLimit', { label: 'repeat limit', range: RANGES.repeatLimit }],
  ['limit', { label: 'loop limit', range: RANGES.loopLimit }],
  ['constraintMode', { label: 'constraint mode' }],
  ['packageName', { label: 'app' }],
  ['uid', { label: 'position in the list' }],
  ['xPct', { label: 'horizontal position', range: RANGES.buttonPosition }],
  ['yPct', { label: 'vertical position', range: RANGES.buttonPosition }],
  ['sizeDp', { label: 'size', range: RANGES.buttonSizeDp }],
  ['opacity', { range: RANGES.buttonOpacity }],
  ['defaultLongPressMs', { label: 'default long-press delay', range: RANGES.longPressMs }],
  ['defaultDoublePressMs', { label: 'default double-press window', range: RANGES.doublePressMs }],
  ['defaultDelayMs', { label: 'default delay', range: RANGES.delayAfterMs }],
]);

/** What one element of each of the model's arrays is called. */
export const ELEMENT_NAMES = new Map<PropertyKey | undefined, string>([
  ['keyMaps', 'key map'],
  ['keys', 'key'],
  ['actions', 'action'],
  ['constraints', 'constraint'],
  ['layouts', 'layout'],
  ['buttons', 'button'],
]);
