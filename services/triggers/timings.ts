import { DEFAULT_PARALLEL_WINDOW_MS, type Trigger } from '../model/trigger';

export type TimingField = Extract<keyof Trigger, `${string}Ms`>;

export const TIMING_LABELS: Record<TimingField, string> = {
  longPressMs: 'Long-press delay',
  doublePressMs: 'Double-press window',
  sequenceTimeoutMs: 'Sequence timeout',
  parallelWindowMs: 'Parallel window',
};

/** The parallel window is the only optional timing. */
export function getTimingMs(trigger: Trigger, field: TimingField): number {
  return trigger[field] ?? DEFAULT_PARALLEL_WINDOW_MS;
}
