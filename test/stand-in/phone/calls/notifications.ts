import { formatCount } from '../../../../services/common/format';
import { createFailure } from '../../engine/phoneLogic';
import { PACKAGES } from '../apps';
import type { CallOf, PhoneContext } from './context';
import { performLaunchApp } from './launchApp';

const MAX_NOTIFICATION_COUNT = 25;

export function performNotify({ state }: PhoneContext, { title, text }: CallOf<'notify'>): string {
  const notification = { packageName: PACKAGES.knurl, title, text };
  state.notifications = [...state.notifications, notification].slice(-MAX_NOTIFICATION_COUNT);
  return `Posted the notification “${title}”`;
}

export function performNotifications(context: PhoneContext, call: CallOf<'notifications'>): string {
  const { state } = context;
  const matches = state.notifications.filter(
    ({ packageName }) => packageName === (call.packageName ?? packageName),
  );
  const newestMatch = matches.at(-1);
  if (!newestMatch && call.operation !== 'DISMISS_ALL') throw createFailure('NO_NOTIFICATION');

  const removed = call.operation === 'DISMISS_ALL' ? matches : [newestMatch];
  state.notifications = state.notifications.filter((item) => !removed.includes(item));
  if (call.operation === 'OPEN_NEWEST') return performLaunchApp(context, newestMatch?.packageName);
  return `Dismissed ${formatCount(removed.length, 'notification')}`;
}
