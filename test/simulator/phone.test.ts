import { PACKAGES } from '../stand-in/phone/apps';
import { startStandIn } from './startStandIn';

const IN_NOTES = { foregroundApp: PACKAGES.notes };

test.each([
  ['OPEN_APP', { packageName: PACKAGES.reader }, {}, { foregroundApp: PACKAGES.reader }],
  ['OPEN_URL', { uri: 'https://example.com' }, {}, { foregroundApp: PACKAGES.browser }],
  ['HOME', {}, {}, { foregroundApp: PACKAGES.home }],
  ['LOCK_SCREEN', {}, {}, { isLocked: true, isScreenOn: false }],
  ['MEDIA_PLAY_PAUSE', {}, {}, { playingApp: PACKAGES.music }],
  ['MEDIA_PREVIOUS', {}, {}, { player: { trackIndex: 2 } }],
  ['VOLUME_UP', { steps: 3 }, {}, { volumes: { MEDIA: 11 } }],
  ['VOLUME_SET', { stream: 'ALARM', percents: [100] }, {}, { volumes: { ALARM: 15, MEDIA: 8 } }],
  ['BRIGHTNESS_SET', { percents: [100] }, {}, { brightnessLevel: 255 }],
  ['TAP_QS_TILE', { label: 'wi-fi' }, {}, { isWifiOn: true }],
  ['TYPE_TEXT', { text: 'Hi' }, IN_NOTES, { textField: { text: 'Hi', selectionEnd: 2 } }],
  [
    'TYPE_DATE',
    { pattern: 'yyyy-MM-dd HH:mm' },
    IN_NOTES,
    { textField: { text: '2027-01-04 12:00' } },
  ],
  [
    'NOTIFICATION_OPEN',
    {},
    {},
    { foregroundApp: PACKAGES.messages, notifications: [{ title: 'Library' }] },
  ],
  ['TAP', { x: 540, y: 1200 }, { foregroundApp: PACKAGES.game }, { gameScore: 1 }],
  ['FLICK', { direction: 'LEFT' }, { foregroundApp: PACKAGES.reader }, { readerPage: 2 }],
])('%s with %j changes the phone', async (type, params, state, expectedState) => {
  const { phone, runAction } = startStandIn(state);
  await runAction(type, params);
  expect(phone.state).toMatchObject(expectedState);
});

test('undo restores the text from before the last edit', async () => {
  const { phone, runAction } = startStandIn(IN_NOTES);
  await runAction('TYPE_TEXT', { text: 'one' });
  await runAction('TYPE_TEXT', { text: ' two' });
  await runAction('UNDO_REDO');
  expect(phone.state.textField.text).toBe('one');
});

test.each([
  [
    'an app that is not installed',
    'OPEN_APP',
    { packageName: 'com.example.radio' },
    {},
    /isn't installed/,
  ],
  [
    'an intent with no receiver',
    'SEND_INTENT',
    { target: 'ACTIVITY', action: 'com.example.NOTHING' },
    {},
    /No app/,
  ],
  ['a missing access', 'DND', {}, { accesses: [] }, /Do Not Disturb access/],
  ['an older Android version', 'LOCK_SCREEN', {}, { apiLevel: 26 }, /Android 9/],
  ['a missing text field', 'TYPE_TEXT', { text: 'Hi' }, {}, /No text field/],
  [
    'a key that the phone cannot imitate',
    'KEY_EVENT',
    { keyCode: 96 },
    { apiLevel: 30 },
    /Knurl's keyboard/,
  ],
])('%s fails with its reason', async (_cause, type, params, state, expectedReason) => {
  expect(await startStandIn(state).runAction(type, params)).toMatch(expectedReason);
});

test('a failed call leaves the state as it was', async () => {
  const { phone, runAction } = startStandIn();
  const stateBefore = phone.state;
  expect(await runAction('ANSWER_CALL')).toBe('No call is ringing.');
  expect(phone.state).toBe(stateBefore);
});

test('a toast names the action that failed', async () => {
  const { phone, runAction } = startStandIn();
  await runAction('OPEN_APP', { packageName: 'com.example.radio' });
  expect(phone.effects.store.getState().toast.text).toMatch(/^Open app failed\./);
});

test('the feed counts equal consecutive lines', async () => {
  const { phone, runAction } = startStandIn();
  await runAction('TAP', { x: 10, y: 20 });
  await runAction('TAP', { x: 10, y: 20 });
  expect(phone.effects.store.getState().feed).toMatchObject([
    { text: 'Touch at (10, 20)', count: 2 },
  ]);
});
