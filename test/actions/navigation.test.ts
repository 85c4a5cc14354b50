import { compileCall, testCalls, testLimits } from './actionCalls';

test.each([
  ['BACK', 'BACK'],
  ['HOME', 'HOME'],
  ['RECENTS', 'RECENTS'],
  ['ALL_APPS', 'ALL_APPS'],
  ['NOTIFICATION_SHADE', 'NOTIFICATIONS'],
  ['QUICK_SETTINGS', 'QUICK_SETTINGS'],
  ['CLOSE_SHADE', 'DISMISS_SHADE'],
  ['POWER_MENU', 'POWER_DIALOG'],
  ['SPLIT_SCREEN', 'SPLIT_SCREEN'],
  ['MENU_KEY', 'MENU'],
  ['DPAD_SELECT', 'DPAD_CENTER'],
])('%s performs the global action %s', (type, action) => {
  expect(compileCall(type)).toEqual({ call: 'globalAction', action });
});

testCalls([
  ['DPAD_MOVE', { direction: 'LEFT' }, { call: 'globalAction', action: 'DPAD_LEFT' }],
  ['OVERFLOW_MENU', {}, { call: 'nodeAction', operation: 'OPEN_OVERFLOW_MENU' }],
  ['SCROLL_LIST', {}, { call: 'nodeAction', operation: 'SCROLL', direction: 'DOWN' }],
  [
    'SCROLL_LIST',
    { direction: 'UP', selector: { viewId: ' feed ', text: '', index: null } },
    { call: 'nodeAction', operation: 'SCROLL', direction: 'UP', selector: { viewId: 'feed' } },
  ],
]);

testLimits([
  ['DPAD_MOVE', 'direction', 'UP', 'NORTH'],
  ['SCROLL_LIST', 'selector', { className: 'android.widget.ListView' }, { index: 0 }],
]);
