import type { IntentCall, IntentExtra, IntentExtraType } from '../nativeIntent';

type IntentOptions = Partial<Omit<IntentCall, 'call' | 'action' | 'extras'>> & {
  extras?: (IntentExtra | undefined)[];
};

/** Builds an intent call, which starts an activity unless `options` names another target. */
export function createIntent(
  action: string | undefined,
  { extras = [], ...options }: IntentOptions = {},
): IntentCall {
  const presentExtras = extras.filter((extra) => extra !== undefined);
  return {
    call: 'intent',
    target: 'ACTIVITY',
    action,
    categories: [],
    flags: 0,
    extras: presentExtras,
    ...options,
  };
}

/** Returns `undefined` for an absent `value`, which `createIntent` omits. */
export function createExtra(
  key: string,
  type: IntentExtraType,
  value: string | number | boolean | undefined,
): IntentExtra | undefined {
  return value === undefined ? undefined : { key, type, values: [String(value)] };
}
