/** What ended an attempt or a macro from outside (rule 19). */
export type EndCause =
  | 'DISCONNECTED'
  | 'SCREEN_OFF'
  | 'PAUSED'
  | 'SERVICE_STOPPED'
  | 'KEY_MAP_CHANGED'
  | 'RECORDING'
  | 'STOP_REQUESTED';

/** Why a key map did not fire. */
export type MissReason =
  | { type: 'RELEASED_EARLY'; heldMs: number; requiredMs: number }
  // A Short step was held, with no next press, for `limitMs`.
  | { type: 'HELD_TOO_LONG'; limitMs: number }
  // `pressCount` presses matched, and the next one did not come within `limitMs`.
  | { type: 'NEXT_PRESS_TIMEOUT'; pressCount: number; limitMs: number }
  | { type: 'PARALLEL_TIMEOUT'; limitMs: number }
  | { type: 'PARALLEL_RELEASED' }
  | { type: 'OTHER_KEY_PRESSED' }
  | { type: 'MODIFIER_HELD' }
  | { type: 'MODIFIER_NOT_HELD' }
  // `isAccessMissing`: a media constraint failed for lack of notification access.
  | { type: 'CONSTRAINTS_FAILED'; constraints: string[]; isAccessMissing: boolean }
  | { type: 'WRONG_DEVICE'; deviceId: string }
  | { type: 'LOST_TO_RIVAL'; rival: string }
  | { type: 'SHADOWED_BY_LAYER'; rival: string }
  | { type: 'DISABLED' }
  | { type: 'PAUSED' }
  | { type: 'CANCELLED'; cause: EndCause };

/** What became of the press that a missed key map would have started with. */
export type PressOutcome = 'GIVEN_BACK' | 'PASSED' | 'USED' | 'DROPPED';

/** `run` is shared by all entries of one firing, and is unique while the service's process lives. */
type RunFields = { keyMap: string; run: number };

/** `offsetMs` counts from the firing. Under RUN_KEYMAP, `keyMap` is the map that holds `action`. */
type ActionFields = RunFields & { action: string; offsetMs: number };

/**
 * One decision of the engine. `t` is the service's monotonic clock in milliseconds. `keyMap`,
 * `action`, `rival` and `constraints` are ids. `downTimes` and `downMs` say when the presses
 * concerned began. No entry holds an unmapped key or typed text.
 */
export type LogEntry = { t: number } & (
  | ({ event: 'fired'; downTimes: number[] } & RunFields)
  // The run was started by `runMacro`, not by a trigger.
  | ({ event: 'tested' } & RunFields)
  // The trigger ended its own running macro (rule 16).
  | ({ event: 'stopped'; downTimes: number[] } & RunFields)
  | ({ event: 'ended'; cause: EndCause | 'CONDITION_NOT_MET' } & RunFields)
  | ({ event: 'ran' } & ActionFields)
  | ({ event: 'failed'; reason: string } & ActionFields)
  // A gesture that had started was cancelled, usually by a real touch.
  | ({ event: 'interrupted' } & ActionFields)
  // `press` is shared by all key maps that missed the same press.
  | { event: 'missed'; keyMap: string; press: number; outcome: PressOutcome; reason: MissReason }
  | {
      event: 'gaveBack';
      press: number;
      keyCode: number;
      scanCode: number;
      downMs: number;
      isHeld: boolean;
    }
  | { event: 'giveBackFailed'; press: number; keyCode: number; scanCode: number; reason: string }
);
