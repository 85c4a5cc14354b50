import type { Access } from '../../common/access';

const ACCESS_BY_INTENT_ACTION = new Map<string | undefined, Access>([
  ['android.bluetooth.adapter.action.REQUEST_ENABLE', 'BT'],
  ['android.intent.action.CALL', 'CALL'],
]);

/** Returns the accesses without which Android rejects an intent that has `action`. */
export function getIntentAccesses(action: string | undefined): Access[] {
  const access = ACCESS_BY_INTENT_ACTION.get(action);
  return access ? [access] : [];
}

/** `uri` is the output of `Intent.toUri`. */
export function findIntentAction(uri: string): string | undefined {
  return /;action=([^;]+)/.exec(uri)?.[1];
}
