import { PACKAGES } from '../../../test/stand-in/phone/apps';
import { getAppLabel } from '../../../test/stand-in/phone/selectors';
import { usePhoneState } from '../standIn';
import styles from './App.module.css';
import { drawAppIcon } from './drawAppIcon';
import { GameApp } from './GameApp';
import { HomeScreen } from './HomeScreen';
import { MusicApp } from './MusicApp';
import { NotesApp } from './NotesApp';
import { ReaderApp } from './ReaderApp';
import { SettingsApp } from './SettingsApp';

function SplashScreen({ packageName }: { packageName: string }) {
  const label = usePhoneState((state) => getAppLabel(state, packageName));
  return (
    <main aria-label={label} className={`${styles.window} ${styles.splash}`}>
      <img src={drawAppIcon(packageName)} alt="" />
      <h2 className={styles.title}>{label}</h2>
      <p>In the foreground</p>
    </main>
  );
}

export function ForegroundApp({ packageName }: { packageName: string }) {
  switch (packageName) {
    case PACKAGES.knurl:
      return null;
    case PACKAGES.home:
      return <HomeScreen />;
    case PACKAGES.music:
      return <MusicApp />;
    case PACKAGES.reader:
      return <ReaderApp />;
    case PACKAGES.notes:
      return <NotesApp />;
    case PACKAGES.game:
      return <GameApp />;
    case PACKAGES.settings:
      return <SettingsApp />;
    default:
      return <SplashScreen packageName={packageName} />;
  }
}
