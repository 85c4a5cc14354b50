import type { TouchStroke } from '../engine/protocol';
import { turnReaderPage } from './appKeys';
import { PACKAGES } from './apps';
import type { PhoneState } from './phoneState';
import { getScreen, isAppInteractive } from './selectors';

const MIN_SWIPE_DP = 24;

/** Does what the foreground app does with a finished touch. Only Reader and Star Miner react. */
export function sendTouchToApp(state: PhoneState, { points, willContinue }: TouchStroke): void {
  const [start, end] = [points[0], points.at(-1)];
  if (!start || !end || willContinue || !isAppInteractive(state) || state.isScreenReaderOn) return;

  const { width, density } = getScreen(state);
  const [deltaX, deltaY] = [end.x - start.x, end.y - start.y];
  const isSwipe = Math.hypot(deltaX, deltaY) >= MIN_SWIPE_DP * density;
  if (state.foregroundApp === PACKAGES.reader) {
    const isForward = isSwipe ? deltaX + deltaY < 0 : start.x >= width / 2;
    turnReaderPage(state, isForward ? 1 : -1);
  } else if (state.foregroundApp === PACKAGES.game && !isSwipe) {
    state.gameScore += 1;
  }
}
