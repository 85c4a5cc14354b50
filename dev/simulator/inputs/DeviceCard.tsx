import type { PropsWithChildren } from 'react';

import type { InputDevice } from '../../../services/input/serviceState';
import { isDeviceConnected } from '../../../test/stand-in/phone/selectors';
import { Card } from '../panel/Card';
import { phone, usePhoneState } from '../standIn';
import { Switch } from '../Switch';
import styles from './Devices.module.css';

type SwitchedCardProps = PropsWithChildren<{
  title: string;
  isOn: boolean;
  onChange(isOn: boolean): void;
}>;

export function SwitchedCard({ title, isOn, onChange, children }: SwitchedCardProps) {
  const connectionSwitch = (
    <Switch isCompact label={`${title} connected`} isOn={isOn} onChange={onChange} />
  );
  return (
    <Card title={title} accessory={connectionSwitch}>
      <fieldset disabled={!isOn} className={styles.device}>
        {children}
      </fieldset>
    </Card>
  );
}

export function DeviceCard({
  title,
  device,
  children,
}: PropsWithChildren<{ title: string; device: InputDevice }>) {
  const isConnected = usePhoneState((state) => isDeviceConnected(state, device.id));
  return (
    <SwitchedCard
      title={title}
      isOn={isConnected}
      onChange={(isOn) => phone.setDeviceConnected(device, isOn)}
    >
      {children}
    </SwitchedCard>
  );
}
