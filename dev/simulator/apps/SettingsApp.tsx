import ArrowLeft from 'lucide-react-native/icons/arrow-left';

import { PACKAGES } from '../../../test/stand-in/phone/apps';
import { getAppLabel } from '../../../test/stand-in/phone/selectors';
import { phone, useWholePhoneState } from '../standIn';
import { Switch } from '../Switch';
import appStyles from './App.module.css';
import { drawAppIcon } from './drawAppIcon';
import styles from './SettingsApp.module.css';
import { getSetting, SETTINGS_PAGES } from './settingsPages';

function SettingsIndex() {
  const state = useWholePhoneState();
  return (
    <div className={styles.index}>
      {SETTINGS_PAGES.map((page) => {
        const { title, isOn } = getSetting(state, page);
        return (
          <button key={page} onClick={() => phone.setState({ settingsPage: page })}>
            {title} <span>{isOn ? 'On' : 'Off'}</span>
          </button>
        );
      })}
    </div>
  );
}

export function SettingsApp() {
  const state = useWholePhoneState();
  const { settingsPage = 'APP_INFO', callerApp } = state;
  const setting = settingsPage === 'APP_INFO' ? undefined : getSetting(state, settingsPage);
  return (
    <main aria-label="Android settings" className={`${appStyles.window} ${styles.settings}`}>
      <button className={styles.back} onClick={() => phone.pressNavigationButton('BACK')}>
        <ArrowLeft size={20} />
        {callerApp === PACKAGES.home ? 'Back' : `Back to ${getAppLabel(state, callerApp)}`}
      </button>
      <img src={drawAppIcon(PACKAGES.knurl)} alt="" width={52} height={52} />
      <p className={styles.note}>Android settings</p>
      <h2 className={styles.title}>{setting?.title ?? 'App info'}</h2>
      {setting ? (
        <>
          <div className={styles.mainSwitch}>
            <Switch
              label={setting.switchLabel}
              isOn={setting.isOn}
              isDisabled={setting.isDisabled}
              onChange={(isOn) => phone.setState(setting.getChanges(isOn))}
            />
          </div>
          <p className={styles.note}>{setting.note}</p>
        </>
      ) : (
        <SettingsIndex />
      )}
    </main>
  );
}
