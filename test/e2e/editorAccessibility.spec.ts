import { PACKAGES } from '../stand-in/phone/apps';
import { buildButton, buildKey, buildKeyMap, buildLayout } from '../support/builders';
import { expectNothingClipped } from './support/clipping';
import { getButton, openEditor, openTab } from './support/editor';
import { expect, test } from './support/fixture';

const layouts = [buildLayout('reading', [buildButton('play', { label: 'Twenty characters ok' })])];
const keyMap = buildKeyMap({
  name: 'A long name that needs more than two lines of the title row',
  keys: [buildKey('VOLUME_DOWN', { clickType: 'LONG' }), 'button:play', 'button:deleted', 'ASSIST'],
  constraints: [
    { type: 'APP_FOREGROUND', packageName: PACKAGES.reader },
    { type: 'MEDIA_PLAYING' },
    { type: 'SCREEN_OFF' },
    { type: 'ORIENTATION', orientation: 'LANDSCAPE' },
    { type: 'RINGER_MODE', ringerMode: 'SILENT' },
    { type: 'DEVICE_CONNECTED', deviceId: 'gamepad', deviceName: 'Wireless gamepad' },
    { type: 'TIME_IN_RANGE', startTime: '22:00', endTime: '06:30' },
    { type: 'LAYER_ACTIVE', layer: 'Media' },
  ],
});

async function visitSheets({ app, phone, page }, buttonNames, checkView) {
  for (const buttonName of buttonNames) {
    await getButton(app, buttonName).click();
    await expect(page.getByRole('dialog').getByRole('heading').first()).toBeInViewport();
    await checkView();
    await phone.pressBack();
    await expect(page.getByRole('dialog')).toHaveCount(0);
  }
}

async function visitRecording({ app, phone }, options, checkView) {
  await phone.open({ path: '/keymap/new', ...options });
  await getButton(app, 'Record').click();
  await phone.advance(5000);
  await expect(app.getByText('No key arrived')).toBeVisible();
  await checkView();

  await getButton(app, 'Record').click();
  await phone.pressKey('VOLUME_UP');
  await phone.moveJoystick();
  await expect(app.getByRole('img', { name: 'Volume up' })).toBeVisible();
  await checkView();
}

async function visitTriggerTab(fixtures, options, checkView) {
  await openEditor(fixtures.phone, [keyMap], { layouts, ...options });
  await checkView();
  const buttonNames = [
    'Rename',
    /^Volume down,/,
    'Fix',
    'Add floating button',
    'Choose a key',
    'Add fingerprint swipe',
  ];
  await visitSheets(fixtures, buttonNames, checkView);
}

async function visitConstraintsTab(fixtures, options, checkView) {
  await openEditor(fixtures.phone, [keyMap], options);
  await fixtures.phone.setState({ accesses: [] });
  await openTab(fixtures.app, 'Constraints');
  await checkView();
  const buttonNames = [
    /^App in/,
    /^Media/,
    /^Orientation/,
    /^Ringer/,
    /^Input device/,
    /^Within/,
    /^Layer/,
    'Add constraint',
  ];
  await visitSheets(fixtures, buttonNames, checkView);
}

const VISITORS = {
  'the recording states': visitRecording,
  'the Trigger tab and its sheets': visitTriggerTab,
  'the Constraints tab and its sheets': visitConstraintsTab,
};

const SMALL_SCREENS = {
  'at 320 dp': { sizeDp: { width: 320, height: 640 } },
  'in landscape': { state: { rotationDegrees: 90 } },
};

for (const [views, visitViews] of Object.entries(VISITORS)) {
  test(`axe finds no violation in ${views}, light or dark`, async ({ app, phone, page }) => {
    test.slow();
    await visitViews({ app, phone, page }, {}, () => phone.checkAccessibility());
  });

  for (const [screen, options] of Object.entries(SMALL_SCREENS)) {
    test(`nothing is clipped in ${views} ${screen}`, async ({ app, phone, page }) => {
      await visitViews({ app, phone, page }, options, () => expectNothingClipped(page));
    });
  }
}
