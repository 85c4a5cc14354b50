import type { CSSProperties } from 'react';

import { DEVICES } from '../../../test/stand-in/phone/devices';
import { createKey } from '../../../test/stand-in/phone/keys';
import { AnalogTrigger, Joystick } from './AnalogControls';
import { DeviceCard } from './DeviceCard';
import deviceStyles from './Devices.module.css';
import styles from './Gamepad.module.css';
import { KeyButton } from './KeyButton';

const WIDTH = 400;
const HEIGHT = 252;
const BODY_PATH =
  'M96 38H304C346 38 368 62 376 100L396 198C402 240 358 264 332 230L304 196H96L68 230C42 264-2 240 4 198L24 100C32 62 54 38 96 38Z';

type PadKey = [
  androidName: string,
  text: string,
  x: number,
  y: number,
  width: number,
  height: number,
];

const ROUND_KEYS: PadKey[] = [
  ['BUTTON_Y', 'Y', 310, 72, 36, 36],
  ['BUTTON_X', 'X', 276, 104, 36, 36],
  ['BUTTON_B', 'B', 344, 104, 36, 36],
  ['BUTTON_A', 'A', 310, 136, 36, 36],
  ['BUTTON_SELECT', 'Select', 166, 70, 62, 28],
  ['BUTTON_START', 'Start', 234, 70, 62, 28],
];

const SQUARE_KEYS: PadKey[] = [
  ['BUTTON_L1', 'L1', 130, 17, 56, 30],
  ['BUTTON_R1', 'R1', 270, 17, 56, 30],
  ['DPAD_UP', '↑', 90, 72, 32, 32],
  ['DPAD_LEFT', '←', 58, 104, 32, 32],
  ['DPAD_RIGHT', '→', 122, 104, 32, 32],
  ['DPAD_DOWN', '↓', 90, 136, 32, 32],
];

/** Converts a centre and a size in the drawing's units to percentages, so that the pad scales. */
function getBounds(x: number, y: number, width: number, height: number): CSSProperties {
  return {
    left: `${(100 * (x - width / 2)) / WIDTH}%`,
    top: `${(100 * (y - height / 2)) / HEIGHT}%`,
    width: `${(100 * width) / WIDTH}%`,
    height: `${(100 * height) / HEIGHT}%`,
  };
}

function PadKeys({ keys, borderRadius }: { keys: PadKey[]; borderRadius: number }) {
  return keys.map(([androidName, text, ...bounds]) => (
    <KeyButton
      key={androidName}
      physicalKey={createKey(androidName, { deviceId: DEVICES.gamepad.id })}
      className={deviceStyles.cap}
      style={{ ...getBounds(...bounds), borderRadius }}
    >
      {text}
    </KeyButton>
  ));
}

export function Gamepad() {
  return (
    <DeviceCard title="Gamepad" device={DEVICES.gamepad}>
      <div className={styles.pad}>
        <svg aria-hidden viewBox={`0 0 ${WIDTH} ${HEIGHT}`}>
          <path d={BODY_PATH} transform="translate(0 5)" fill="var(--line)" />
          <path d={BODY_PATH} fill="var(--sunken)" stroke="var(--line)" />
          <path
            d="M26 186l30 14M23 197l26 12M22 208l20 10M374 186l-30 14M377 197l-26 12M378 208l-20 10"
            stroke="var(--line)"
            strokeWidth="3"
            strokeLinecap="round"
          />
          <rect x="74" y="88" width="32" height="32" fill="var(--line)" />
        </svg>
        <PadKeys keys={SQUARE_KEYS} borderRadius={9} />
        <PadKeys keys={ROUND_KEYS} borderRadius={99} />
        <AnalogTrigger label="Left trigger" text="LT" style={getBounds(74, 17, 44, 30)} />
        <AnalogTrigger label="Right trigger" text="RT" style={getBounds(326, 17, 44, 30)} />
        <Joystick label="Left stick" style={getBounds(156, 152, 62, 62)} />
        <Joystick label="Right stick" style={getBounds(244, 152, 62, 62)} />
      </div>
    </DeviceCard>
  );
}
