import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import Fingerprint from 'lucide-react-native/icons/fingerprint-pattern';
import { type PointerEvent, useRef } from 'react';

import { FINGERPRINT_GESTURES } from '../../../services/model/trigger';
import { hardware, phone, usePhoneState } from '../standIn';
import { SwitchedCard } from './DeviceCard';
import styles from './Devices.module.css';

const ARROWS = {
  UP: { Icon: ChevronUp, gridArea: '1 / 2' },
  DOWN: { Icon: ChevronDown, gridArea: '3 / 2' },
  LEFT: { Icon: ChevronLeft, gridArea: '2 / 1' },
  RIGHT: { Icon: ChevronRight, gridArea: '2 / 3' },
};
const MIN_SWIPE_PX = 10;

/** Takes a drag. The arrows around it do the same by click or key. */
function SensorPad() {
  const startPoint = useRef({ x: 0, y: 0 });

  function startSwipe({ currentTarget, pointerId, clientX, clientY }: PointerEvent) {
    currentTarget.setPointerCapture(pointerId);
    startPoint.current = { x: clientX, y: clientY };
  }

  function endSwipe({ clientX, clientY }: PointerEvent) {
    const [deltaX, deltaY] = [clientX - startPoint.current.x, clientY - startPoint.current.y];
    if (Math.hypot(deltaX, deltaY) < MIN_SWIPE_PX) return;
    if (Math.abs(deltaX) > Math.abs(deltaY))
      hardware.swipeFingerprint(deltaX > 0 ? 'RIGHT' : 'LEFT');
    else hardware.swipeFingerprint(deltaY > 0 ? 'DOWN' : 'UP');
  }

  return (
    <div
      data-testid="fingerprint-pad"
      className={styles.sensorPad}
      onPointerDown={startSwipe}
      onLostPointerCapture={endSwipe}
    >
      <Fingerprint size={26} strokeWidth={1.6} />
    </div>
  );
}

export function FingerprintSensor() {
  const isSupported = usePhoneState((state) => state.supportsFingerprintGestures);
  return (
    <SwitchedCard
      title="Fingerprint"
      isOn={isSupported}
      onChange={(isOn) => phone.setState({ supportsFingerprintGestures: isOn })}
    >
      <div className={styles.sensor}>
        <SensorPad />
        {FINGERPRINT_GESTURES.map((gesture) => {
          const { Icon, gridArea } = ARROWS[gesture];
          const label = `Swipe ${gesture.toLowerCase()}`;
          return (
            <button
              key={gesture}
              aria-label={label}
              title={label}
              style={{ gridArea }}
              onClick={() => hardware.swipeFingerprint(gesture)}
            >
              <Icon size={16} />
            </button>
          );
        })}
      </div>
    </SwitchedCard>
  );
}
