import { useServiceState } from '../../hooks/useServiceState';
import { listDeviceChoices, type NamedDevice } from '../../services/editor/deviceChoices';
import { ChoiceRow, Column, Field } from '../ui';

type DeviceFieldProps = {
  value: Partial<NamedDevice>;
  error?: string;
  onChange(device: NamedDevice): void;
};

export function DeviceField({ value, error, onChange }: DeviceFieldProps) {
  const externalDevices = useServiceState((state) =>
    state.inputDevices.filter((device) => device.isExternal),
  );
  const choices = listDeviceChoices(externalDevices, [value]);
  return (
    <Field
      label="Device"
      hint="Connect a gamepad, keyboard or remote to see it here."
      error={error}
    >
      <Column $gap="none" role="radiogroup" aria-label="Device">
        {choices.map(({ device, isConnected }) => (
          <ChoiceRow
            key={device.deviceId}
            role="radio"
            title={device.deviceName}
            subtitle={isConnected ? undefined : 'Not connected'}
            isChecked={device.deviceId === value.deviceId}
            onPress={() => onChange(device)}
          />
        ))}
      </Column>
    </Field>
  );
}
