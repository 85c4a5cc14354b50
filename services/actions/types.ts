import type { z } from 'zod';

import type { Access } from '../common/access';
import type { ScreenSize } from '../common/screen';
import type { ActionField, ActionParams, NormalizedParams, ParamPath } from './fieldTypes';
import type { NativeCall } from './nativeCall';

export const ACTION_CATEGORIES = [
  'Apps',
  'Navigation',
  'Media',
  'Volume',
  'Display',
  'Connectivity',
  'Keyboard input',
  'Screen tap/gesture',
  'Intent',
  'Text',
  'Accessibility',
  'Other',
] as const;

export type ActionCategory = (typeof ACTION_CATEGORIES)[number];

/** The phone that an action is validated and compiled for. */
export type ActionContext = { apiLevel: number; screen: ScreenSize };

/** Resolves the ids in params to the names that the user knows. */
export type NameLookup = {
  getAppName(packageName: string): string;
  getKeyMapName(keyMapId: string): string;
  getLayoutName(layoutId: string): string;
};

/** `message` is shown to the user beside the field at `path`. */
export type ParamError = { path: ParamPath; message: string };

export type ActionDefinition = {
  type: string;
  category: ActionCategory;
  label: string;
  description: string;
  /** The name of a Lucide icon. */
  icon: string;
  searchWords: string[];
  minApi: number;
  maxApi?: number;
  /** The result depends on the phone's maker or on the receiving app. */
  isDeviceDependent: boolean;
  fields: ActionField[];
  /** The values that replace absent params. */
  defaultParams: ActionParams;
  /** The values that a new form starts with for params that have no default. */
  initialParams: ActionParams;
  paramNames: string[];
  paramsSchema: z.ZodType<ActionParams>;
  /** As `paramsSchema.safeParse`, but parses neither the same object twice nor its own output. */
  parseParams(params: unknown): z.ZodSafeParseResult<ActionParams>;
  /** Returns the values that `paramsSchema` validates, and the names that it drops. */
  normalizeParams(params: ActionParams): NormalizedParams;
  /** Accepts incomplete params. The remaining methods require params that passed it. */
  validate(params: ActionParams, context: ActionContext): ParamError[];
  /** Without `params`, returns the accesses that the action needs whatever its params. */
  getAccesses(params?: ActionParams): Access[];
  /** Describes the chosen params in one line. Empty if the action has none. */
  summarize(params: ActionParams, names: NameLookup): string;
  run(params: ActionParams, context: ActionContext): NativeCall;
};
