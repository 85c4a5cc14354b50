import { useState } from 'react';

import type { Point } from '../../../services/actions/nativeGesture';
import { getScreen } from '../../../test/stand-in/phone/selectors';
import { usePhoneEffect, useWholePhoneState } from '../standIn';
import styles from './Overlay.module.css';

/** The closing `h0` gives a single point a round cap. */
function formatPath(points: Point[]): string {
  return `M${points.map(({ x, y }) => `${x} ${y}`).join('L')}h0`;
}

/** Marks each injected touch. A finger that stays down keeps its mark until the next gesture. */
export function TouchMarks() {
  const allTouches = usePhoneEffect((effects) => effects.touches);
  const [touchesBeforeMount] = useState(allTouches);
  const touches = allTouches.filter((touch) => !touchesBeforeMount.includes(touch));
  const { width, height } = getScreen(useWholePhoneState());
  return (
    <svg
      aria-hidden
      className={styles.layer}
      viewBox={`0 0 ${width} ${height}`}
      preserveAspectRatio="none"
    >
      {touches.flatMap((touch) =>
        touch.strokes.map(({ points, startMs, durationMs, willContinue }, index) => (
          <g
            key={`${touch.id}:${index}`}
            data-testid="touch-mark"
            data-held={willContinue && touch === touches.at(-1)}
            className={styles.touchMark}
            style={{ animationDelay: `${startMs + durationMs}ms` }}
          >
            <path d={formatPath(points)} className={styles.trail} />
            <path d={formatPath(points.slice(-1))} className={styles.halo} />
            <path d={formatPath(points.slice(-1))} className={styles.fingertip} />
          </g>
        )),
      )}
    </svg>
  );
}
