import { CONSTRAINT_GROUPS } from '../../services/constraints/defineFact';
import { CONSTRAINT_DEFINITIONS } from '../../services/constraints/registry';
import { PACKAGES } from '../stand-in/phone/apps';
import { buildKeyMap } from '../support/builders';
import { getButton, getRadio, openEditor, pickConstraint, saveKeyMap } from './support/editor';
import { expect, test } from './support/fixture';

function openConstraintsTab(phone, constraints = [], state = {}) {
  return openEditor(phone, [buildKeyMap({ constraints })], { tab: 'constraints', state });
}

test('acceptance 7: a key map limited to an app fires only inside it', async ({ app, phone }) => {
  await openConstraintsTab(phone);
  await pickConstraint(app, 'App in foreground');
  await app.getByText('Camera', { exact: true }).click();
  await expect(app.getByText('In Camera')).toBeVisible();
  await saveKeyMap(app, phone);

  await phone.setState({ foregroundApp: PACKAGES.home });
  await phone.pressKey('VOLUME_DOWN');
  expect((await phone.getState()).isFlashlightOn).toBe(false);

  await phone.setState({ foregroundApp: PACKAGES.camera });
  await phone.pressKey('VOLUME_DOWN');
  expect((await phone.getState()).isFlashlightOn).toBe(true);
});

for (const group of CONSTRAINT_GROUPS) {
  test(`every constraint of "${group}" can be added and saved`, async ({ app, phone }) => {
    const definitions = CONSTRAINT_DEFINITIONS.filter((definition) => definition.group === group);
    await openConstraintsTab(phone);
    for (const { label, requiredFields, optionalFields } of definitions) {
      await pickConstraint(app, label);
      if (requiredFields.includes('packageName')) {
        await app.getByText('Camera', { exact: true }).click();
      } else if (requiredFields.length + optionalFields.length > 0) {
        if (requiredFields.includes('deviceId')) await getRadio(app, 'Wireless gamepad').click();
        if (requiredFields.includes('layer'))
          await app.getByRole('textbox', { name: 'Layer' }).fill('Media');
        await getButton(app, 'Done').click();
      }
    }

    const [{ constraints }] = await saveKeyMap(app, phone);
    expect(constraints).toMatchObject(definitions.map(({ type }) => ({ type })));
  });
}

test('in Any mode one constraint that holds is enough', async ({ app, phone }) => {
  await openConstraintsTab(phone, [{ type: 'CHARGING' }, { type: 'UNLOCKED' }], {
    isCharging: false,
  });
  await getRadio(app, 'Any (OR)').click();
  await saveKeyMap(app, phone);

  await phone.pressKey('VOLUME_DOWN');
  expect((await phone.getState()).isFlashlightOn).toBe(true);
});

test('a time range can cross midnight on chosen days', async ({ app, phone }) => {
  await openConstraintsTab(phone);
  await pickConstraint(app, 'Within a time range');
  await app.getByRole('textbox', { name: 'From' }).fill('22:00');
  await app.getByRole('textbox', { name: 'Until' }).fill('6:30');
  await app.getByRole('checkbox', { name: 'Saturday' }).click();
  await app.getByRole('checkbox', { name: 'Sunday' }).click();
  await expect(app.getByText('Ends the next day.')).toBeVisible();
  await getButton(app, 'Done').click();

  await expect(app.getByText('22:00–06:30 weekdays')).toBeVisible();
});

test('a time that does not exist is refused beside its field', async ({ app, phone }) => {
  await openConstraintsTab(phone);
  await pickConstraint(app, 'Within a time range');
  await app.getByRole('textbox', { name: 'From' }).fill('25:00');
  await getButton(app, 'Done').click();

  await expect(app.getByRole('alert')).toContainText('07:30');
  await expect(app.getByRole('textbox', { name: 'From' })).toHaveValue('25:00');
});

test('a layer name typed in another letter case joins the layer in use', async ({ app, phone }) => {
  const layerKeyMap = buildKeyMap({ constraints: [{ type: 'LAYER_ACTIVE', layer: 'Media' }] });
  await openEditor(phone, [buildKeyMap(), layerKeyMap], { tab: 'constraints' });
  await pickConstraint(app, 'Layer active');
  await app.getByRole('textbox', { name: 'Layer' }).fill(' media ');
  await getButton(app, 'Done').click();

  await expect(app.getByText('On layer Media', { exact: true })).toBeVisible();
});

test('a media constraint without notification access offers to grant it', async ({
  app,
  phone,
}) => {
  await openConstraintsTab(phone, [{ type: 'MEDIA_PLAYING' }], { accesses: [] });
  await expect(app.getByText('Notification access')).toBeVisible();
  await getButton(app, 'Grant').click();

  await expect.poll(async () => (await phone.getState()).settingsPage).toBe('LISTENER');
});

test('Screen off says that it depends on the phone', async ({ app, phone }) => {
  await openConstraintsTab(phone, [{ type: 'SCREEN_OFF' }]);

  await expect(app.getByText('This depends on the phone.')).toBeVisible();
});

test('removing a constraint can be undone', async ({ app, phone }) => {
  await openConstraintsTab(phone, [{ type: 'CHARGING' }, { type: 'LOCKED' }]);
  await getButton(app, 'Remove Charging').click();
  await getButton(app, 'Undo').click();

  const [{ constraints }] = await saveKeyMap(app, phone);
  expect(constraints).toMatchObject([{ type: 'CHARGING' }, { type: 'LOCKED' }]);
});

test('the same constraint is not added twice', async ({ app, phone }) => {
  await openConstraintsTab(phone, [{ type: 'CHARGING' }]);
  await pickConstraint(app, 'Charging');
  await expect(app.getByText('This key map already has that constraint')).toBeVisible();

  const [{ constraints }] = await saveKeyMap(app, phone);
  expect(constraints).toHaveLength(1);
});

test("contradictory constraints can be fixed from the key map's row", async ({ app, phone }) => {
  const keyMap = buildKeyMap({ constraints: [{ type: 'LOCKED' }, { type: 'UNLOCKED' }] });
  await phone.open({ data: { keyMaps: [keyMap] } });
  await getButton(app, 'Fix Flashlight toggle').click();
  await getButton(app, 'Use Any').click();
  await saveKeyMap(app, phone);

  await expect(getButton(app, 'Fix Flashlight toggle')).toBeHidden();
});
