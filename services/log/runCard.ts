import type { KeyMapSource, RunCard, RunEntry, RunStep } from './logCard';

type ActionEntry = Extract<RunEntry, { action: string }>;

/** `entry` need not be the run's first: the log may have been cleared or truncated since. */
export function createRunCard(id: string, entry: RunEntry, source: KeyMapSource): RunCard {
  const storedKeyMap = source.getStoredKeyMap(entry.keyMap);
  const draft = source.getTestedDraft(entry.keyMap);
  const isTest = entry.event === 'tested' || (!storedKeyMap && draft !== undefined);
  const keyMap = isTest ? (draft ?? storedKeyMap) : storedKeyMap;
  return { kind: 'run', id, keyMap, isTest, steps: [] };
}

function createStep(id: string, card: RunCard, entry: ActionEntry, source: KeyMapSource): RunStep {
  const owner =
    card.keyMap?.id === entry.keyMap ? card.keyMap : source.getStoredKeyMap(entry.keyMap);
  return {
    id,
    action: owner?.actions.find((action) => action.id === entry.action),
    firstOffsetMs: entry.offsetMs,
    lastOffsetMs: entry.offsetMs,
    executionCount: 0,
    interruptionCount: 0,
  };
}

function updateStep(step: RunStep, entry: ActionEntry): RunStep {
  if (entry.event === 'interrupted') {
    return { ...step, interruptionCount: step.interruptionCount + 1 };
  }
  return {
    ...step,
    lastOffsetMs: entry.offsetMs,
    executionCount: step.executionCount + 1,
    failureReason: entry.event === 'failed' ? entry.reason : step.failureReason,
  };
}

function applyActionEntry(card: RunCard, entry: ActionEntry, source: KeyMapSource): RunCard {
  const stepId = `${entry.keyMap}/${entry.action}`;
  const steps = card.steps.some((step) => step.id === stepId)
    ? card.steps
    : [...card.steps, createStep(stepId, card, entry, source)];
  return {
    ...card,
    steps: steps.map((step) => (step.id === stepId ? updateStep(step, entry) : step)),
  };
}

export function applyRunEntry(card: RunCard, entry: RunEntry, source: KeyMapSource): RunCard {
  switch (entry.event) {
    case 'fired':
    case 'tested':
      return card;
    case 'stopped':
      return { ...card, end: 'TRIGGER_PRESSED' };
    case 'ended':
      return { ...card, end: entry.cause };
    case 'ran':
    case 'failed':
    case 'interrupted':
      return applyActionEntry(card, entry, source);
  }
}
