import { getButton, openEditor } from './editor';
import { expect } from './fixture';

export function openActionsTab(phone, keyMaps, options = {}) {
  return openEditor(phone, keyMaps, { tab: 'actions', ...options });
}

/** Returns the topmost sheet or dialog with this title. */
export function getSheet(page, title: string) {
  return page.locator(`[aria-modal="true"][aria-label="${title}"]`).last();
}

export function getTextbox(scope, name: string) {
  return scope.getByRole('textbox', { name, exact: true });
}

export function getActionRows(app) {
  return app.getByTestId('action-row');
}

export function getPickerRow(page, label: string) {
  return getSheet(page, 'Add action').locator(`[aria-label^="${label}. "]`);
}

/** Chooses an action in the picker, and returns its form if it has one. */
export async function pickAction(page, label: string) {
  await getButton(page, 'Add action').click();
  await getTextbox(page, 'Search actions').fill(label);
  await getPickerRow(page, label).click();
  return getSheet(page, label);
}

export async function openActionOptions(page, rowIndex = 0) {
  await getActionRows(page).nth(rowIndex).click();
  return getSheet(page, 'Action options');
}

export function expectActionLabels(app, labels: string[]) {
  // A row's text starts with its icon, which is one private-use character.
  const patterns = labels.map((label) => new RegExp(`^\\p{Private_Use}${label}`, 'u'));
  return expect(getActionRows(app)).toHaveText(patterns);
}

/** Opens the sheet of the picker field `fieldLabel`, and chooses one of its options. */
export async function chooseOption(form, fieldLabel: string, optionLabel: string) {
  await form.locator(`[aria-label^="${fieldLabel}: "]`).click();
  const sheet = form.page().locator('[aria-modal="true"]').last();
  await expect(form).toHaveAttribute('aria-hidden', 'true');
  await getButton(sheet, 'Close').waitFor();
  const searchField = sheet.getByRole('textbox');
  if (await searchField.isVisible()) await searchField.fill(optionLabel);
  await sheet.getByText(optionLabel, { exact: true }).click();
}

export function openTestLog(app) {
  return app.getByRole('tab', { name: 'Test log' }).click();
}
