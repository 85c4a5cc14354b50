import RotateCwSquare from 'lucide-react-native/icons/rotate-cw-square';
import type { CSSProperties } from 'react';

import { DEVICES } from '../../../test/stand-in/phone/devices';
import { createKey } from '../../../test/stand-in/phone/keys';
import { getScreen, isLandscape } from '../../../test/stand-in/phone/selectors';
import { KeyButton } from '../inputs/KeyButton';
import { phone, usePhoneEffect, useWholePhoneState } from '../standIn';
import styles from './PhoneFrame.module.css';
import { PhoneScreen } from './PhoneScreen';

const BUILT_IN_KEYS = [
  { androidName: 'VOLUME_UP', label: 'Volume up', text: 'Vol +' },
  { androidName: 'VOLUME_DOWN', label: 'Volume down', text: 'Vol -' },
  { androidName: 'POWER', label: 'Side key', text: 'Side' },
];

export function PhoneFrame() {
  const state = useWholePhoneState();
  const vibration = usePhoneEffect((effects) => effects.vibration);
  const { width, height, density } = getScreen(state);
  const variables = {
    '--display-width': `${width / density}px`,
    '--display-height': `${height / density}px`,
    '--torch-strength': state.isFlashlightOn ? 0.4 + (0.6 * state.flashlightPercent) / 100 : 0,
  } as CSSProperties;

  return (
    <div className={styles.stage} style={variables}>
      <div className={styles.torchLight} />
      <div className={styles.body} data-landscape={isLandscape(state)}>
        {vibration && <div key={vibration.id} className={styles.vibration} />}
        <PhoneScreen />
        <section aria-label="Phone buttons">
          <div className={styles.keys}>
            {BUILT_IN_KEYS.map(({ androidName, label, text }) => (
              <KeyButton
                key={androidName}
                physicalKey={createKey(androidName, { deviceId: DEVICES.builtIn.id })}
                label={label}
                className={styles.key}
              >
                <span>{text}</span>
              </KeyButton>
            ))}
          </div>
          <button
            aria-label="Rotate phone"
            title="Rotate phone"
            className={styles.rotate}
            onClick={() => phone.setState({ rotationDegrees: isLandscape(state) ? 0 : 90 })}
          >
            <RotateCwSquare size={16} />
          </button>
        </section>
      </div>
    </div>
  );
}
