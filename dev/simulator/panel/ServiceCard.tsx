import { getSetting, SETTINGS_PAGES } from '../apps/settingsPages';
import { phone, useWholePhoneState } from '../standIn';
import { Switch } from '../Switch';
import { Card } from './Card';
import { Segments } from './Controls';
import styles from './Controls.module.css';

const SERVICE_OPTIONS = [
  ['RUNNING', 'Running'],
  ['STOPPED', 'Stopped'],
  ['CRASHED', 'Crashed'],
] as const;

const PERMISSION_PAGES = SETTINGS_PAGES.filter((page) => page !== 'ACCESSIBILITY');

export function ServiceCard() {
  const state = useWholePhoneState();
  return (
    <Card title="Service and permissions">
      <Segments
        label="Service"
        options={SERVICE_OPTIONS}
        value={state.service}
        onChange={(service) => phone.setState({ service })}
      />
      <div className={styles.switches}>
        {PERMISSION_PAGES.map((page) => {
          const { title, isOn, isDisabled, getChanges } = getSetting(state, page);
          return (
            <Switch
              key={page}
              label={title}
              isOn={isOn}
              isDisabled={isDisabled}
              onChange={(shouldBeOn) => phone.setState(getChanges(shouldBeOn))}
            />
          );
        })}
      </div>
    </Card>
  );
}
