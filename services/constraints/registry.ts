import { defineFact, defineWording } from './defineFact';
import { describeTimeRange } from './timeRange';
import type { RingerMode } from './types';

const RINGER_MODE_NAMES: Record<RingerMode, string> = {
  NORMAL: 'ring',
  VIBRATE: 'vibrate',
  SILENT: 'silent',
};

export const CONSTRAINT_DEFINITIONS = [
  ...defineFact({
    fact: 'FOREGROUND_APP',
    group: 'Apps and media',
    requiredFields: ['packageName'],
    valueField: 'packageName',
    whenTrue: {
      type: 'APP_FOREGROUND',
      label: 'App in foreground',
      getPhrase: ({ appName }) => `in ${appName}`,
      getStatement: ({ appName }) => `${appName} was in the foreground`,
    },
    whenFalse: {
      type: 'APP_NOT_FOREGROUND',
      label: 'App not in foreground',
      getPhrase: ({ appName }) => `outside ${appName}`,
      getStatement: ({ appName }) => `${appName} was not in the foreground`,
    },
  }),
  ...defineFact({
    fact: 'MEDIA_PLAYING',
    group: 'Apps and media',
    optionalFields: ['packageName'],
    valueField: 'packageName',
    access: 'LISTENER',
    whenTrue: {
      type: 'MEDIA_PLAYING',
      label: 'Media playing',
      getPhrase: ({ appName = 'media' }) => `${appName} playing`,
      getStatement: ({ appName = 'Media' }) => `${appName} was playing`,
    },
    whenFalse: {
      type: 'MEDIA_NOT_PLAYING',
      label: 'Media not playing',
      getPhrase: ({ appName = 'media' }) => `${appName} not playing`,
      getStatement: ({ appName = 'Media' }) => `${appName} was not playing`,
    },
  }),
  ...defineFact({
    fact: 'SCREEN_ON',
    group: 'Screen',
    whenTrue: defineWording('SCREEN_ON', 'Screen on', 'screen on', 'The screen was on'),
    whenFalse: defineWording('SCREEN_OFF', 'Screen off', 'screen off', 'The screen was off'),
  }),
  ...defineFact({
    fact: 'LOCKED',
    group: 'Screen',
    whenTrue: defineWording('LOCKED', 'Device locked', 'locked', 'The device was locked'),
    whenFalse: defineWording('UNLOCKED', 'Device unlocked', 'unlocked', 'The device was unlocked'),
  }),
  ...defineFact({
    fact: 'ORIENTATION',
    group: 'Screen',
    requiredFields: ['orientation'],
    valueField: 'orientation',
    whenTrue: {
      type: 'ORIENTATION',
      label: 'Orientation',
      getPhrase: ({ orientation = 'PORTRAIT' }) => orientation.toLowerCase(),
      getStatement: ({ orientation }) => `The screen was in ${orientation?.toLowerCase()}`,
    },
    whenFalse: {
      getStatement: ({ orientation }) => `The screen was not in ${orientation?.toLowerCase()}`,
    },
  }),
  ...defineFact({
    fact: 'KEYBOARD_SHOWING',
    group: 'Screen',
    whenTrue: defineWording(
      'KEYBOARD_SHOWING',
      'Keyboard showing',
      'keyboard showing',
      'The keyboard was showing',
    ),
    whenFalse: defineWording(
      'KEYBOARD_NOT_SHOWING',
      'Keyboard hidden',
      'keyboard hidden',
      'The keyboard was hidden',
    ),
  }),
  ...defineFact({
    fact: 'IN_CALL',
    group: 'Calls and sound',
    whenTrue: defineWording('IN_CALL', 'In a call', 'in a call', 'You were in a call'),
    whenFalse: defineWording(
      'NOT_IN_CALL',
      'Not in a call',
      'not in a call',
      'You were not in a call',
    ),
  }),
  ...defineFact({
    fact: 'PHONE_RINGING',
    group: 'Calls and sound',
    whenTrue: defineWording(
      'PHONE_RINGING',
      'Phone ringing',
      'phone ringing',
      'The phone was ringing',
    ),
    whenFalse: defineWording(
      'PHONE_NOT_RINGING',
      'Phone not ringing',
      'phone not ringing',
      'The phone was not ringing',
    ),
  }),
  ...defineFact({
    fact: 'RINGER_MODE',
    group: 'Calls and sound',
    requiredFields: ['ringerMode'],
    valueField: 'ringerMode',
    whenTrue: {
      type: 'RINGER_MODE',
      label: 'Ringer mode is',
      getPhrase: ({ ringerMode = 'NORMAL' }) => `set to ${RINGER_MODE_NAMES[ringerMode]}`,
      getStatement: ({ ringerMode = 'NORMAL' }) =>
        `The phone was set to ${RINGER_MODE_NAMES[ringerMode]}`,
    },
    whenFalse: {
      type: 'NOT_RINGER_MODE',
      label: 'Ringer mode is not',
      getPhrase: ({ ringerMode = 'NORMAL' }) => `not set to ${RINGER_MODE_NAMES[ringerMode]}`,
      getStatement: ({ ringerMode = 'NORMAL' }) =>
        `The phone was not set to ${RINGER_MODE_NAMES[ringerMode]}`,
    },
  }),
  ...defineFact({
    fact: 'DND_ON',
    group: 'Calls and sound',
    whenTrue: defineWording(
      'DND_ON',
      'Do Not Disturb on',
      'Do Not Disturb on',
      'Do Not Disturb was on',
    ),
    whenFalse: defineWording(
      'DND_OFF',
      'Do Not Disturb off',
      'Do Not Disturb off',
      'Do Not Disturb was off',
    ),
  }),
  ...defineFact({
    fact: 'HEADPHONES_CONNECTED',
    group: 'Devices and power',
    whenTrue: defineWording(
      'HEADPHONES_CONNECTED',
      'Headphones connected',
      'with headphones',
      'Headphones were connected',
    ),
    whenFalse: defineWording(
      'HEADPHONES_NOT_CONNECTED',
      'Headphones not connected',
      'without headphones',
      'No headphones were connected',
    ),
  }),
  ...defineFact({
    fact: 'DEVICE_CONNECTED',
    group: 'Devices and power',
    requiredFields: ['deviceId'],
    optionalFields: ['deviceName'],
    valueField: 'deviceId',
    whenTrue: {
      type: 'DEVICE_CONNECTED',
      label: 'Input device connected',
      getPhrase: ({ deviceName = 'the input device' }) => `with ${deviceName}`,
      getStatement: ({ deviceName = 'The input device' }) => `${deviceName} was connected`,
    },
    whenFalse: {
      type: 'DEVICE_NOT_CONNECTED',
      label: 'Input device not connected',
      getPhrase: ({ deviceName = 'the input device' }) => `without ${deviceName}`,
      getStatement: ({ deviceName = 'The input device' }) => `${deviceName} was not connected`,
    },
  }),
  ...defineFact({
    fact: 'WIFI_ON',
    group: 'Devices and power',
    whenTrue: defineWording('WIFI_ON', 'Wi-Fi on', 'Wi-Fi on', 'Wi-Fi was on'),
    whenFalse: defineWording('WIFI_OFF', 'Wi-Fi off', 'Wi-Fi off', 'Wi-Fi was off'),
  }),
  ...defineFact({
    fact: 'FLASHLIGHT_ON',
    group: 'Devices and power',
    whenTrue: defineWording(
      'FLASHLIGHT_ON',
      'Flashlight on',
      'flashlight on',
      'The flashlight was on',
    ),
    whenFalse: defineWording(
      'FLASHLIGHT_OFF',
      'Flashlight off',
      'flashlight off',
      'The flashlight was off',
    ),
  }),
  ...defineFact({
    fact: 'CHARGING',
    group: 'Devices and power',
    whenTrue: defineWording('CHARGING', 'Charging', 'charging', 'The phone was charging'),
    whenFalse: defineWording(
      'NOT_CHARGING',
      'Not charging',
      'not charging',
      'The phone was not charging',
    ),
  }),
  ...defineFact({
    fact: 'BATTERY_SAVER_ON',
    group: 'Devices and power',
    whenTrue: defineWording(
      'BATTERY_SAVER_ON',
      'Battery saver on',
      'battery saver on',
      'Battery saver was on',
    ),
    whenFalse: defineWording(
      'BATTERY_SAVER_OFF',
      'Battery saver off',
      'battery saver off',
      'Battery saver was off',
    ),
  }),
  ...defineFact({
    fact: 'TIME_IN_RANGE',
    group: 'Time and layers',
    requiredFields: ['startTime', 'endTime'],
    optionalFields: ['weekdays'],
    whenTrue: {
      type: 'TIME_IN_RANGE',
      label: 'Within a time range',
      getPhrase: (fields) => describeTimeRange(fields),
      getStatement: (fields) => `The time was within ${describeTimeRange(fields)}`,
    },
    whenFalse: {
      type: 'TIME_NOT_IN_RANGE',
      label: 'Outside a time range',
      getPhrase: (fields) => `outside ${describeTimeRange(fields)}`,
      getStatement: (fields) => `The time was outside ${describeTimeRange(fields)}`,
    },
  }),
  ...defineFact({
    fact: 'LAYER_ACTIVE',
    group: 'Time and layers',
    requiredFields: ['layer'],
    valueField: 'layer',
    whenTrue: {
      type: 'LAYER_ACTIVE',
      label: 'Layer active',
      getPhrase: ({ layer }) => `on layer ${layer}`,
      getStatement: ({ layer }) => `Layer ${layer} was active`,
    },
    whenFalse: { getStatement: ({ layer }) => `Layer ${layer} was not active` },
  }),
];

export type ConstraintDefinition = (typeof CONSTRAINT_DEFINITIONS)[number];
export type ConstraintType = ConstraintDefinition['type'];

export const CONSTRAINT_TYPES = CONSTRAINT_DEFINITIONS.map(({ type }) => type);

const definitionsByType = new Map(
  CONSTRAINT_DEFINITIONS.map((definition) => [definition.type, definition]),
);

export function getConstraintDefinition(type: ConstraintType): ConstraintDefinition {
  const definition = definitionsByType.get(type);
  if (!definition) throw new Error(`Unknown constraint type: ${type}`);
  return definition;
}
