import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import { formatList } from '../../../services/common/format';
import { getGrantedAccesses } from '../../../test/stand-in/phone/accesses';
import { PACKAGES } from '../../../test/stand-in/phone/apps';
import type { PhoneNotification } from '../../../test/stand-in/phone/phoneState';
import { QUICK_SETTINGS_TILES } from '../../../test/stand-in/phone/quickSettings';
import appStyles from '../apps/App.module.css';
import { drawAppIcon } from '../apps/drawAppIcon';
import { AppGrid } from '../apps/HomeScreen';
import { phone, service, standIn, useWholePhoneState } from '../standIn';
import styles from './SystemPanel.module.css';

function Notification({
  packageName,
  title,
  text,
  children,
}: PhoneNotification & { children?: ReactNode }) {
  return (
    <div className={styles.notification}>
      <img src={drawAppIcon(packageName)} alt="" width={36} height={36} />
      <p>
        <span>{title}</span>
        {text}
      </p>
      {children}
    </div>
  );
}

function ServiceNotification() {
  const status = useStore(service.runtime, (runtime) => runtime.status);
  const isEnabled = useStore(
    service.files,
    ({ config }) => config?.settings.showServiceNotification,
  );
  if (!status || !isEnabled) return null;

  const { pause, activeLayers } = status;
  return (
    <Notification
      packageName={PACKAGES.knurl}
      title={pause ? 'Knurl is paused' : 'Knurl is running'}
      text={activeLayers.length > 0 ? `Layer: ${formatList(activeLayers)}` : ''}
    >
      <button onClick={() => standIn.input.setPaused(!pause)}>{pause ? 'Resume' : 'Pause'}</button>
    </Notification>
  );
}

export function SystemPanel() {
  const state = useWholePhoneState();
  const className = `${appStyles.window} ${styles.panel}`;
  if (state.systemPanel === 'RECENTS') {
    const recentPackages = [state.foregroundApp, state.callerApp, PACKAGES.knurl];
    return (
      <main aria-label="Recent apps" className={className}>
        <h2 className={appStyles.title}>Recent apps</h2>
        <AppGrid
          apps={state.installedApps.filter(({ packageName }) =>
            recentPackages.includes(packageName),
          )}
        />
      </main>
    );
  }
  return (
    <main aria-label="Notifications" className={className}>
      <div className={styles.tiles}>
        {QUICK_SETTINGS_TILES.map(({ label, field }) => (
          <button
            key={field}
            aria-pressed={state[field]}
            onClick={() => phone.setState({ [field]: !state[field] })}
          >
            {label}
          </button>
        ))}
      </div>
      {getGrantedAccesses(state).includes('NOTIFY') && <ServiceNotification />}
      {state.notifications.toReversed().map((notification, index) => (
        <Notification key={index} {...notification} />
      ))}
    </main>
  );
}
