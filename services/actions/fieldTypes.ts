export type ActionParams = Record<string, unknown>;

/** `params` has the stored names and shapes. `unknownNames` are the non-empty params left over. */
export type NormalizedParams = { params: ActionParams; unknownNames: string[] };

export type ChoiceOption = { value: string | number; label: string };

export type NumberRules = { min: number; max: number; step: number; unit?: string };

/** A path into an action's params, such as `['start', 'x']`. */
export type ParamPath = readonly (string | number)[];

/** A named point of a gesture, and the params that store its coordinates in pixels. */
export type PointHandle = { label: string; xPath: ParamPath; yPath: ParamPath };

/** The control that edits a param. The comment on each kind gives the stored value. */
export type FieldControl =
  | ({ kind: 'number' } & NumberRules)
  | ({ kind: 'numberList'; itemNames: string[]; maxCount: number } & NumberRules) // number[]
  | {
      kind: 'text';
      format: 'LINE' | 'MULTILINE' | 'CODE' | 'URL' | 'PHONE' | 'EMAIL';
      suggestions?: ChoiceOption[];
    }
  | { kind: 'switch' } // boolean
  | { kind: 'choice'; options: ChoiceOption[] }
  | { kind: 'multiChoice'; options: ChoiceOption[] } // the values of the chosen options
  | { kind: 'time' } // "HH:MM"
  | { kind: 'color' } // "#RRGGBB"
  | { kind: 'app' } // package name
  | { kind: 'appShortcut' } // { uri, label?, packageName? }
  | { kind: 'keyCode' } // number
  | { kind: 'keyboards' } // input method ids
  | { kind: 'sound' } // a content URI, or NOTIFICATION, RINGTONE or ALARM
  | { kind: 'intentExtras'; typeOptions: ChoiceOption[] } // { key, type, value: string }[]
  | { kind: 'selector' } // NodeSelector
  | { kind: 'layout' } // layout id
  | { kind: 'keyMap' } // key map id
  | { kind: 'keyMaps' } // key map ids
  | { kind: 'layer' } // layer name
  | { kind: 'constraint' } // ConstraintRule
  // Both also store the size of the screen that the points were picked on, in `params.screen`.
  | { kind: 'points'; handles: PointHandle[] } // at the handles' paths; `name` is only a key
  | { kind: 'pointList'; minCount: number; maxCount: number }; // { x, y }[]

export type FieldPresentation = {
  label: string;
  hint?: string;
  /** Present if the param is optional. Says what leaving it out means, such as "Any app". */
  emptyLabel?: string;
  /** The value with which the action lasts until the trigger is released. */
  heldValue?: string | boolean;
  isVisible?(params: ActionParams): boolean;
};

/** One row of an action's form. It edits `params[name]`. */
export type ActionField = FieldControl & FieldPresentation & { name: string };
