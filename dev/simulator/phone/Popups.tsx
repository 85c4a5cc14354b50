import PhoneIcon from 'lucide-react-native/icons/phone';
import PhoneOff from 'lucide-react-native/icons/phone-off';
import Volume2 from 'lucide-react-native/icons/volume-2';
import VolumeX from 'lucide-react-native/icons/volume-x';

import { getStreamVolume } from '../../../test/stand-in/phone/selectors';
import { phone, usePhoneEffect, useWholePhoneState } from '../standIn';
import styles from './Popups.module.css';
import { useTransientEffect } from './useTransientEffect';

const SHORT_DURATION_MS = 2000;
const LONG_DURATION_MS = 3500;

export function Toast() {
  const newestToast = usePhoneEffect((effects) => effects.toast);
  const toast = useTransientEffect(
    newestToast,
    newestToast?.isLong ? LONG_DURATION_MS : SHORT_DURATION_MS,
  );
  return (
    toast && (
      <p data-testid="phone-toast" className={styles.toast}>
        {toast.text}
      </p>
    )
  );
}

export function VolumePanel() {
  const state = useWholePhoneState();
  const newestPanel = usePhoneEffect((effects) => effects.volumePanel);
  const panel = useTransientEffect(newestPanel, SHORT_DURATION_MS);
  if (!panel) return null;

  const { index, maxIndex, isMuted } = getStreamVolume(state, panel.stream);
  const level = isMuted ? 0 : index;
  return (
    <div
      role="meter"
      aria-label="Volume bar"
      aria-valuenow={level}
      aria-valuemax={maxIndex}
      className={styles.volumePanel}
    >
      {level}
      <div className={styles.volumeTrack}>
        <div style={{ height: `${(100 * level) / maxIndex}%` }} />
      </div>
      {level === 0 ? <VolumeX size={18} /> : <Volume2 size={18} />}
    </div>
  );
}

export function CallBanner() {
  const { isRinging, isInCall } = useWholePhoneState();
  if (!isRinging && !isInCall) return null;
  return (
    <div className={styles.callBanner}>
      <p>{isRinging ? 'Sam is calling' : 'Call in progress'}</p>
      <button
        aria-label="End call"
        onClick={() => phone.setState({ isRinging: false, isInCall: false })}
      >
        <PhoneOff size={18} />
      </button>
      {isRinging && (
        <button
          aria-label="Answer call"
          className={styles.answer}
          onClick={() => phone.setState({ isRinging: false, isInCall: true })}
        >
          <PhoneIcon size={18} />
        </button>
      )}
    </div>
  );
}
