import type { ActionField } from '../../services/actions/fieldTypes';
import type { DeviceCall, NativeCall } from '../../services/actions/nativeCall';
import { getActionDefinition } from '../../services/actions/registry';
import { ACCESS_LABELS, ACCESSES, type Access } from '../../services/common/access';
import { kotlinFacade } from '../stand-in/engine/kotlinFacade';
import { CallFailure, checkRequirements } from '../stand-in/engine/phoneLogic';
import { TEST_CONTEXT } from '../support/builders';
import { SAMPLE_ACTIONS } from '../support/sampleActions';

type SampleAction = (typeof SAMPLE_ACTIONS)[number];

const API_LEVELS = [26, 27, 28, 29, 30, 31, 32, 33, 34, 35, 36];
const ENGINE_CALL_NAMES = ['gesture', 'keyMapControl', 'flow', 'overlay'];

function isDeviceCall(call: NativeCall): call is DeviceCall {
  return !ENGINE_CALL_NAMES.includes(call.call);
}

function listFieldValues(field: ActionField): unknown[] {
  switch (field.kind) {
    case 'switch':
      return [true, false];
    case 'choice':
      return field.options.map(({ value }) => value);
    case 'multiChoice':
      return field.options.map(({ value }) => [value]);
    case 'number':
      return [field.min, field.min + 0.5, field.max];
    case 'numberList':
      return [[field.min, field.max], [field.min + 0.5]];
    case 'intentExtras':
      return field.typeOptions.flatMap(({ value: type }) =>
        ['1', 'true'].map((value) => [{ key: 'extra', type, value }]),
      );
    default:
      return [];
  }
}

/** Compiles the sample, and each valid variant of it that changes one field. */
function listCalls({ type, params }: SampleAction, apiLevel: number) {
  const definition = getActionDefinition(type);
  const context = { ...TEST_CONTEXT, apiLevel };
  const variants = definition.fields.flatMap((field) =>
    listFieldValues(field).map((value) => ({ ...params, [field.name]: value })),
  );
  return [params, ...variants]
    .filter((variant) => definition.validate(variant, context).length === 0)
    .map((variant) => ({
      call: definition.run(variant, context),
      accesses: definition.getAccesses(variant),
    }));
}

function findFailureReason(call: NativeCall, apiLevel: number, accesses: readonly Access[]) {
  try {
    if (isDeviceCall(call)) checkRequirements(call, apiLevel, accesses);
    return undefined;
  } catch (error) {
    if (error instanceof CallFailure) return error.message;
    throw error;
  }
}

function getApiRange({ type }: SampleAction) {
  const { minApi, maxApi = 36 } = getActionDefinition(type);
  return { minApi, maxApi };
}

/** The engine executes its own calls on every version, so only device calls have requirements. */
function hasDeviceCall(sample: SampleAction): boolean {
  return listCalls(sample, getApiRange(sample).minApi).some(({ call }) => isDeviceCall(call));
}

test.each(SAMPLE_ACTIONS)(
  'Kotlin decodes each call of $type without changing a value',
  (sample) => {
    expect.hasAssertions();
    for (const { call } of listCalls(sample, getApiRange(sample).maxApi)) {
      // Symbols are resolved before a call is encoded, and an engine call is never encoded.
      const expected = isDeviceCall(call) ? { ...call, symbols: undefined } : null;
      expect(JSON.parse(kotlinFacade.roundTripCall(JSON.stringify(call)) ?? 'null')).toEqual(
        expected,
      );
    }
  },
);

test.each(SAMPLE_ACTIONS.filter(hasDeviceCall))(
  'Kotlin accepts $type, with its listed accesses, on exactly the versions that offer it',
  (sample) => {
    const { minApi, maxApi } = getApiRange(sample);
    const calls = listCalls(sample, minApi);
    const acceptedLevels = API_LEVELS.filter((apiLevel) =>
      calls.every(({ call, accesses }) => !findFailureReason(call, apiLevel, accesses)),
    );
    expect(acceptedLevels).toEqual(
      API_LEVELS.filter((apiLevel) => apiLevel >= minApi && apiLevel <= maxApi),
    );
  },
);

test.each(ACCESSES.filter((access) => access !== 'OVERLAY'))(
  'a failure names the missing access %s as the screens do',
  (access) => {
    const reasons = SAMPLE_ACTIONS.flatMap((sample) => listCalls(sample, 32))
      .filter(({ accesses }) => accesses.includes(access))
      .map(({ call }) => findFailureReason(call, 32, []));
    expect(reasons).toContainEqual(expect.stringContaining(`“${ACCESS_LABELS[access]}”`));
  },
);
