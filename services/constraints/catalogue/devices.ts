import { defineFact, defineWording } from '../defineFact';

export const DEVICE_CONSTRAINTS = [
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
];
