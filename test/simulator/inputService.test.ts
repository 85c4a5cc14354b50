import { compileAction, compileLayout } from '../../services/input/compile';
import { PACKAGES } from '../stand-in/phone/apps';
import { getOverlayContent } from '../stand-in/service/getOverlayContent';
import {
  buildAction,
  buildButton,
  buildKeyMap,
  buildLayout,
  TEST_CONTEXT,
} from '../support/builders';
import { startStandIn } from './startStandIn';

const compiledAction = compileAction(buildAction('FLASHLIGHT'), TEST_CONTEXT);
const layout = buildLayout('layout', [buildButton('play')]);

describe.each(['STOPPED', 'CRASHED'])('while the service is %s', (service) => {
  test.each([
    ['startRecord', [5000]],
    ['showOverlay', [compileLayout(layout)]],
    ['runAction', [compiledAction, 'id']],
    ['runMacro', [{ actions: [compiledAction] }, 'id']],
    ['captureScreenshot', [0]],
    ['setMouseCapture', [true]],
    ['confirmMouseCapture', []],
  ])('%s rejects with SERVICE_OFF', async (method, args) => {
    const { input } = startStandIn({ service });
    await expect(input[method](...args)).rejects.toMatchObject({ code: 'SERVICE_OFF' });
  });

  test('a mapped key does what it normally does', async () => {
    const { phone, pushKeyMaps, pressKey } = startStandIn({ service });
    await pushKeyMaps([buildKeyMap()]);
    pressKey('VOLUME_DOWN');
    expect(phone.state).toMatchObject({ isFlashlightOn: false, volumes: { MEDIA: 7 } });
  });

  test('pushed key maps are kept for the next start', async () => {
    const { phone, pushKeyMaps, pressKey } = startStandIn({ service });
    await pushKeyMaps([buildKeyMap()]);
    phone.setState({ service: 'RUNNING' });
    pressKey('VOLUME_DOWN');
    expect(phone.state.isFlashlightOn).toBe(true);
  });
});

function restartService(phone) {
  phone.setState({ service: 'STOPPED' });
  phone.setState({ service: 'RUNNING' });
}

test('a pause survives a restart', async () => {
  const { input, phone, pushKeyMaps, pressKey } = startStandIn();
  await pushKeyMaps([buildKeyMap()]);
  await input.setPaused(true);
  restartService(phone);
  pressKey('VOLUME_DOWN');
  expect((await input.getState()).isPaused).toBe(true);
  expect(phone.state.isFlashlightOn).toBe(false);
});

test('a hidden layout stays hidden after a restart', async () => {
  const { input, phone, pushKeyMaps, runAction } = startStandIn();
  await pushKeyMaps([], [layout]);
  await runAction('LAYOUT_VISIBLE', { layoutId: 'layout', mode: 'OFF' });
  restartService(phone);
  expect((await input.getState()).hiddenLayoutIds).toEqual(['layout']);
});

describe('after a macro disables a key map', () => {
  const keyMaps = [buildKeyMap({ id: 'torch' })];

  async function disableByMacro() {
    const standIn = startStandIn();
    await standIn.pushKeyMaps(keyMaps);
    await standIn.runAction('KEYMAP_ENABLE', { keyMapId: 'torch', mode: 'OFF' });
    return standIn;
  }

  test('the journal overrides a config that still has it enabled', async () => {
    const { phone, pushKeyMaps, pressKey } = await disableByMacro();
    await pushKeyMaps(keyMaps);
    pressKey('VOLUME_DOWN');
    expect(phone.state.isFlashlightOn).toBe(false);
  });

  test('an acknowledged entry overrides nothing', async () => {
    const { input, phone, pushKeyMaps, pressKey } = await disableByMacro();
    const [entry] = await input.readJournal();
    await input.acknowledgeJournal(entry.sequence);
    await pushKeyMaps(keyMaps);
    pressKey('VOLUME_DOWN');
    expect(phone.state.isFlashlightOn).toBe(true);
  });
});

test('state is emitted only for a change that the app can see', async () => {
  const { phone, collectEvents } = startStandIn();
  const states = collectEvents('state');
  phone.setState({ isCharging: true });
  phone.setState({ rotationDegrees: 90 });
  await Promise.resolve();
  expect(states).toMatchObject([{ screen: { width: 2400, height: 1080 } }]);
});

test('a removed listener receives no event that was still on its way', async () => {
  const { input, phone } = startStandIn();
  const listener = jest.fn();
  const subscription = input.addListener('state', listener);
  phone.setState({ service: 'STOPPED' });
  subscription.remove();
  await Promise.resolve();
  expect(listener).not.toHaveBeenCalled();
});

test.each([
  [30, ['NOTIFY', 'BT']],
  [31, ['NOTIFY']],
  [33, []],
])('API %d grants %j without asking', async (apiLevel, accesses) => {
  const { input } = startStandIn({ apiLevel, accesses: [] });
  expect((await input.getState()).grantedAccesses).toEqual(accesses);
});

test('keys are reported with their device, and only during a recording', async () => {
  const { input, clock, pressKey, collectEvents } = startStandIn();
  const keys = collectEvents('key');
  pressKey('BUTTON_B');
  await input.startRecord(5000);
  pressKey('BUTTON_A');
  clock.advanceBy(5000);
  pressKey('BUTTON_B');
  await Promise.resolve();
  expect(keys).toMatchObject([
    { keyCode: 96, edge: 'down', deviceName: 'Wireless gamepad' },
    { keyCode: 96, edge: 'up', deviceName: 'Wireless gamepad' },
  ]);
});

test('stopping the service ends a recording', async () => {
  const { input, phone, collectEvents } = startStandIn();
  const endings = collectEvents('recordEnded');
  await input.startRecord(5000);
  phone.setState({ service: 'CRASHED' });
  await Promise.resolve();
  expect(endings).toHaveLength(1);
});

test('a screenshot leaves Knurl for the delay and then returns to it', async () => {
  const { input, phone, clock } = startStandIn();
  const capture = input.captureScreenshot(3000);
  expect(phone.state.foregroundApp).toBe(PACKAGES.home);
  clock.advanceBy(3000);
  expect(await capture).toMatchObject({ width: 1080, height: 2400 });
  expect(phone.state.foregroundApp).toBe(PACKAGES.knurl);
});

test('mouse capture ends after 15 seconds unless it is confirmed', async () => {
  const { input, clock } = startStandIn();
  await input.setMouseCapture(true);
  clock.advanceBy(14_999);
  expect((await input.getState()).mouseCapture).toBe('UNCONFIRMED');
  clock.advanceBy(1);
  expect((await input.getState()).mouseCapture).toBe('OFF');
});

test.each([
  ['shows while its key map is live', {}, ['play']],
  ['needs the overlay permission', { accesses: [] }, []],
  ['needs the service', { service: 'STOPPED' }, []],
])('a floating button %s', async (_description, state, expectedIds) => {
  const { phone, service, pushKeyMaps } = startStandIn(state);
  await pushKeyMaps([buildKeyMap({ keys: ['button:play'] })], [layout]);
  const { buttons } = getOverlayContent(
    phone.state,
    service.runtime.getState(),
    service.files.getState().config,
  );
  expect(buttons.map(({ id }) => id)).toEqual(expectedIds);
});
