import type { LogEntry } from '../model/logEntry';
import type { InputService, Subscription } from './InputService';

/**
 * Returns a predicate that rejects the entries of `history`. The service batches its events, so
 * an entry that `readLog` has already returned can still arrive in one.
 */
function createNewEntryFilter(history: readonly LogEntry[]): (entry: LogEntry) => boolean {
  const serializedEntries = new Set(history.map((entry) => JSON.stringify(entry)));
  const lastTimeMs = history.reduce((timeMs, entry) => Math.max(timeMs, entry.t), -Infinity);
  return (entry) => entry.t > lastTimeMs || !serializedEntries.has(JSON.stringify(entry));
}

/** Delivers what the service logged before this call, then each new batch: in order, and once. */
export function followLog(
  input: Pick<InputService, 'readLog' | 'addListener'>,
  onEntries: (entries: LogEntry[]) => void,
): Subscription {
  let isRemoved = false;
  let earlyEntries: LogEntry[] = [];
  let isNewEntry: ((entry: LogEntry) => boolean) | undefined;

  const subscription = input.addListener('log', ({ entries }) => {
    if (isNewEntry) onEntries(entries.filter(isNewEntry));
    else earlyEntries = earlyEntries.concat(entries);
  });

  function deliverHistory(history: LogEntry[]) {
    if (isRemoved) return;
    isNewEntry = createNewEntryFilter(history);
    onEntries([...history, ...earlyEntries.filter(isNewEntry)]);
    earlyEntries = [];
  }
  // New entries are still worth showing if the earlier ones cannot be read.
  input.readLog().then(deliverHistory, () => deliverHistory([]));

  return {
    remove() {
      isRemoved = true;
      subscription.remove();
    },
  };
}
