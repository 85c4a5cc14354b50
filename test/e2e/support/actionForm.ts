import { getDefaultParams } from '../../../services/actions/registry';
import { getValueAtPath } from '../../../services/common/getValueAtPath';
import { getVisibleFields } from '../../../services/macros/actionForm';
import { getItemLabel } from '../../../services/macros/fieldLabels';
import { PACKAGES } from '../../stand-in/phone/apps';
import { SOUNDS, STOCK_KEYBOARD } from '../../stand-in/phone/content';
import { TEST_CONTEXT } from '../../support/builders';
import { getSampleParams } from '../../support/sampleActions';
import { chooseOption, getSheet, getTextbox } from './actions';
import { getButton, getRadio } from './editor';

/** For the kinds that are chosen in a sheet: the option to choose, and the value that it stores. */
const SHEET_CHOICES = {
  app: { label: 'Reader', value: PACKAGES.reader },
  appShortcut: {
    label: 'Playlist',
    value: {
      uri: `intent:#Intent;action=android.intent.action.VIEW;package=${PACKAGES.music};end`,
      label: 'Morning mix',
      packageName: PACKAGES.music,
    },
  },
  keyCode: { label: 'Volume up', value: 24 },
  keyboards: { label: STOCK_KEYBOARD.label, value: [STOCK_KEYBOARD.id] },
  sound: { label: SOUNDS[0].label, value: SOUNDS[0].id },
  layout: { label: 'Reading', value: 'layout' },
  keyMap: { label: 'Other', value: 'other-key-map' },
  keyMaps: { label: 'Other', value: ['other-key-map'] },
  constraint: { label: 'Screen on', value: { type: 'SCREEN_ON' } },
};

/** Returns a value for `field` that differs from its default, where its kind allows one. */
function chooseValue(field, defaultValue) {
  if (field.kind in SHEET_CHOICES) return SHEET_CHOICES[field.kind].value;
  switch (field.kind) {
    case 'number':
      return defaultValue === field.max ? field.min : field.max;
    case 'numberList':
      return [...defaultValue, field.max];
    case 'text':
      return 'Sample';
    case 'switch':
      return !defaultValue;
    case 'choice':
      return field.options.findLast(({ value }) => value !== defaultValue).value;
    case 'multiChoice':
      return [field.options.at(-1).value];
    case 'time':
      return '21:45';
    case 'color':
      return '#336699';
    default:
      return defaultValue;
  }
}

/** Returns valid params that change every visible field for which `chooseValue` is valid. */
export function buildFormParams(definition) {
  const sampleParams = getSampleParams(definition.type);
  let params = { ...getDefaultParams(definition.type), ...sampleParams };
  for (const field of definition.fields) {
    if (field.kind === 'points' || field.kind === 'pointList') params.screen = TEST_CONTEXT.screen;
    if (field.name in sampleParams && !(field.kind in SHEET_CHOICES)) continue;
    if (!getVisibleFields(definition, params).includes(field)) continue;
    const changedParams = { ...params, [field.name]: chooseValue(field, params[field.name]) };
    if (definition.validate(changedParams, TEST_CONTEXT).length === 0) params = changedParams;
  }
  return params;
}

function getOptionLabel(options, value) {
  return options.find((option) => option.value === value).label;
}

function typeValue(form, label, value) {
  return getTextbox(form, label).fill(String(value));
}

async function fillChoice(form, { label, options }, value) {
  const group = form.getByRole('radiogroup', { name: label, exact: true });
  await group.or(form.locator(`[aria-label^="${label}: "]`)).waitFor();
  if (await group.isVisible()) await getRadio(group, getOptionLabel(options, value)).click();
  else await chooseOption(form, label, getOptionLabel(options, value));
}

async function fillExtras(form, { typeOptions }, extras) {
  for (const [index, { key, type, value }] of extras.entries()) {
    await getButton(form, 'Add extra').click();
    await typeValue(form, `Extra ${index + 1} key`, key);
    await chooseOption(form, `Extra ${index + 1} type`, getOptionLabel(typeOptions, type));
    await typeValue(form, `Extra ${index + 1} value`, value);
  }
}

async function fillField(form, field, params) {
  const { kind, label } = field;
  const value = params[field.name];
  if (kind in SHEET_CHOICES) {
    await chooseOption(form, label, SHEET_CHOICES[kind].label);
    if (Array.isArray(value)) await getButton(getSheet(form.page(), label), 'Done').click();
    return;
  }
  switch (kind) {
    case 'choice':
      return fillChoice(form, field, value);
    case 'intentExtras':
      return fillExtras(form, field, value);
    case 'switch':
      return form.getByRole('switch', { name: label }).setChecked(value);
    case 'numberList':
      await getButton(form, /^Add a /).click();
      return typeValue(
        form,
        getItemLabel(field.itemNames, value.length - 1, value.length),
        value.at(-1),
      );
    case 'multiChoice':
      for (const option of field.options) {
        const chip = form.getByRole('checkbox', { name: option.label, exact: true });
        await chip.setChecked(value.includes(option.value));
      }
      return;
    case 'color':
      return typeValue(form, `${label} hex code`, value);
    case 'selector':
      return typeValue(form, `${label} text`, value.text);
    case 'points':
      for (const handle of field.handles) {
        await typeValue(form, `${handle.label} X`, getValueAtPath(params, handle.xPath));
        await typeValue(form, `${handle.label} Y`, getValueAtPath(params, handle.yPath));
      }
      return;
    case 'pointList':
      for (const [index, { x, y }] of value.entries()) {
        if (index > 0) await getButton(form, 'Add a point').click();
        await typeValue(form, `Point ${index + 1} X`, x);
        await typeValue(form, `Point ${index + 1} Y`, y);
      }
      return;
    default:
      return typeValue(form, label, value);
  }
}

/** Enters the result of `buildFormParams` through the form's controls. */
export async function fillActionForm(form, definition, params) {
  for (const field of getVisibleFields(definition, params)) {
    if (params[field.name] !== undefined) await fillField(form, field, params);
  }
}
