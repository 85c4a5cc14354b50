import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import SkipBack from 'lucide-react-native/icons/skip-back';
import SkipForward from 'lucide-react-native/icons/skip-forward';

import type { MediaCommand } from '../../../services/actions/nativeCall';
import { performMediaCommand } from '../../../test/stand-in/phone/calls/media';
import { formatTrackPosition } from '../../../test/stand-in/phone/content';
import { getCurrentTrack } from '../../../test/stand-in/phone/selectors';
import { phone, useWholePhoneState } from '../standIn';
import appStyles from './App.module.css';
import styles from './MusicApp.module.css';

const HUE_STEP_DEGREES = 130;

function sendCommand(command: MediaCommand): void {
  phone.runOperation((context) => performMediaCommand(context, command));
}

export function MusicApp() {
  const state = useWholePhoneState();
  const { title, artist, durationMs } = getCurrentTrack(state);
  const { trackIndex, positionMs, speed } = state.player;
  const PlayIcon = state.playingApp ? Pause : Play;
  return (
    <main aria-label="Music" className={`${appStyles.window} ${styles.background}`}>
      <div className={styles.player}>
        <div
          className={styles.cover}
          style={{ filter: `hue-rotate(${trackIndex * HUE_STEP_DEGREES}deg)` }}
        />
        <div className={styles.details}>
          <h2 className={appStyles.title}>{title}</h2>
          <p>{artist}</p>
          <div className={styles.progress}>
            <div style={{ width: `${(100 * positionMs) / durationMs}%` }} />
          </div>
          <p className={styles.times}>
            <span>{formatTrackPosition(positionMs)}</span>
            <span>
              {state.playingApp ? 'Playing' : 'Paused'}
              {speed !== 1 && ` at ${speed}×`}
            </span>
            <span>{formatTrackPosition(durationMs)}</span>
          </p>
          <div className={styles.controls}>
            <button aria-label="Previous track" onClick={() => sendCommand('PREVIOUS')}>
              <SkipBack fill="currentColor" />
            </button>
            <button
              aria-label={state.playingApp ? 'Pause' : 'Play'}
              className={styles.play}
              onClick={() => sendCommand('TOGGLE')}
            >
              <PlayIcon size={26} fill="currentColor" />
            </button>
            <button aria-label="Next track" onClick={() => sendCommand('NEXT')}>
              <SkipForward fill="currentColor" />
            </button>
          </div>
        </div>
      </div>
    </main>
  );
}
