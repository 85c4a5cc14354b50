import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';

import { DEVICES } from '../../../test/stand-in/phone/devices';
import { createKey } from '../../../test/stand-in/phone/keys';
import { DeviceCard } from './DeviceCard';
import styles from './Devices.module.css';
import { KeyButton } from './KeyButton';

const deviceId = DEVICES.mouse.id;

/** Linux's BTN_LEFT, BTN_MIDDLE and BTN_RIGHT. Android has no key codes for them. */
const SCAN_CODES_BY_TEXT = { L: 272, M: 274, R: 273 };

export function Mouse() {
  return (
    <DeviceCard title="Mouse" device={DEVICES.mouse}>
      <div className={styles.mouse}>
        <div className={styles.mainButtons}>
          {Object.entries(SCAN_CODES_BY_TEXT).map(([text, scanCode]) => (
            <KeyButton
              key={text}
              physicalKey={createKey(0, { scanCode, deviceId })}
              className={styles.cap}
            >
              {text}
            </KeyButton>
          ))}
        </div>
        <div className={styles.thumbButtons}>
          <KeyButton
            label="Mouse back"
            physicalKey={createKey('BACK', { deviceId })}
            className={styles.cap}
          >
            <ChevronLeft size={14} />
          </KeyButton>
          <KeyButton
            label="Mouse forward"
            physicalKey={createKey('FORWARD', { deviceId })}
            className={styles.cap}
          >
            <ChevronRight size={14} />
          </KeyButton>
        </div>
      </div>
    </DeviceCard>
  );
}
