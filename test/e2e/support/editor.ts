import { buildAppData } from '../../support/builders';
import { expect } from './fixture';

export function getButton(scope, name: string | RegExp) {
  return scope.getByRole('button', { name, exact: true });
}

export function getRadio(scope, name: string | RegExp) {
  return scope.getByRole('radio', { name, exact: true });
}

export function openTab(app, title: 'Trigger' | 'Actions' | 'Constraints') {
  return app.getByRole('tab', { name: title }).click();
}

/** Opens the editor on the first of `keyMaps`. */
export function openEditor(phone, keyMaps, { tab = 'trigger', layouts = [], ...options } = {}) {
  const data = buildAppData(keyMaps, layouts);
  return phone.open({ path: `/keymap/${keyMaps[0].id}?tab=${tab}`, data, ...options });
}

/** Records one short press of each key in turn, and stops early. */
export async function recordKeys(app, phone, keyNames: string[]) {
  await getButton(app, 'Record').click();
  for (const keyName of keyNames) await phone.pressKey(keyName);
  await getButton(app, 'Stop').click();
}

export async function pickConstraint(app, label: string) {
  await getButton(app, 'Add constraint').click();
  await app.getByRole('textbox', { name: 'Search constraints' }).fill(label);
  await getButton(app, label).click();
}

/** Saves, waits for Home and returns the stored key maps. */
export async function saveKeyMap(app, phone) {
  await getButton(app, 'Save').click();
  await expect(app.getByRole('heading', { name: 'Key maps', exact: true })).toBeVisible();
  return (await phone.readStoredData()).keyMaps;
}
