import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';

import type { InstalledApp } from '../../../services/input/InputService';
import { PACKAGES } from '../../../test/stand-in/phone/apps';
import { openApp } from '../../../test/stand-in/phone/calls/launchApp';
import { phone, usePhoneState } from '../standIn';
import { useWallTime } from '../useWallTime';
import appStyles from './App.module.css';
import { drawAppIcon } from './drawAppIcon';
import styles from './HomeScreen.module.css';

const DOCK_PACKAGES: string[] = [PACKAGES.knurl, PACKAGES.music, PACKAGES.reader, PACKAGES.notes];

function isInDock({ packageName }: InstalledApp): boolean {
  return DOCK_PACKAGES.includes(packageName);
}

export function AppGrid({ apps }: { apps: InstalledApp[] }) {
  return (
    <div className={styles.grid}>
      {apps.map(({ packageName, label }) => (
        <button
          key={packageName}
          onClick={() => phone.runOperation(({ state }) => openApp(state, packageName))}
        >
          <img src={drawAppIcon(packageName)} alt="" />
          {label}
        </button>
      ))}
    </div>
  );
}

function Clock() {
  const time = useWallTime('H:mm');
  const date = useWallTime('EEEE d MMMM');
  return (
    <p className={styles.clock}>
      <span>{time}</span>
      {date}
    </p>
  );
}

export function HomeScreen() {
  const apps = usePhoneState((state) => state.installedApps);
  return (
    <main aria-label="Home screen" className={`${appStyles.window} ${styles.wallpaper}`}>
      <Clock />
      <AppGrid apps={apps.filter((app) => !isInDock(app))} />
      <div className={styles.dock}>
        <AppGrid apps={apps.filter(isInDock)} />
      </div>
    </main>
  );
}

export function LockScreen() {
  return (
    <main aria-label="Lock screen" className={`${appStyles.window} ${styles.wallpaper}`}>
      <Clock />
      <button className={styles.unlock} onClick={() => phone.setState({ isLocked: false })}>
        <LockKeyhole size={18} /> Unlock
      </button>
    </main>
  );
}
