import type { CancelTimer, Clock } from '../engine/clock';

/** Backs a Kotlin `TaskRunner`. A task with no delay runs at once, as a fake clock may never advance. */
export function createTaskPoster(clock: Clock): (delayMs: number, task: () => void) => CancelTimer {
  return (delayMs, task) => {
    if (delayMs > 0) return clock.setTimer(clock.getTimeMs() + delayMs, task);
    task();
    return () => {};
  };
}
