import type { Action } from '../model/action';
import type { KeyMap } from '../model/keyMap';
import type { EndCause, LogEntry, MissReason, PressOutcome } from '../model/logEntry';

export type RunEntry = Extract<LogEntry, { run: number }>;
export type PressEntry = Extract<LogEntry, { press: number }>;

/**
 * Resolves the ids in log entries. Cards keep the records that it returns, so a later edit or
 * deletion does not rewrite what happened.
 */
export type KeyMapSource = {
  getStoredKeyMap(keyMapId: string): KeyMap | undefined;
  /** The draft as it was when it was last tested. It may never have been saved. */
  getTestedDraft(keyMapId: string): KeyMap | undefined;
};

/** Every execution of one action within one run. */
export type RunStep = {
  id: string;
  /** Undefined if the action was deleted before the app read the entry. */
  action: Action | undefined;
  firstOffsetMs: number;
  lastOffsetMs: number;
  /** Includes the executions that failed. */
  executionCount: number;
  interruptionCount: number;
  failureReason?: string;
};

export type RunEnd = EndCause | 'CONDITION_NOT_MET' | 'TRIGGER_PRESSED';

/** One firing or test of a key map. */
export type RunCard = {
  kind: 'run';
  id: string;
  keyMap: KeyMap | undefined;
  isTest: boolean;
  steps: RunStep[];
  end?: RunEnd;
};

export type Miss = {
  keyMap: KeyMap | undefined;
  reason: MissReason;
  /** The key map that `reason.rival` names. */
  rival?: KeyMap;
};

/** One press, and every key map that did not fire for it. */
export type PressCard = {
  kind: 'press';
  id: string;
  outcome: PressOutcome;
  /** The closest miss first. */
  misses: Miss[];
  giveBackFailure?: { keyCode: number; scanCode: number; reason: string };
};

export type LogCard = RunCard | PressCard;
