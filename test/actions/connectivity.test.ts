import { buildIntent, compileCall, getErrorPaths, testCalls } from './actionCalls';

testCalls([
  ['WIFI_SWITCH', { mode: 'ON' }, { call: 'radio', radio: 'WIFI', mode: 'ON' }],
  ['BLUETOOTH_SWITCH', {}, { call: 'radio', radio: 'BLUETOOTH', mode: 'TOGGLE' }],
  ['BLUETOOTH_ASK_ON', {}, buildIntent('android.bluetooth.adapter.action.REQUEST_ENABLE')],
  [
    'TAP_QS_TILE',
    { label: 'Hotspot ' },
    { call: 'nodeAction', operation: 'CLICK_TILE', label: 'Hotspot', closeAfter: true },
  ],
  [
    'CALL_NUMBER',
    { number: '5550123', speaker: true },
    { call: 'call', operation: 'PLACE', number: '5550123', useSpeaker: true },
  ],
  ['ANSWER_CALL', {}, { call: 'call', operation: 'ANSWER' }],
  ['END_CALL', {}, { call: 'call', operation: 'END' }],
  ['HEADSET_HOOK', {}, { call: 'globalAction', action: 'HEADSET_HOOK' }],
]);

test.each([
  ['INTERNET', 'panel.action.INTERNET_CONNECTIVITY', 'WIRELESS_SETTINGS'],
  ['WIFI', 'panel.action.WIFI', 'WIFI_SETTINGS'],
  ['NFC', 'panel.action.NFC', 'NFC_SETTINGS'],
])(
  'the %s panel opens from API 29, and its settings page before',
  (panel, panelAction, pageAction) => {
    expect(compileCall('CONNECTIVITY_PANEL', { panel }, { apiLevel: 29 }).action).toBe(
      `android.settings.${panelAction}`,
    );
    expect(compileCall('CONNECTIVITY_PANEL', { panel }, { apiLevel: 28 }).action).toBe(
      `android.settings.${pageAction}`,
    );
  },
);

test.each([
  ['+1 (202) 555-0123', '+12025550123'],
  ['+44 (0)20 7946 0018', '+442079460018'],
  ['(0)20 7946 0018', '02079460018'],
  ['030/123.456', '030123456'],
  ['\u202a+1\u00a0202\u2011555\u202c', '+1202555'],
  ['Tel:5550123', '5550123'],
  ['５５５', '555'],
  ['٠١٢۹', '0129'],
  ['5550123,,42#', '5550123,,42#'],
])('the number %j is dialled as %s', (number, dialledNumber) => {
  expect(compileCall('CALL_NUMBER', { number }).number).toBe(dialledNumber);
});

test.each(['', '+', 'Mum', '555 0123 ext 4'])('%j is not a phone number', (number) => {
  expect(getErrorPaths('CALL_NUMBER', { number })).toEqual(['number']);
});
