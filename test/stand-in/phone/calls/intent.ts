import type { IntentCall } from '../../../../services/actions/nativeIntent';
import { createFailure } from '../../engine/phoneLogic';
import { PACKAGES } from '../apps';
import { getAppLabel, isAppInstalled } from '../selectors';
import { formatConstant, type PhoneContext } from './context';
import { openApp } from './launchApp';

/** The first pattern that matches the intent's action, data or a category names its receiver. */
const INTENT_FILTERS: [pattern: RegExp, packageName: string][] = [
  [/^android\.(settings|bluetooth)\.|_SETTINGS$|POWER_USAGE_SUMMARY$/, PACKAGES.settings],
  [/^android\.media\.action\..*(CAMERA|CAPTURE)|\.APP_GALLERY$/, PACKAGES.camera],
  [/^android\.intent\.action\.\w+_(ALARM|TIMER)S?$/, PACKAGES.clock],
  [/^android\.intent\.action\.(ASSIST|VOICE_COMMAND)$/, PACKAGES.assistant],
  [/\.MEDIA_PLAY_FROM_SEARCH$|\.APP_MUSIC$/, PACKAGES.music],
  [/^content:\/\/com\.android\.calendar|\.APP_CALENDAR$/, PACKAGES.calendar],
  [/^tel:|^android\.intent\.action\.DIAL$|\.APP_CONTACTS$/, PACKAGES.phone],
  [/^sms(to)?:|^android\.intent\.action\.SEND$|\.APP_MESSAGING$/, PACKAGES.messages],
  [/^mailto:|\.APP_EMAIL$/, PACKAGES.mail],
  [/^geo:|\.APP_MAPS$/, PACKAGES.maps],
  [/^https?:|^android\.intent\.action\.WEB_SEARCH$|\.APP_BROWSER$/, PACKAGES.browser],
];

function findReceiver(intent: IntentCall): string | undefined {
  const explicitPackage =
    intent.packageName ?? intent.baseUri?.match(/;(?:package|component)=([\w.]+)/)?.[1];
  if (explicitPackage || intent.target === 'SERVICE') return explicitPackage;

  const values = [intent.action, intent.data, intent.selectorCategory, ...intent.categories];
  return INTENT_FILTERS.find(([pattern]) => values.some((value) => pattern.test(value ?? '')))?.[1];
}

function describeRequest({ action, data, extras }: IntentCall): string {
  const actionName = action && formatConstant(action.slice(action.lastIndexOf('.') + 1));
  const details = [actionName, data, ...extras.flatMap(({ values }) => values)].filter(Boolean);
  return details.length > 0 ? `: ${details.join(', ')}` : '';
}

export function performIntent({ state }: PhoneContext, intent: IntentCall): string {
  // Android does not tell the sender whether anything received a broadcast.
  if (intent.target === 'BROADCAST') return `Sent a broadcast${describeRequest(intent)}`;

  const receiver = findReceiver(intent);
  if (!receiver || !isAppInstalled(state, receiver)) throw createFailure('NO_INTENT_RECEIVER');
  const request = `${getAppLabel(state, receiver)}${describeRequest(intent)}`;
  if (intent.target === 'SERVICE') return `Started a service of ${request}`;
  openApp(state, receiver);
  return `Opened ${request}`;
}
