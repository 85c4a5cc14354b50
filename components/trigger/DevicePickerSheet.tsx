import { useServiceState } from '../../hooks/useServiceState';
import {
  getDeviceLabel,
  listDeviceChoices,
  type NamedDevice,
} from '../../services/editor/deviceChoices';
import { ANY_DEVICE, type TriggerKey } from '../../services/model/trigger';
import { ChoiceRow, Column, Sheet } from '../ui';

type KeyDevice = Pick<TriggerKey, 'deviceId' | 'deviceName'>;

const ANY_DEVICE_CHOICE: KeyDevice = { deviceId: ANY_DEVICE, deviceName: undefined };

type DevicePickerSheetProps = {
  value: KeyDevice;
  /** The devices that the key arrived from while recording. */
  recordedDevices: readonly NamedDevice[];
  onSelect(device: KeyDevice): void;
  onClose(): void;
};

export function DevicePickerSheet({
  value,
  recordedDevices,
  onSelect,
  onClose,
}: DevicePickerSheetProps) {
  const connectedDevices = useServiceState((state) => state.inputDevices);
  const choices = listDeviceChoices(connectedDevices, [...recordedDevices, value]);

  function getSubtitle({ deviceId }: NamedDevice, isConnected: boolean) {
    if (!isConnected) return 'Not connected';
    const wasRecorded = recordedDevices.some((device) => device.deviceId === deviceId);
    return wasRecorded ? 'This key was recorded from it' : undefined;
  }

  function renderChoice(device: KeyDevice, subtitle: string | undefined) {
    return (
      <ChoiceRow
        key={device.deviceId}
        role="radio"
        title={getDeviceLabel(device)}
        subtitle={subtitle}
        isChecked={device.deviceId === value.deviceId}
        onPress={() => {
          onSelect(device);
          onClose();
        }}
      />
    );
  }

  return (
    <Sheet title="Device" onClose={onClose}>
      <Column $gap="none" role="radiogroup" aria-label="Device">
        {renderChoice(ANY_DEVICE_CHOICE, 'Works whichever device sends the key')}
        {choices.map(({ device, isConnected }) =>
          renderChoice(device, getSubtitle(device, isConnected)),
        )}
      </Column>
    </Sheet>
  );
}
