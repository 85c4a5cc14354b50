import { buildAction, buildAppData, buildKeyMap } from '../support/builders';
import { createTestDevice, launchApp } from '../support/launchApp';

/** Returns the index from before and after `changes` to the only key map. */
async function changeKeyMap(changes) {
  const keyMap = buildKeyMap({ id: 'first', actions: [buildAction('BACK')] });
  const app = await launchApp(createTestDevice(buildAppData([keyMap])));
  const previousIndex = app.dataStore.getState().keyMapIndex;
  await app.saveChanges({ keyMaps: [{ ...app.getData().keyMaps[0], ...changes }] });
  return { previousIndex, index: app.dataStore.getState().keyMapIndex };
}

test.each([
  ['a switch', { enabled: false }],
  ['a second action', { actions: [buildAction('BACK'), buildAction('HOME')] }],
])('%s keeps the identity of the index', async (_, changes) => {
  const { previousIndex, index } = await changeKeyMap(changes);
  expect(index).toBe(previousIndex);
});

test('the index follows a replaced key map', async () => {
  const { index } = await changeKeyMap({ id: 'second' });
  expect([...index.ids]).toEqual(['second']);
});

test('the index follows a new name', async () => {
  const { index } = await changeKeyMap({ name: 'Renamed' });
  expect(index.titlesById.get('first')).toBe('Renamed');
});

test('the index follows the first action of a key map with no name', async () => {
  const { index } = await changeKeyMap({ actions: [buildAction('HOME')] });
  expect(index.titlesById.get('first')).toBe('Home');
});

test('the index follows an added layer action', async () => {
  const actions = [buildAction('BACK'), buildAction('LAYER', { layer: 'Media' })];
  const { index } = await changeKeyMap({ actions });
  expect([...index.switchableLayers]).toEqual(['Media']);
});
