function waitForFrame(): Promise<void> {
  return new Promise((resolve) => requestAnimationFrame(() => setTimeout(resolve)));
}

/** Tracks calls into asynchronous services, so that a browser test can wait instead of sleeping. */
export class ActivityTracker {
  private pendingCalls: unknown[] = [];

  trackCalls<Service extends object>(service: Service): Service {
    const trackedMethods = Object.entries(service).map(([name, method]) => [
      name,
      (...args: unknown[]) => {
        const result = method(...args);
        this.pendingCalls.push(result);
        return result;
      },
    ]);
    return Object.fromEntries(trackedMethods);
  }

  /** The app saves one frame after a change, so two frames with no call mean that it is idle. */
  async waitUntilSettled(): Promise<void> {
    do {
      await Promise.allSettled(this.pendingCalls.splice(0));
      await waitForFrame();
      await waitForFrame();
    } while (this.pendingCalls.length > 0);
  }
}
