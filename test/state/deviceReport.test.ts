import { createDeviceReport } from '../../services/state/deviceReport';
import { subscribeToPhone } from '../../services/state/phoneStore';
import { createTestDevice, launchApp } from '../support/launchApp';

const DEVICE_INFO = { model: 'Acme Phone 3', androidVersion: '16', appVersion: '1.2.3' };

async function createReportAfterKeys(...keys) {
  const device = createTestDevice();
  const { phoneStore } = await launchApp(device);
  subscribeToPhone(phoneStore, device.input);
  const [, emitKey] = device.input.addListener.mock.calls.find(([name]) => name === 'key');
  for (const key of keys) emitKey({ deviceId: 'descriptor', deviceName: 'Acme Pad', ...key });
  return createDeviceReport(DEVICE_INFO, phoneStore.getState());
}

test('the report names the model and the versions', async () => {
  expect(await createReportAfterKeys()).toContain(
    'Phone: Acme Phone 3\nAndroid: 16 (API 36)\nKnurl: 1.2.3',
  );
});

test('the report names the last unrecognised key, not a known key after it', async () => {
  const report = await createReportAfterKeys(
    { keyCode: 9000, scanCode: 1 },
    { keyCode: 0, scanCode: 250 },
    { keyCode: 25, scanCode: 114 },
  );

  expect(report).toContain('Last unrecognised key: key code 0, scan code 250, from Acme Pad');
});

test('a fingerprint swipe is not an unrecognised key', async () => {
  const report = await createReportAfterKeys({ keyCode: 0, scanCode: 0, fingerprintGesture: 'UP' });

  expect(report).toContain('Last unrecognised key: none seen');
});
