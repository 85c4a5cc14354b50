import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { useState, useTransition } from 'react';

import { useServices } from '../../../hooks/useServices';
import { PACKAGES } from '../../../test/stand-in/phone/apps';
import { openApp } from '../../../test/stand-in/phone/calls/launchApp';
import { ALL_GRANTED } from '../../../test/stand-in/phone/phoneState';
import { storeSamples } from '../../samples/storeSamples';
import { drawAppIcon } from '../apps/drawAppIcon';
import { phone, resetToFreshInstall } from '../standIn';
import controlStyles from './Controls.module.css';
import styles from './Panel.module.css';

function LoadSamplesButton() {
  const services = useServices();
  const [isLoading, startLoading] = useTransition();

  async function loadSamples() {
    const limitViolation = await storeSamples(services);
    if (limitViolation) return phone.effects.addFeedItem('FAILURE', limitViolation);
    phone.runOperation(({ state }) => openApp(state, PACKAGES.knurl));
    phone.setState({ ...ALL_GRANTED, isScreenOn: true, isLocked: false });
    // The app reads storage only when it starts.
    location.assign('/');
  }

  return (
    <button
      title="Also turns on the service and grants every permission"
      disabled={isLoading}
      className={controlStyles.softButton}
      onClick={() => startLoading(loadSamples)}
    >
      <Sparkles size={16} /> Load sample key maps
    </button>
  );
}

export function PanelHeader() {
  const [isConfirmingReset, setIsConfirmingReset] = useState(false);
  return (
    <div className={styles.header}>
      <img src={drawAppIcon(PACKAGES.knurl)} alt="" width={46} height={46} />
      <div className={styles.brand}>
        <h1>
          Knurl <span>simulator</span>
        </h1>
        <p>Give every button a second job.</p>
      </div>
      <div className={styles.headerActions}>
        {isConfirmingReset ? (
          <button className={controlStyles.dangerButton} onClick={resetToFreshInstall}>
            Erase everything
          </button>
        ) : (
          <LoadSamplesButton />
        )}
        <button
          className={controlStyles.plainButton}
          onClick={() => setIsConfirmingReset(!isConfirmingReset)}
        >
          {!isConfirmingReset && <RotateCcw size={16} />}
          {isConfirmingReset ? 'Keep my data' : 'Reset phone'}
        </button>
      </div>
    </div>
  );
}
