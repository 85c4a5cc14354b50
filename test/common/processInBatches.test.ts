import { processInBatches } from '../../services/common/processInBatches';

async function listSteps(items) {
  const steps = [];
  const waitForFrame = async () => void steps.push('frame');
  await processInBatches(items, { batchSize: 2, waitForFrame }, (batch) => steps.push(batch));
  return steps;
}

test('every item is processed once, with a frame between batches', async () => {
  expect(await listSteps([1, 2, 3, 4, 5])).toEqual([[1, 2], 'frame', [3, 4], 'frame', [5]]);
});

test('a list that fits in one batch waits for no frame', async () => {
  expect(await listSteps([1, 2])).toEqual([[1, 2]]);
});
