import { AppState } from 'react-native';

/** Resolves after the next frame, or on leaving the foreground, where Android suspends timers. */
export function waitForFrame(): Promise<void> {
  if (AppState.currentState === 'background') return Promise.resolve();
  return new Promise((resolve) => {
    const subscription = AppState.addEventListener('change', finishWaiting);
    requestAnimationFrame(() => setTimeout(finishWaiting));

    function finishWaiting() {
      subscription.remove();
      resolve();
    }
  });
}
