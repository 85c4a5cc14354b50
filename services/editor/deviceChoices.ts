import type { InputDevice } from '../input/serviceState';
import { ANY_DEVICE } from '../model/trigger';

export type NamedDevice = { deviceId: string; deviceName: string };

export function getDeviceLabel({ deviceId, deviceName }: Partial<NamedDevice>): string {
  return deviceId === ANY_DEVICE ? 'Any input device' : deviceName || 'Unnamed device';
}

/** Lists `knownDevices`, connected or not, and then the other connected devices. */
export function listDeviceChoices(
  connectedDevices: readonly InputDevice[],
  knownDevices: readonly Partial<NamedDevice>[],
): { device: NamedDevice; isConnected: boolean }[] {
  const namesById = new Map([
    ...knownDevices.map(({ deviceId = ANY_DEVICE, deviceName }) => [deviceId, deviceName] as const),
    ...connectedDevices.map(({ id, name }) => [id, name] as const),
  ]);
  namesById.delete(ANY_DEVICE);
  return [...namesById].map(([deviceId, deviceName]) => ({
    device: { deviceId, deviceName: getDeviceLabel({ deviceId, deviceName }) },
    isConnected: connectedDevices.some(({ id }) => id === deviceId),
  }));
}
