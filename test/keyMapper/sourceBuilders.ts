import { importKeyMapperBackup } from '../../services/backup/keyMapper/importKeyMapperBackup';
import { TEST_CONTEXT } from '../support/builders';

export function buildExtras(valuesById = {}) {
  return Object.entries(valuesById).map(([id, data]) => ({ id, data }));
}

export function buildSourceKey(overrides = {}) {
  return {
    keyCode: 24,
    deviceId: 'io.github.sds100.keymapper.ANY_DEVICE',
    clickType: 0,
    flags: 0,
    ...overrides,
  };
}

export function buildSourceAction(type, data, extras = {}, flags = 0) {
  return { type, data, extras: buildExtras(extras), flags };
}

export function buildSourceConstraint(type, extras = {}) {
  return { type, extras: buildExtras(extras) };
}

export function buildSourceButton(overrides = {}) {
  return {
    uid: 'button',
    layoutUid: 'layout',
    text: 'Go',
    buttonSize: 48,
    x: 250,
    y: 1500,
    displayWidth: 1000,
    displayHeight: 2000,
    ...overrides,
  };
}

/** By default a short press of Volume up goes back. */
export function buildSourceKeyMap({ trigger = {}, ...overrides } = {}) {
  return {
    isEnabled: true,
    trigger: { keys: [buildSourceKey()], mode: 2, extras: [], ...trigger },
    actionList: [buildSourceAction('SYSTEM_ACTION', 'go_back')],
    constraintList: [],
    constraintMode: 1,
    ...overrides,
  };
}

export function importFile(fields, context = TEST_CONTEXT) {
  return importKeyMapperBackup({ keymap_db_version: 22, ...fields }, context);
}

/** Imports one key map. `differences` and `changes` are the joined messages of its notes. */
export function importKeyMap(overrides = {}, fileFields = {}, context = TEST_CONTEXT) {
  const { keyMaps, notes } = importFile(
    { keymap_list: [buildSourceKeyMap(overrides)], ...fileFields },
    context,
  );
  const joinMessages = (kind) =>
    notes
      .filter((note) => note.kind === kind && note.keyMapId)
      .map((note) => note.message)
      .join('\n');
  return {
    ...keyMaps[0],
    differences: joinMessages('SWITCHED_OFF'),
    changes: joinMessages('CHANGED'),
  };
}

export function importAction(type, data, extras = {}, flags = 0, context = TEST_CONTEXT) {
  const keyMap = importKeyMap(
    { actionList: [buildSourceAction(type, data, extras, flags)] },
    {},
    context,
  );
  return { ...keyMap, action: keyMap.actions[0] };
}
