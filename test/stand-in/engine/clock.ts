export type CancelTimer = () => void;

export interface Clock {
  /** Monotonic time in whole milliseconds. */
  getTimeMs(): number;
  setTimer(atMs: number, callback: () => void): CancelTimer;
}

export const realClock: Clock = {
  getTimeMs: () => Math.floor(performance.now()),
  setTimer(atMs, callback) {
    const timeout = setTimeout(callback, Math.ceil(atMs - performance.now()));
    return () => clearTimeout(timeout);
  },
};

type Timer = { atMs: number; callback: () => void };

/** A clock that starts at 0 and moves only when it is advanced. */
export class FakeClock implements Clock {
  private timeMs = 0;
  private timers: Timer[] = [];

  get pendingTimerCount(): number {
    return this.timers.length;
  }

  getTimeMs(): number {
    return this.timeMs;
  }

  setTimer(atMs: number, callback: () => void): CancelTimer {
    const timer = { atMs, callback };
    this.timers = [...this.timers, timer].sort((first, second) => first.atMs - second.atMs);
    return () => {
      this.timers = this.timers.filter((otherTimer) => otherTimer !== timer);
    };
  }

  /** Runs every timer that is due up to and including `targetMs`, in order. */
  advanceTo(targetMs: number): void {
    for (let timer = this.timers[0]; timer && timer.atMs <= targetMs; timer = this.timers[0]) {
      this.timers.shift();
      this.timeMs = Math.max(this.timeMs, timer.atMs);
      timer.callback();
    }
    this.timeMs = Math.max(this.timeMs, targetMs);
  }

  advanceBy(durationMs: number): void {
    this.advanceTo(this.timeMs + durationMs);
  }
}
