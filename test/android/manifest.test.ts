import { XML } from 'expo/config-plugins';

import {
  findCaptures,
  MODULE_MANIFEST_PATH,
  MODULE_ROOT,
  readKotlinFile,
  readKotlinSources,
  readText,
} from './support/moduleFiles';

/** For each permission, text that the Kotlin sources contain if they use it. */
const PERMISSION_USAGES = {
  ACCESS_NOTIFICATION_POLICY: 'setInterruptionFilter',
  ACCESS_WIFI_STATE: 'isWifiEnabled',
  ANSWER_PHONE_CALLS: 'acceptRingingCall',
  BLUETOOTH: 'BluetoothManager',
  BLUETOOTH_ADMIN: 'BluetoothManager',
  BLUETOOTH_CONNECT: 'BluetoothManager',
  CALL_PHONE: 'placeCall',
  CHANGE_WIFI_STATE: 'setWifiEnabled',
  MODIFY_AUDIO_SETTINGS: 'isMicrophoneMute',
  POST_NOTIFICATIONS: '.notify(',
  SET_ALARM: 'startActivity',
  SYSTEM_ALERT_WINDOW: 'canDrawOverlays',
  USE_FINGERPRINT: 'fingerprintGestureController',
  VIBRATE: '.vibrate(',
  WAKE_LOCK: 'newWakeLock',
  WRITE_SETTINGS: 'Settings.System.putInt',
};

let manifest;

function listComponents() {
  const [application] = manifest.application;
  return ['activity', 'service', 'receiver', 'provider'].flatMap((tag) => application[tag] ?? []);
}

function getSimpleName(element) {
  return element.$['android:name'].split('.').at(-1);
}

function parseXmlResource(name) {
  return XML.parseXMLAsync(readText(MODULE_ROOT, `android/src/main/res/xml/${name}.xml`));
}

beforeAll(async () => {
  ({ manifest } = await XML.parseXMLAsync(readText(MODULE_MANIFEST_PATH)));
});

test('the module declares exactly the permissions that it uses', () => {
  const sources = readKotlinSources().join('\n');
  const usedPermissions = Object.keys(PERMISSION_USAGES).filter((name) =>
    sources.includes(PERMISSION_USAGES[name]),
  );
  expect(manifest['uses-permission'].map(getSimpleName).sort()).toEqual(usedPermissions);
});

test('every permission that is requested at run time is declared', () => {
  const requestedPermissions = findCaptures(
    readKotlinFile('engine/service/Access.kt'),
    /"android\.permission\.(\w+)"/g,
  );
  expect(requestedPermissions).not.toHaveLength(0);
  expect(manifest['uses-permission'].map(getSimpleName)).toEqual(
    expect.arrayContaining(requestedPermissions),
  );
});

test('launchable apps are visible through a query', () => {
  const categories = manifest.queries[0].intent.flatMap((intent) => intent.category ?? []);
  expect(categories.map(getSimpleName)).toContain('LAUNCHER');
});

test('an exported component is bound only by the system, or is disabled', () => {
  const guards = listComponents()
    .filter(({ $ }) => $['android:exported'] !== 'false')
    .map((component) => [
      getSimpleName(component),
      component.$['android:enabled'] === 'false' ? 'disabled' : component.$['android:permission'],
    ]);
  expect(Object.fromEntries(guards)).toStrictEqual({
    AssistantActivity: 'disabled',
    KnurlAccessibilityService: 'android.permission.BIND_ACCESSIBILITY_SERVICE',
    KnurlInputMethodService: 'android.permission.BIND_INPUT_METHOD',
    PauseTileService: 'android.permission.BIND_QUICK_SETTINGS_TILE',
  });
});

test.each(['cloud-backup', 'device-transfer'])('no app data goes into a %s', async (section) => {
  expect(manifest.application[0].$['android:dataExtractionRules']).toBe(
    '@xml/data_extraction_rules',
  );
  const [rules] = (await parseXmlResource('data_extraction_rules'))['data-extraction-rules'][
    section
  ];
  expect(rules.exclude.map(({ $ }) => $.domain)).toEqual([
    'root',
    'file',
    'database',
    'sharedpref',
    'external',
  ]);
});

describe('the accessibility service', () => {
  let attributes;

  beforeAll(async () => {
    attributes = (await parseXmlResource('accessibility_service'))['accessibility-service'].$;
  });

  test.each([
    'canControlMagnification',
    'canPerformGestures',
    'canRequestFilterKeyEvents',
    'canRequestFingerprintGestures',
    'canRetrieveWindowContent',
    'canTakeScreenshot',
  ])('declares %s', (capability) => {
    expect(attributes[`android:${capability}`]).toBe('true');
  });

  test('filters keys from the moment that it connects', () => {
    expect(attributes['android:accessibilityFlags'].split('|')).toContain(
      'flagRequestFilterKeyEvents',
    );
  });

  test('receives window events only, and none about text or clicks', () => {
    expect(attributes['android:accessibilityEventTypes']).toBe(
      'typeWindowStateChanged|typeWindowsChanged',
    );
  });
});
