import { getActionDefinition } from '../actions/registry';
import type { NameLookup } from '../actions/types';
import { formatCount, formatDuration } from '../common/format';
import { summarizePublicParams } from '../macros/summarizeParams';
import { getKeyMapTitle, type KeyMap } from '../model/keyMap';
import type { RunEnd, RunStep } from './logCard';

export const END_CAUSE_CLAUSES: Record<RunEnd, string> = {
  DISCONNECTED: 'the input device disconnected',
  SCREEN_OFF: 'the screen turned off',
  PAUSED: 'remapping was paused',
  SERVICE_STOPPED: 'the service stopped',
  KEY_MAP_CHANGED: 'the key map was edited, switched off or deleted',
  RECORDING: 'Knurl started recording keys',
  STOP_REQUESTED: 'all macros were told to stop',
  CONDITION_NOT_MET: 'its “Continue only if” condition was not met',
  TRIGGER_PRESSED: 'its trigger was pressed again',
};

export function getLoggedKeyMapTitle(keyMap: KeyMap | undefined): string {
  return keyMap ? getKeyMapTitle(keyMap) : 'A deleted key map';
}

export function describeRunEnd(end: RunEnd): string {
  return `Stopped because ${END_CAUSE_CLAUSES[end]}.`;
}

export function describeStepAction({ action }: RunStep, names: NameLookup): string {
  if (!action) return 'A deleted action';
  const { label } = getActionDefinition(action.type);
  const summary = summarizePublicParams(action, names);
  return summary ? `${label} · ${summary}` : label;
}

/** Returns "10 times in 900 ms", or an empty string for one uninterrupted execution. */
export function describeStepCounts(step: RunStep): string {
  const parts = [];
  if (step.executionCount > 1) {
    const duration = formatDuration(step.lastOffsetMs - step.firstOffsetMs);
    parts.push(`${formatCount(step.executionCount, 'time')} in ${duration}`);
  }
  if (step.interruptionCount > 0) {
    parts.push(`${formatCount(step.interruptionCount, 'gesture')} cut short by another touch`);
  }
  return parts.join(' · ');
}
