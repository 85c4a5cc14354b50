import { ClickModeCard } from '../inputs/ClickModeCard';
import { FingerprintSensor } from '../inputs/FingerprintSensor';
import { Gamepad } from '../inputs/Gamepad';
import { Headset } from '../inputs/Headset';
import { Keyboard } from '../inputs/Keyboard';
import { Mouse } from '../inputs/Mouse';
import { ActivityCard } from './ActivityCard';
import styles from './Panel.module.css';
import { PanelHeader } from './PanelHeader';
import { PhoneStateCard } from './PhoneStateCard';
import { ServiceCard } from './ServiceCard';

export function Panel() {
  return (
    <aside aria-label="Simulator" className={styles.panel}>
      <PanelHeader />
      <div className={styles.columns}>
        <div className={styles.column}>
          <Gamepad />
          <div className={styles.smallDevices}>
            <Headset />
            <Mouse />
            <FingerprintSensor />
          </div>
          <Keyboard />
          <ClickModeCard />
        </div>
        <div className={styles.column}>
          <ActivityCard />
          <ServiceCard />
          <PhoneStateCard />
        </div>
      </div>
    </aside>
  );
}
