import { ACTION_DEFINITIONS, getDefaultParams } from '../../services/actions/registry';
import { getVisibleFields } from '../../services/macros/actionForm';
import { buildAction, buildKey, buildKeyMap } from '../support/builders';
import {
  getPickerRow,
  getSheet,
  getTextbox,
  openActionOptions,
  openActionsTab,
  pickAction,
} from './support/actions';
import { expectNothingClipped } from './support/clipping';
import { getButton } from './support/editor';
import { expect, test } from './support/fixture';

/** For each kind of field, the last action whose new form shows one. */
const DEFINITIONS_BY_FIELD_KIND = new Map(
  ACTION_DEFINITIONS.flatMap((definition) =>
    getVisibleFields(definition, getDefaultParams(definition.type)).map(({ kind }) => [
      kind,
      definition,
    ]),
  ),
);

async function closeSheet(sheet) {
  await getButton(sheet, 'Close').click();
  await expect(sheet).toBeHidden();
}

/** Each scenario opens a group of screens and calls `inspect` on every one. */
const SCENARIOS = {
  async 'the Actions tab and its sheets'({ phone, app, page }, openOptions, inspect) {
    const actions = [
      buildAction('KEY_EVENT', { keyCode: 24 }, { repeat: true, delayAfterMs: 500 }),
      buildAction('OPEN_APP', { packageName: 'com.example.gone' }),
    ];
    await openActionsTab(
      phone,
      [buildKeyMap({ actions, loop: { stopOnRelease: true } })],
      openOptions,
    );
    await inspect(getButton(app, 'Add action'));

    const options = await openActionOptions(page);
    await inspect(getButton(options, 'Done'));
    await closeSheet(options);

    await getButton(app, /^Loop options/).click();
    await inspect(getTextbox(app, 'Loop limit'));
    await closeSheet(getSheet(page, 'Loop options'));

    await getButton(app, 'Test macro').click();
    await inspect(getButton(app, 'Stop'));
    await phone.advance(10_000);
    await getButton(app, 'Done').press('Enter');
    await inspect(app.getByRole('group', { name: 'Last test' }));
  },

  async 'the picker and every kind of field'({ phone, app, page }, openOptions, inspect) {
    await phone.open({ path: '/keymap/new?tab=actions', ...openOptions });
    await inspect(app.getByText('No actions yet'));
    await getButton(app, 'Add action').click();
    await inspect(getPickerRow(page, 'Open app'));

    for (const { label } of new Set(DEFINITIONS_BY_FIELD_KIND.values())) {
      await getTextbox(app, 'Search actions').fill(label);
      await getPickerRow(page, label).click();
      await inspect(getButton(getSheet(page, label), 'Add'));
      await closeSheet(getSheet(page, label));
    }
  },

  async 'a form with errors and an extra'({ phone, page }, openOptions, inspect) {
    await openActionsTab(phone, [buildKeyMap()], openOptions);
    const form = await pickAction(page, 'Send intent');
    await getButton(form, 'Add extra').click();
    await getButton(form, 'Add').click();
    await inspect(form.getByRole('alert'));
  },

  async 'the sheets that fields open'({ phone, app, page }, openOptions, inspect) {
    await openActionsTab(phone, [buildKeyMap(), buildKeyMap()], openOptions);
    for (const [actionLabel, buttonName, sheetTitle] of [
      ['Open app', /^App:/, 'Choose an app'],
      ['Play sound', /^Sound:/, 'Sound'],
      ['Run another key map', /^Key maps:/, 'Key maps'],
      ['Tap', 'Screenshot', 'Use a screenshot'],
      ['Tap', 'Enlarge', 'Place on the screen'],
    ]) {
      const form = await pickAction(page, actionLabel);
      await getButton(form, buttonName).click();
      await inspect(app.getByRole('heading', { name: sheetTitle, exact: true }));
      await phone.pressBack();
      await closeSheet(form);
      await closeSheet(getSheet(page, 'Add action'));
    }
  },

  async 'the Test log and the key tester'({ phone, app }, openOptions, inspect) {
    const keyMaps = [
      buildKeyMap({ keys: ['BUTTON_A'] }),
      buildKeyMap({
        keys: [buildKey('BUTTON_A', { clickType: 'LONG' })],
        actions: [buildAction('OPEN_APP', { packageName: 'com.example.gone' })],
      }),
      buildKeyMap({ keys: [buildKey('BUTTON_B', { clickType: 'LONG' })] }),
    ];
    await phone.open({ path: '/log', data: { keyMaps }, ...openOptions });
    await inspect(app.getByText('Nothing logged yet'));

    await phone.pressKey('BUTTON_A');
    await phone.pressKey('BUTTON_A', { holdMs: 600 });
    await phone.pressKey('BUTTON_B');
    await phone.advance(10_000);
    await inspect(app.getByText('1 failed'));

    await getButton(app, /^Key tester/).click();
    await expect(app.getByText('Press any button')).toBeVisible();
    await phone.pressKey('BUTTON_A');
    await inspect(app.getByText('Key code 96'));
  },
};

const SMALL_SCREENS = {
  'at 320 dp': { sizeDp: { width: 320, height: 640 } },
  'in landscape': { state: { rotationDegrees: 90 } },
};

for (const [scenarioName, runScenario] of Object.entries(SCENARIOS)) {
  test(`axe finds no violation in ${scenarioName}`, async ({ phone, app, page }) => {
    test.slow();
    await runScenario({ phone, app, page }, {}, async (readyLocator) => {
      await expect(readyLocator).toBeVisible();
      await phone.checkAccessibility();
    });
  });

  for (const [screenName, openOptions] of Object.entries(SMALL_SCREENS)) {
    test(`nothing is clipped ${screenName} in ${scenarioName}`, async ({ phone, app, page }) => {
      await runScenario({ phone, app, page }, openOptions, async (readyLocator) => {
        await expect(readyLocator).toBeVisible();
        await expectNothingClipped(page);
      });
    });
  }
}
