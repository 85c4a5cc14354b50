import { formatCount } from '../../../services/common/format';
import { phone, usePhoneState } from '../standIn';
import appStyles from './App.module.css';
import styles from './GameApp.module.css';

function Asteroid() {
  return (
    <svg viewBox="0 0 200 200">
      <path d="M30 96 58 62l54-8 48 26 16 50-30 44-58 12-48-28z" fill="#4a4270" />
      <path d="m176 130-30 44-58 12-48-28 62 2z" fill="#352f57" />
      <ellipse cx="62" cy="122" rx="13" ry="9" fill="#352f57" />
      <ellipse cx="138" cy="124" rx="9" ry="6" fill="#352f57" />
      <path d="m88 104-10-58 22-32 20 34-8 56z" fill="#6fe3e1" />
      <path d="m100 14 20 34-8 56h-12z" fill="#35b3c4" />
      <path d="m114 104 14-42 26-12-2 30-22 28z" fill="#ff9bd0" />
      <path d="M86 106 54 86l-4-24 22 8z" fill="#ffd27a" />
    </svg>
  );
}

export function GameApp() {
  const score = usePhoneState((state) => state.gameScore);
  return (
    <main aria-label="Star Miner" className={`${appStyles.window} ${styles.space}`}>
      <h2 className={appStyles.title}>Star Miner</h2>
      <p className={styles.score}>{formatCount(score, 'crystal')}</p>
      <button
        aria-label="Mine"
        className={styles.asteroid}
        onClick={() => phone.setState({ gameScore: score + 1 })}
      >
        <Asteroid />
      </button>
      <p>Every tap mines a crystal.</p>
    </main>
  );
}
