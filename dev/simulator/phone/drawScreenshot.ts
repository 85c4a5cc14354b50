import { toPng } from 'html-to-image';

import type { PhoneState } from '../../../test/stand-in/phone/phoneState';
import { getScreen } from '../../../test/stand-in/phone/selectors';

export const SCREEN_ELEMENT_ID = 'phone-screen';

/** Draws what the phone's screen shows, at the size of its display. */
export async function drawScreenshot(state: PhoneState): Promise<string> {
  const screenElement = document.getElementById(SCREEN_ELEMENT_ID);
  if (!screenElement) throw new Error(`No element has the id ${SCREEN_ELEMENT_ID}`);
  const { width, height } = getScreen(state);
  return toPng(screenElement, {
    canvasWidth: width,
    canvasHeight: height,
    pixelRatio: 1,
    style: { borderRadius: '0' },
    filter: (element) => !element.inert,
  });
}
