import { getActionDefinition } from '../../services/actions/registry';
import { compileAction } from '../../services/input/compile';
import { PACKAGES } from '../stand-in/phone/apps';
import { buildAction, buildKeyMap, TEST_CONTEXT } from '../support/builders';
import { SAMPLE_ACTIONS } from '../support/sampleActions';
import { startStandIn } from './startStandIn';

const ENGINE_CALLS = ['gesture', 'keyMapControl', 'flow', 'overlay'];

/** Starts a phone on which the action has something to act on: a call, a text field, a previous app. */
async function startPreparedPhone(type) {
  const standIn = startStandIn({
    apiLevel: getActionDefinition(type).maxApi ?? TEST_CONTEXT.apiLevel,
    foregroundApp: PACKAGES.reader,
    isKeyboardShowing: true,
    textField: { text: 'one two', selectionStart: 0, selectionEnd: 3 },
    clipboard: 'three',
    isRinging: true,
    isScreenReaderOn: true,
  });
  standIn.phone.setState({ foregroundApp: PACKAGES.music });
  await standIn.pushKeyMaps([buildKeyMap({ id: 'other-key-map' })]);
  return standIn;
}

const samples = SAMPLE_ACTIONS.map(({ type, params }) => {
  const apiLevel = getActionDefinition(type).maxApi ?? TEST_CONTEXT.apiLevel;
  const { call } = compileAction(buildAction(type, params), { ...TEST_CONTEXT, apiLevel });
  return { type, params, call };
});

function isSymbolic(call) {
  return call.symbols !== undefined || (call.call === 'launchApp' && !call.packageName);
}

test('the samples cover all 150 actions and all 31 native calls', () => {
  expect(samples).toHaveLength(150);
  expect(new Set(samples.map(({ call }) => call.call)).size).toBe(31);
});

test.each(samples)('$type validates, compiles, decodes and runs', async ({ type, params }) => {
  const { context, runAction } = await startPreparedPhone(type);
  expect(getActionDefinition(type).validate(params, context)).toEqual([]);
  expect(await runAction(type, params)).toBeUndefined();
});

test.each(samples.filter(({ call }) => !ENGINE_CALLS.includes(call.call) && !isSymbolic(call)))(
  'the device call of $type arrives as it was compiled',
  async ({ type, params, call }) => {
    const { phone, runAction } = await startPreparedPhone(type);
    await runAction(type, params);
    expect(phone.calls.map((record) => record.call)).toEqual([call]);
  },
);

test.each(samples.filter(({ call }) => call.symbols))(
  'the intent of $type arrives with its symbols resolved',
  async ({ type, params, call: { symbols, extras, ...fixedFields } }) => {
    const { phone, runAction } = await startPreparedPhone(type);
    await runAction(type, params);

    const timeExtras = (symbols.timeExtras ?? []).map(({ key }) =>
      expect.objectContaining({ key }),
    );
    expect(phone.calls.map((record) => record.call)).toEqual([
      {
        ...fixedFields,
        ...(symbols.foregroundAppAsData && { data: `package:${PACKAGES.music}` }),
        extras: expect.arrayContaining([...extras, ...timeExtras]),
      },
    ]);
  },
);

test('PREVIOUS_APP arrives with the package of the previous app', async () => {
  const { phone, runAction } = await startPreparedPhone('PREVIOUS_APP');
  await runAction('PREVIOUS_APP');
  expect(phone.calls[0].call).toEqual({ call: 'launchApp', packageName: PACKAGES.reader });
});

test.each(samples.filter(({ call }) => call.call === 'gesture'))(
  'the gesture of $type touches with each of its strokes and lifts each',
  async ({ type, params, call }) => {
    const { phone, runAction } = await startPreparedPhone(type);
    await runAction(type, params);

    const strokes = phone.gestures.flatMap((gesture) => gesture.strokes);
    expect(strokes.filter((stroke) => !stroke.isContinuation)).toHaveLength(call.strokes.length);
    expect(strokes.filter((stroke) => !stroke.willContinue)).toHaveLength(call.strokes.length);
  },
);
