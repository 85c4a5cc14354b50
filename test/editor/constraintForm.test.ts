import { CONSTRAINT_TYPES } from '../../services/constraints/registry';
import { constraintRuleSchema } from '../../services/constraints/schema';
import {
  createConstraintRule,
  findConstraintErrors,
  findFirstConstraintError,
  searchConstraints,
} from '../../services/editor/constraintForm';
import { listDeviceChoices } from '../../services/editor/deviceChoices';
import { hasContradictoryConstraints } from '../../services/triggers/competingKeyMaps';

test.each(CONSTRAINT_TYPES)('a new %s constraint shows an error only if it is invalid', (type) => {
  const rule = createConstraintRule(type);
  expect(findFirstConstraintError(rule) === undefined).toBe(
    constraintRuleSchema.safeParse(rule).success,
  );
});

test('a time range with no weekday has an error on that field alone', () => {
  const rule = { ...createConstraintRule('TIME_IN_RANGE'), weekdays: [] };
  expect(findConstraintErrors(rule)).toEqual({ weekdays: 'Choose at least one day' });
});

test.each([
  ['wifi', ['WIFI_ON', 'WIFI_OFF']],
  [' Wi-Fi OFF ', ['WIFI_OFF']],
  ['dnd', ['DND_ON', 'DND_OFF']],
])('searching for "%s" finds %j', (query, expected) => {
  expect(searchConstraints(query).map(({ type }) => type)).toEqual(expected);
});

test.each([
  ['AND', true],
  ['OR', false],
])('two foreground apps in %s mode are contradictory: %s', (constraintMode, expected) => {
  const constraints = ['reader', 'music'].map((packageName) => ({
    type: 'APP_FOREGROUND',
    packageName,
  }));
  expect(hasContradictoryConstraints({ constraints, constraintMode })).toBe(expected);
});

test('a stored device stays a choice while it is disconnected', () => {
  const connectedDevices = [{ id: 'keyboard', name: 'Keyboard', isExternal: true }];
  const knownDevices = [{ deviceId: 'pad', deviceName: 'Pad' }, { deviceId: 'ANY' }];
  expect(listDeviceChoices(connectedDevices, knownDevices)).toEqual([
    { device: { deviceId: 'pad', deviceName: 'Pad' }, isConnected: false },
    { device: { deviceId: 'keyboard', deviceName: 'Keyboard' }, isConnected: true },
  ]);
});
