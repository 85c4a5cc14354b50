import { findComputerKey } from '../../dev/simulator/inputs/computerKeys';
import { PACKAGES } from '../stand-in/phone/apps';
import { DEVICES } from '../stand-in/phone/devices';
import { createKey } from '../stand-in/phone/keys';
import { buildAction, buildButton, buildKey, buildKeyMap, buildLayout } from '../support/builders';
import { startStandIn } from './startStandIn';

/** Maps `triggerKey` to the flashlight, presses a key, and returns whether the map fired. */
async function doesFire(state, triggerKey, ...pressArguments) {
  const { phone, pushKeyMaps, pressKey } = startStandIn(state);
  await pushKeyMaps([buildKeyMap({ keys: [triggerKey] })]);
  pressKey(...pressArguments);
  return phone.state.isFlashlightOn;
}

test('a held volume key steps at once, after 400 ms, and then every 50 ms until its release', () => {
  const { phone, clock, pressKey } = startStandIn();
  pressKey('VOLUME_UP', { holdMs: 460 });
  clock.advanceBy(1000);
  expect(phone.state.volumes.MEDIA).toBe(8 + 3);
});

test('a press that is given back lowers the volume once', async () => {
  const { phone, pushKeyMaps, pressKey } = startStandIn();
  await pushKeyMaps([buildKeyMap({ keys: [buildKey('VOLUME_DOWN', { clickType: 'LONG' })] })]);
  pressKey('VOLUME_DOWN');
  expect(phone.state.volumes.MEDIA).toBe(7);
});

test('a letter that is given back is typed before the letter that ended its attempt', async () => {
  const { phone, pushKeyMaps, pressKey } = startStandIn({ foregroundApp: PACKAGES.notes });
  await pushKeyMaps([buildKeyMap({ keys: ['J', 'K'] })]);
  for (const letter of 'JAM') pressKey(letter);
  expect(phone.state.textField.text).toBe('jam');
});

test('a toast reports a press that this phone cannot give back', async () => {
  const { phone, pushKeyMaps, pressKey } = startStandIn({ apiLevel: 30 });
  await pushKeyMaps([buildKeyMap({ keys: [buildKey('BUTTON_A', { clickType: 'LONG' })] })]);
  pressKey('BUTTON_A');
  expect(phone.effects.store.getState().toast.text).toContain("needs Knurl's keyboard");
});

test('the headset button answers a ringing call', () => {
  const { phone, pressKey } = startStandIn({ isRinging: true, accesses: [] });
  pressKey('HEADSETHOOK');
  expect(phone.state).toMatchObject({ isRinging: false, isInCall: true });
});

test('a short press of the side key turns the screen off and locks it', () => {
  const { phone, pressKey } = startStandIn();
  pressKey('POWER');
  expect(phone.state).toMatchObject({ isScreenOn: false, isLocked: true });
});

test('the side key triggers only once Knurl is the assistant', async () => {
  const press = ['POWER', { holdMs: 500 }];
  expect(await doesFire({ sideKey: 'ENABLED' }, 'ASSIST', ...press)).toBe(false);
  expect(await doesFire({ sideKey: 'SELECTED' }, 'ASSIST', ...press)).toBe(true);
});

test('a side key press that no key map uses opens the other assistant', () => {
  const { phone, pressKey } = startStandIn({ sideKey: 'SELECTED' });
  pressKey('POWER', { holdMs: 500 });
  expect(phone.state.foregroundApp).toBe(PACKAGES.assistant);
});

test('a mouse click triggers only with mouse capture on Android 14', async () => {
  const press = [0, { scanCode: 272 }];
  expect(await doesFire({ apiLevel: 34 }, 'scan:272', ...press)).toBe(false);
  expect(await doesFire({ apiLevel: 33, mouseCapture: 'ON' }, 'scan:272', ...press)).toBe(false);
  expect(await doesFire({ apiLevel: 34, mouseCapture: 'ON' }, 'scan:272', ...press)).toBe(true);
});

test("a hat-axis D-pad triggers only through Knurl's keyboard", async () => {
  const press = ['DPAD_UP', { deviceId: DEVICES.gamepad.id }];
  expect(await doesFire({ hasHatDpad: true }, 'DPAD_UP', ...press)).toBe(false);
  expect(await doesFire({ hasHatDpad: true, keyboard: 'SELECTED' }, 'DPAD_UP', ...press)).toBe(
    true,
  );
});

test.each([
  ['VOLUME_UP', true],
  ['MEDIA_NEXT', true],
  ['BUTTON_A', false],
])('with the screen off, whether %s triggers is %s', async (key, expected) => {
  expect(await doesFire({ isScreenOn: false }, key, key)).toBe(expected);
});

test('disconnecting a device releases its held keys', () => {
  const { phone, clock, hardware } = startStandIn({ foregroundApp: PACKAGES.notes });
  hardware.pressKey(createKey('A'));
  phone.setDeviceConnected(DEVICES.keyboard, false);
  clock.advanceBy(1000);
  expect(phone.state.textField.text).toBe('a');
});

test('a touch of a floating button cancels the tap under way and ends its repeat', async () => {
  const { phone, clock, service, pushKeyMaps } = startStandIn({ foregroundApp: PACKAGES.game });
  const tap = buildAction(
    'TAP',
    { x: 9, y: 9 },
    { repeat: true, repeatIntervalMs: 100, stopRepeatOnRelease: false },
  );
  await pushKeyMaps(
    [buildKeyMap({ keys: ['button:mine'], actions: [tap] })],
    [buildLayout('layout', [buildButton('mine')])],
  );
  for (const waitMs of [201, 1000]) {
    phone.cancelGesture();
    service.sendCommand({ command: 'button', edge: 'down', buttonId: 'mine' });
    service.sendCommand({ command: 'button', edge: 'up', buttonId: 'mine' });
    clock.advanceBy(waitMs);
  }
  expect(phone.gestures.map(({ timeMs }) => timeMs)).toEqual([0, 100, 200]);
  expect(phone.state.gameScore).toBe(2);
});

test('a stick is reported only during a recording', async () => {
  const { input, hardware, collectEvents } = startStandIn();
  const reports = collectEvents('unsupportedInput');
  hardware.moveGamepad({ stickX: 1 });
  await input.startRecord(5000);
  hardware.moveGamepad({ stickX: 1 });
  await Promise.resolve();
  expect(reports).toEqual([{ kind: 'JOYSTICK' }]);
});

test.each([
  ['KeyA', 29],
  ['Digit0', 7],
  ['F12', 142],
  ['Numpad1', 145],
  ['ArrowLeft', 21],
  ['ControlRight', 114],
  ['PageDown', 93],
  ['Backspace', 67],
  ['Home', 122],
  ['AudioVolumeUp', 24],
  ['Unidentified', undefined],
])("the computer's key %s has the Android key code %s", (code, keyCode) => {
  expect(findComputerKey(code)?.keyCode).toBe(keyCode);
});
