import { Card } from '../panel/Card';
import { Segments } from '../panel/Controls';
import controlStyles from '../panel/Controls.module.css';
import { type ClickMode, pressKeys, setClickMode, useClickMode } from './clickMode';
import styles from './Devices.module.css';
import { useHoldHandlers } from './useHoldHandlers';

const MODE_OPTIONS = [
  ['PRESS', 'One at a time'],
  ['LATCH', 'Keep held'],
  ['SELECT', 'Together'],
] as const;

const HINTS: Record<ClickMode, string> = {
  PRESS: 'A key is down for as long as you hold the click.',
  LATCH: 'A key stays down until you click it again.',
  SELECT: 'Click keys to pick them, then press them at the same instant.',
};

export function ClickModeCard() {
  const { mode, selectedKeys } = useClickMode();
  const holdHandlers = useHoldHandlers(() => pressKeys(selectedKeys));
  return (
    <Card title="Several keys">
      <Segments
        label="What a click on a key does"
        options={MODE_OPTIONS}
        value={mode}
        onChange={setClickMode}
      />
      <div className={styles.modeDetails}>
        <p className={controlStyles.hint}>{HINTS[mode]}</p>
        {mode === 'SELECT' && (
          <button
            {...holdHandlers}
            disabled={selectedKeys.length === 0}
            className={controlStyles.softButton}
          >
            Press together
          </button>
        )}
      </div>
    </Card>
  );
}
