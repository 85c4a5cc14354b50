import { type CSSProperties, type PointerEvent, useState } from 'react';

import type { GamepadMotion } from '../../../test/stand-in/service/Hardware';
import { hardware, phone } from '../standIn';
import deviceStyles from './Devices.module.css';
import styles from './Gamepad.module.css';
import { useHoldHandlers } from './useHoldHandlers';

/** How far the knob travels, as a percentage of its own size. */
const KNOB_TRAVEL_PERCENT = 30;

type AnalogControlProps = { label: string; style: CSSProperties };

/** Returns the function that brings the axes back to rest. */
function startMotion(label: string, motion: GamepadMotion): () => void {
  phone.effects.addFeedItem('KEY', `${label} moved. It sends motion, which Knurl can't remap.`);
  hardware.moveGamepad(motion);
  return () => hardware.moveGamepad({});
}

export function AnalogTrigger({ label, text, style }: AnalogControlProps & { text: string }) {
  const holdHandlers = useHoldHandlers(() => startMotion(label, { trigger: 1 }));
  return (
    <button
      {...holdHandlers}
      aria-label={label}
      title={label}
      className={`${deviceStyles.cap} ${styles.trigger}`}
      style={style}
    >
      {text}
    </button>
  );
}

/** A press tilts the stick upward, and dragging steers it. */
export function Joystick({ label, style }: AnalogControlProps) {
  const [{ stickX = 0, stickY = 0 }, setTilt] = useState<GamepadMotion>({});
  const holdHandlers = useHoldHandlers(() => {
    const endMotion = startMotion(label, { stickY: -1 });
    setTilt({ stickY: -1 });
    return () => {
      endMotion();
      setTilt({});
    };
  });

  function followPointer({ currentTarget, pointerId, clientX, clientY }: PointerEvent) {
    if (!currentTarget.hasPointerCapture(pointerId)) return;
    const { left, top, width, height } = currentTarget.getBoundingClientRect();
    const angle = Math.atan2(clientY - top - height / 2, clientX - left - width / 2);
    const tilt = { stickX: Math.cos(angle), stickY: Math.sin(angle) };
    hardware.moveGamepad(tilt);
    setTilt(tilt);
  }

  return (
    <button
      {...holdHandlers}
      aria-label={label}
      title={label}
      className={styles.stick}
      style={style}
      onPointerMove={followPointer}
    >
      <span
        style={{ translate: `${stickX * KNOB_TRAVEL_PERCENT}% ${stickY * KNOB_TRAVEL_PERCENT}%` }}
      />
    </button>
  );
}
