import { getActionDefinition } from '../actions/registry';
import type { NameLookup } from '../actions/types';
import { capitalizeFirstLetter, formatCount, formatDuration } from '../common/format';
import type { Action } from '../model/action';
import type { Loop } from '../model/keyMap';
import { getPointOrientation } from './pointOrientation';

function describeStopRule({ limit, stopOnRelease }: Loop, unit: 'time' | 'round'): string {
  if (limit === undefined) return stopOnRelease ? 'while held' : 'until pressed again';
  const count = formatCount(limit, unit);
  return stopOnRelease ? `while held, ${count} at most` : count;
}

function describeRepeat(action: Action): string {
  const { repeatLimit: limit, stopRepeatOnRelease: stopOnRelease } = action;
  const separator = limit !== undefined && !stopOnRelease ? ', ' : ' ';
  const stopRule = describeStopRule({ limit, stopOnRelease }, 'time');
  return `every ${formatDuration(action.repeatIntervalMs)}${separator}${stopRule}`;
}

/** Returns a row's second line, such as "(540, 1820) · portrait · every 100 ms while held". */
export function describeAction(action: Action, names: NameLookup): string {
  const definition = getActionDefinition(action.type);
  const summary = definition.summarize(action.params, names);
  const options = [
    getPointOrientation(action)?.toLowerCase(),
    canHoldDown(action) && action.holdDown && 'held down',
    action.repeat && describeRepeat(action),
  ]
    .filter(Boolean)
    .join(' · ');
  if (!summary) return capitalizeFirstLetter(options) || definition.description;
  return options ? `${summary} · ${options}` : summary;
}

export function describeLoop(loop: Loop): string {
  return capitalizeFirstLetter(describeStopRule(loop, 'round'));
}

export function canHoldDown(action: Action): boolean {
  return action.type === 'KEY_EVENT';
}
