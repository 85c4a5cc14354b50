import { listModifiers } from '../../../actions/params/modifiers';
import { describeValue } from '../../describeIssue';
import type { ActionConverter, UnsupportedAction } from '../conversion';
import { findEntry, parseSourceNumber } from '../sourceValues';
import { markUnsupported, type ConverterTable } from './converters';
import { convertPinch, convertSwipe, convertTap } from './convertGestures';
import { convertIntent } from './convertIntent';
import { SYSTEM_CONVERTERS } from './systemTable';

/** Right Alt, which is AltGr, and Sym, Function, Caps Lock, Num Lock and Scroll Lock. */
const UNSUPPORTED_META_MASK = 0x20 | 0x4 | 0x8 | 0x700000;

function markUnknown(name: string): UnsupportedAction {
  return { missingFeature: `run ${describeValue(name)}` };
}

const convertKeyEvent: ActionConverter = ({ data, extras }) => {
  const metaState = parseSourceNumber(extras.get('extra_meta_state') ?? '0');
  if (!Number.isInteger(metaState))
    return { missingFeature: 'read the modifiers of a key that it sends' };
  const conversion = {
    type: 'KEY_EVENT',
    params: { keyCode: parseSourceNumber(data), modifiers: listModifiers(metaState) },
  } as const;
  if ((metaState & UNSUPPORTED_META_MASK) !== 0) {
    return {
      ...conversion,
      difference: "Knurl can't send a key with right Alt, Sym, Fn or a lock key.",
    };
  }
  if (extras.has('extra_device_descriptor')) {
    return { ...conversion, difference: "Knurl can't send a key as if from a particular device." };
  }
  return conversion;
};

const convertUiInteraction: ActionConverter = ({ extras }) => {
  const getExtra = (name: string) => extras.get(`extra_accessibility_${name}`);
  const selector = {
    text: getExtra('text'),
    description: getExtra('content_description'),
    viewId: getExtra('view_resource_id'),
    className: getExtra('class_name'),
    packageName: getExtra('package_name'),
  };
  const isIdentified = selector.text || selector.description || selector.viewId;
  const difference = isIdentified
    ? undefined
    : 'Its screen item has no text, description or view ID, so Knurl may pick another.';
  switch (getExtra('node_action')) {
    case 'CLICK':
      return { type: 'CLICK_ELEMENT', params: { selector, click: 'CLICK' }, difference };
    case 'LONG_CLICK':
      return { type: 'CLICK_ELEMENT', params: { selector, click: 'LONG' }, difference };
    case 'SCROLL_FORWARD':
      return { type: 'SCROLL_LIST', params: { selector, direction: 'DOWN' }, difference };
    case 'SCROLL_BACKWARD':
      return { type: 'SCROLL_LIST', params: { selector, direction: 'UP' }, difference };
    default:
      return { missingFeature: 'focus, expand or collapse a screen item' };
  }
};

const ACTION_CONVERTERS: ConverterTable = {
  SYSTEM_ACTION: (source, phone) =>
    findEntry(SYSTEM_CONVERTERS, source.data)?.(source, phone) ?? markUnknown(source.data),
  KEY_EVENT: convertKeyEvent,
  TAP_COORDINATE: convertTap,
  SWIPE_COORDINATE: convertSwipe,
  PINCH_COORDINATE: convertPinch,
  INTENT: convertIntent,
  INTERACT_UI_ELEMENT: convertUiInteraction,
  APP: ({ data }) => ({ type: 'OPEN_APP', params: { packageName: data } }),
  APP_SHORTCUT: ({ data, extras }) => ({
    type: 'APP_SHORTCUT',
    params: {
      intent: {
        uri: data,
        label: extras.get('extra_title'),
        packageName: extras.get('extra_package_name'),
      },
    },
  }),
  TEXT_BLOCK: ({ data }) =>
    data === ''
      ? { type: 'DO_NOTHING', change: 'An action that typed no text became “Block the key”.' }
      : { type: 'TYPE_TEXT', params: { text: data } },
  URL: ({ data }) => ({ type: 'OPEN_URL', params: { uri: data } }),
  PHONE_CALL: ({ data }) => ({ type: 'CALL_NUMBER', params: { number: data } }),
  COMPOSE_SMS: ({ data, extras }) => ({
    type: 'COMPOSE_SMS',
    params: { number: data, body: extras.get('extra_sms_message') },
  }),
  SEND_SMS: ({ data, extras }) => ({
    type: 'COMPOSE_SMS',
    params: { number: data, body: extras.get('extra_sms_message') },
    difference: "Knurl can't send a text message by itself, so it opens a draft.",
  }),
  SOUND: ({ data }) =>
    data.includes(':')
      ? { type: 'PLAY_SOUND', params: { ringtone: data } }
      : { missingFeature: 'play a sound file from a backup' },
  TOAST: ({ data, extras }) => ({
    type: 'TOAST',
    params: { text: data, long: extras.get('extra_toast_duration') === 'LONG' },
  }),
  CREATE_NOTIFICATION: ({ data, extras }) => {
    const timeout = extras.get('extra_notification_timeout');
    return {
      type: 'POST_NOTIFICATION',
      params: {
        title: extras.get('extra_notification_title'),
        text: data,
        timeoutMs: timeout && parseSourceNumber(timeout),
      },
    };
  },
  MODIFY_SETTING: markUnsupported('change a setting by its name'),
  SHELL_COMMAND: markUnsupported('run shell commands'),
};

export const findNearestAction: ActionConverter = (source, phone) =>
  findEntry(ACTION_CONVERTERS, source.type)?.(source, phone) ?? markUnknown(source.type);
