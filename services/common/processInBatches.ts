/**
 * Calls `processBatch` on consecutive slices of `items`, one a frame, so that the screen keeps
 * answering. The first call is synchronous.
 */
export async function processInBatches<Item>(
  items: readonly Item[],
  { batchSize, waitForFrame }: { batchSize: number; waitForFrame(): Promise<void> },
  processBatch: (batch: Item[]) => void,
): Promise<void> {
  for (let index = 0; index < items.length; index += batchSize) {
    if (index > 0) await waitForFrame();
    processBatch(items.slice(index, index + batchSize));
  }
}
