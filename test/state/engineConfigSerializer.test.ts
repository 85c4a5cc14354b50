import { compileEngineConfig } from '../../services/input/compile';
import { EngineConfigSerializer } from '../../services/state/EngineConfigSerializer';
import {
  buildAction,
  buildAppData,
  buildButton,
  buildKeyMap,
  buildLayout,
  TEST_CONTEXT,
} from '../support/builders';

const data = buildAppData(
  [
    buildKeyMap({ keys: ['button:play'] }),
    buildKeyMap({ actions: [buildAction('CONNECTIVITY_PANEL')] }),
  ],
  [buildLayout('reading', [buildButton('play')])],
);
const [firstKeyMap, secondKeyMap] = data.keyMaps;

test.each([
  [
    'one key map',
    { ...data, keyMaps: [firstKeyMap, { ...secondKeyMap, enabled: false }] },
    TEST_CONTEXT,
  ],
  ['the layouts', { ...data, layouts: [] }, TEST_CONTEXT],
  ['the phone', data, { ...TEST_CONTEXT, apiLevel: 26 }],
])('after a change to %s, the cached config equals a full compile', (_, changedData, context) => {
  const serializer = new EngineConfigSerializer();
  const earlierJson = serializer.serializeConfig(data, TEST_CONTEXT);

  const json = serializer.serializeConfig(changedData, context);

  expect(json).not.toBe(earlierJson);
  expect(JSON.parse(json)).toEqual(compileEngineConfig(changedData, context));
});
