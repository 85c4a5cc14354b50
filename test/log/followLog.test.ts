import { followLog } from '../../services/input/followLog';

const buildEntry = (run) => ({ t: 10, event: 'fired', keyMap: 'lamp', run });
const flushPromises = () => new Promise(setImmediate);

function startFollowing(readLog) {
  const receivedRuns = [];
  const addListener = jest.fn(() => ({ remove() {} }));
  const subscription = followLog({ readLog, addListener }, (entries) =>
    receivedRuns.push(...entries.map(({ run }) => run)),
  );
  const [[, listener]] = addListener.mock.calls;
  return {
    receivedRuns,
    subscription,
    emitRuns: (runs) => listener({ entries: runs.map(buildEntry) }),
  };
}

test('what was logged while the app was closed comes before new entries', async () => {
  const { receivedRuns, emitRuns } = startFollowing(async () => [buildEntry(1)]);
  emitRuns([2]);
  await flushPromises();
  expect(receivedRuns).toEqual([1, 2]);
});

test('an entry that is both read and emitted is delivered once', async () => {
  const { receivedRuns, emitRuns } = startFollowing(async () => [1, 2].map(buildEntry));
  emitRuns([1]);
  await flushPromises();
  emitRuns([2, 3]);
  expect(receivedRuns).toEqual([1, 2, 3]);
});

test('new entries arrive although the earlier ones cannot be read', async () => {
  const { receivedRuns, emitRuns } = startFollowing(() => Promise.reject(new Error('Read failed')));
  await flushPromises();
  emitRuns([1]);
  expect(receivedRuns).toEqual([1]);
});

test('nothing is delivered after the subscription is removed', async () => {
  const { receivedRuns, subscription } = startFollowing(async () => [buildEntry(1)]);
  subscription.remove();
  await flushPromises();
  expect(receivedRuns).toEqual([]);
});
