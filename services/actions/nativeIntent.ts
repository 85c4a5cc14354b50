export type ScalarExtraType =
  'STRING' | 'BOOLEAN' | 'INT' | 'LONG' | 'FLOAT' | 'DOUBLE' | 'SHORT' | 'BYTE' | 'CHAR';

/** INT_LIST is an `ArrayList<Integer>`, which `AlarmClock.EXTRA_DAYS` requires. */
export type IntentExtraType = ScalarExtraType | `${ScalarExtraType}_ARRAY` | 'INT_LIST';

/** `values` holds one entry for a scalar type. Strings keep 64-bit integers exact. */
export type IntentExtra = { key: string; type: IntentExtraType; values: string[] };

/** An extra that the engine computes from the local time plus `offsetMinutes`. */
export type TimeExtra = {
  key: string;
  part: 'HOUR' | 'MINUTE' | 'EPOCH_MS';
  offsetMinutes: number;
};

export type IntentCall = {
  call: 'intent';
  target: 'ACTIVITY' | 'SERVICE' | 'BROADCAST';
  action?: string;
  packageName?: string;
  /** Fully qualified. */
  className?: string;
  data?: string;
  mimeType?: string;
  categories: string[];
  /** The category for `Intent.makeMainSelectorActivity`, which opens a default app. */
  selectorCategory?: string;
  /** The output of `Intent.toUri`. The other fields are applied on top of it. */
  baseUri?: string;
  flags: number;
  extras: IntentExtra[];
  /** Values known only at run time. The engine resolves and removes them before the call. */
  symbols?: {
    /** Sets `data` to the `package:` URI of the foreground app. */
    foregroundAppAsData?: boolean;
    /** The key of a string extra that receives the package name of the foreground app. */
    foregroundAppExtraKey?: string;
    /** Replaces `action` while the lock screen is showing. */
    actionWhenLocked?: string;
    timeExtras?: TimeExtra[];
  };
};
