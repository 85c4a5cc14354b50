import { PACKAGES } from '../stand-in/phone/apps';
import { buildAction, buildKey, buildKeyMap } from '../support/builders';
import { buildNamedKeyMap } from '../support/triggerNotation';
import { openTestLog } from './support/actions';
import { getButton } from './support/editor';
import { expect, test } from './support/fixture';

const buildLongPress = () =>
  buildKeyMap({ name: 'Lamp', keys: [buildKey('VOLUME_DOWN', { clickType: 'LONG' })] });

function openLog(phone, keyMaps, state = {}) {
  return phone.open({ path: '/log', data: { keyMaps }, state });
}

/** Also lets every timeout of the press expire. */
async function pressVolumeDown(phone, holdMs = 50) {
  await phone.pressKey('VOLUME_DOWN', { holdMs });
  await phone.advance(2000);
}

const MISSES = [
  [
    { keys: [buildKey('VOLUME_DOWN', { clickType: 'LONG' })] },
    'Released 180 ms before the long-press delay.',
    'Given back',
  ],
  [
    { keys: [buildKey('VOLUME_DOWN', { clickType: 'DOUBLE' })] },
    'The next press did not come within 300 ms.',
    'Given back',
  ],
  [
    { keys: ['VOLUME_DOWN', 'BUTTON_A'], trigger: { mode: 'PARALLEL' } },
    'Its keys were not all held together within 200 ms of the first press.',
    'Given back',
  ],
  [
    { constraints: [{ type: 'APP_FOREGROUND', packageName: PACKAGES.game }] },
    'Star Miner was not in the foreground.',
    'Passed on',
  ],
  [
    { keys: [buildKey('VOLUME_DOWN', { deviceId: 'headset', deviceName: 'Headset' })] },
    'The press did not come from Headset.',
    'Passed on',
  ],
  [{ enabled: false }, 'It is switched off.', 'Passed on'],
];

for (const [keyMapOptions, reason, outcome] of MISSES) {
  test(`the log explains a miss: ${reason}`, async ({ phone, app }) => {
    await openLog(phone, [buildKeyMap({ name: 'Lamp', ...keyMapOptions })]);
    await pressVolumeDown(phone, 320);
    for (const text of ['Lamp did not fire', reason, outcome]) {
      await expect(app.getByRole('article')).toContainText(text);
    }
  });
}

test('a combination with a late key takes one card, which names the window', async ({
  phone,
  app,
}) => {
  await openLog(phone, [buildNamedKeyMap('Lamp', 'BUTTON_L1? & BUTTON_A?')]);
  await phone.sendKeyDown('BUTTON_L1');
  await phone.advance(400);
  await phone.pressKey('BUTTON_A');
  await phone.sendKeyUp('BUTTON_L1');

  await expect(app.getByRole('article')).toHaveText([/within 200 ms.*2 key presses in a row/]);
});

test('a press that was not given back says what happened and what to do', async ({
  phone,
  app,
}) => {
  await openLog(phone, [buildNamedKeyMap('Lamp', 'long BUTTON_A')], { apiLevel: 30 });
  await phone.pressKey('BUTTON_A');

  for (const text of [
    'Not given back',
    'could not imitate it, so Button A did not do its usual job',
    "This key needs Knurl's keyboard",
    'turn off “Consume the key”',
  ]) {
    await expect(app.getByRole('article')).toContainText(text);
  }
});

test('a key map that lost a press names the one that used it', async ({ phone, app }) => {
  await openLog(phone, [buildKeyMap({ name: 'Short' }), buildLongPress()]);
  await pressVolumeDown(phone, 600);
  await expect(app.getByRole('article').filter({ hasText: 'Short did not fire' })).toContainText(
    '“Lamp” used the press instead.',
  );
});

test('a failed action shows its reason, and the next action still runs', async ({ phone, app }) => {
  const actions = [
    buildAction('OPEN_APP', { packageName: 'com.example.gone' }),
    buildAction('MEDIA_NEXT'),
  ];
  await openLog(phone, [buildKeyMap({ actions })]);
  await pressVolumeDown(phone);
  await expect(app.getByText('1 failed')).toBeVisible();
  await expect(app.getByTestId('log-step')).toHaveText([/Failed: .*installed/, /Next track$/]);
});

test('the log never shows the text that an action types', async ({ phone, app }) => {
  await openLog(phone, [buildKeyMap({ actions: [buildAction('TYPE_TEXT', { text: 'hunter2' })] })]);
  await pressVolumeDown(phone);
  await expect(app.getByTestId('log-step')).toContainText('Type text');
  expect(await app.innerHTML()).not.toContain('hunter2');
});

test('twenty repeats at 10 ms take one line each', async ({ phone, app }) => {
  const actions = Array.from({ length: 20 }, () =>
    buildAction('DO_NOTHING', {}, { repeat: true, repeatIntervalMs: 10 }),
  );
  await openLog(phone, [buildKeyMap({ actions })]);
  await pressVolumeDown(phone, 995);
  await getButton(app, 'Show 14 more').click();
  await expect(app.getByText('100 times in 990 ms')).toHaveCount(20);
});

test('the log keeps the name of a key map that is deleted afterwards', async ({ phone, app }) => {
  await phone.open({ data: { keyMaps: [buildLongPress()] } });
  await pressVolumeDown(phone, 600);
  for (const name of ['Select key maps', 'Select all', 'Delete'])
    await getButton(app, name).click();
  await openTestLog(app);
  await expect(app.getByRole('article')).toContainText('Lamp');
});

test('Clear log returns to the empty state', async ({ phone, app }) => {
  await openLog(phone, [buildLongPress()]);
  await pressVolumeDown(phone, 600);
  await expect(app.getByText('Fired')).toBeVisible();
  await getButton(app, 'Clear log').click();
  await expect(app.getByText('Nothing logged yet')).toBeVisible();
});

test.describe('the key tester', () => {
  async function openKeyTester({ phone, app }, state = {}) {
    await openLog(phone, [buildKeyMap()], state);
    await getButton(app, /^Key tester/).click();
    await expect(app.getByRole('heading', { name: 'Key tester' })).toBeVisible();
  }

  test('shows the name, codes, device and hold time of a button', async ({ phone, app }) => {
    await openKeyTester({ phone, app });
    await phone.pressKey('BUTTON_A', { holdMs: 120, scanCode: 304 });
    for (const text of [
      'Button A',
      'Key code 96 · scan code 304',
      'Wireless gamepad · held 120 ms',
    ]) {
      await expect(app.getByRole('article')).toContainText(text);
    }
  });

  test('says that a joystick is not supported', async ({ phone, app }) => {
    await openKeyTester({ phone, app });
    await phone.moveJoystick();
    await expect(app.getByText("Joysticks and analog triggers aren't supported")).toBeVisible();
  });

  test('suspends key maps only while it is open', async ({ phone, app }) => {
    await openKeyTester({ phone, app });
    await phone.pressKey('VOLUME_DOWN');
    expect((await phone.getState()).isFlashlightOn).toBe(false);
    await getButton(app, 'Close').click();
    await phone.pressKey('VOLUME_DOWN');
    expect((await phone.getState()).isFlashlightOn).toBe(true);
  });

  test('asks for the service when that is off', async ({ phone, app }) => {
    await openKeyTester({ phone, app }, { service: 'STOPPED' });
    await expect(app.getByText('Turn on the service to test keys')).toBeVisible();
  });
});
