import type { CSSProperties } from 'react';

import { DEVICES } from '../../../test/stand-in/phone/devices';
import { createKey } from '../../../test/stand-in/phone/keys';
import { getScreen, isLandscape } from '../../../test/stand-in/phone/selectors';
import { KeyButton } from '../inputs/KeyButton';
import { usePhoneEffect, useWholePhoneState } from '../standIn';
import styles from './PhoneFrame.module.css';
import { PhoneScreen } from './PhoneScreen';

const BUILT_IN = { deviceId: DEVICES.builtIn.id };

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
        <section aria-label="Phone buttons" className={styles.keys}>
          <KeyButton physicalKey={createKey('VOLUME_UP', BUILT_IN)} className={styles.key} />
          <KeyButton physicalKey={createKey('VOLUME_DOWN', BUILT_IN)} className={styles.key} />
          <KeyButton
            physicalKey={createKey('POWER', BUILT_IN)}
            label="Side key"
            className={styles.key}
          >
            Side
          </KeyButton>
        </section>
      </div>
    </div>
  );
}
