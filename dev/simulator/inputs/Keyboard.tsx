import { DEVICES } from '../../../test/stand-in/phone/devices';
import { createKey } from '../../../test/stand-in/phone/keys';
import controlStyles from '../panel/Controls.module.css';
import { DeviceCard } from './DeviceCard';
import styles from './Devices.module.css';
import { KeyButton } from './KeyButton';

const KEYS = ['CTRL_LEFT', 'SHIFT_LEFT', 'W', 'A', 'S', 'D', 'F5', 'SPACE'].map((androidName) =>
  createKey(androidName),
);

export function Keyboard() {
  return (
    <DeviceCard title="Keyboard" device={DEVICES.keyboard}>
      <div className={styles.keyboard}>
        {KEYS.map((key) => (
          <KeyButton key={key.keyCode} physicalKey={key} className={styles.cap} />
        ))}
      </div>
      <p className={controlStyles.hint}>Your own keyboard is plugged in too: press any key.</p>
    </DeviceCard>
  );
}
