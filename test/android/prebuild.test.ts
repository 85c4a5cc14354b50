import { AndroidConfig } from 'expo/config-plugins';
import { execFileSync } from 'node:child_process';
import { cpSync, mkdtempSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import appConfig from '../../app.config';
import { PROJECT_ROOT } from '../../dev/scripts/kotlin/paths';
import { MODULE_ROOT, readText } from './support/moduleFiles';

const PREBUILD_TIMEOUT_MS = 300_000;
const { getMainActivityOrThrow, getMainApplicationOrThrow, readAndroidManifestAsync } =
  AndroidConfig.Manifest;
const { getPermissions } = AndroidConfig.Permissions;

function runNodeScript(...args) {
  return execFileSync(process.execPath, args, {
    cwd: PROJECT_ROOT,
    encoding: 'utf8',
    stdio: 'pipe',
  });
}

describe('expo prebuild', () => {
  let projectDirectory;

  function readManifest(sourceSet) {
    return readAndroidManifestAsync(
      path.join(projectDirectory, 'android/app/src', sourceSet, 'AndroidManifest.xml'),
    );
  }

  async function listRemovedPermissions(sourceSet) {
    const { manifest } = await readManifest(sourceSet);
    return manifest['uses-permission']
      .filter((permission) => permission.$['tools:node'] === 'remove')
      .map((permission) => permission.$['android:name']);
  }

  beforeAll(() => {
    projectDirectory = mkdtempSync(path.join(tmpdir(), 'knurl-prebuild-'));
    for (const name of ['app.config.ts', 'package.json', 'assets', 'plugins']) {
      cpSync(path.join(PROJECT_ROOT, name), path.join(projectDirectory, name), { recursive: true });
    }
    symlinkSync(
      path.join(PROJECT_ROOT, 'node_modules'),
      path.join(projectDirectory, 'node_modules'),
      'junction',
    );
    const prebuildArgs = ['prebuild', projectDirectory, '--platform', 'android', '--no-install'];
    runNodeScript(require.resolve('tsx/cli'), 'dev/scripts/expo.ts', ...prebuildArgs);
  }, PREBUILD_TIMEOUT_MS);

  afterAll(() => rmSync(projectDirectory, { recursive: true }));

  test('sets the application id', () => {
    expect(readText(projectDirectory, 'android/app/build.gradle')).toContain(
      "applicationId 'app.knurl'",
    );
  });

  test('requires Android 8', () => {
    expect(readText(projectDirectory, 'android/gradle.properties')).toContain(
      'android.minSdkVersion=26',
    );
  });

  test('removes the INTERNET permission from release builds', async () => {
    expect(await listRemovedPermissions('release')).toEqual(['android.permission.INTERNET']);
  });

  test('lets debug builds reach Metro', async () => {
    const application = (await readManifest('debug')).manifest.application[0];
    expect(getPermissions(await readManifest('main'))).toContain('android.permission.INTERNET');
    expect(application.$['android:usesCleartextTraffic']).toBe('true');
  });

  test('removes the storage permissions from every build', async () => {
    expect(await listRemovedPermissions('main')).toEqual([
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
    ]);
  });

  test('turns cloud backup off', async () => {
    const application = getMainApplicationOrThrow(await readManifest('main'));
    expect(application.$['android:allowBackup']).toBe('false');
  });

  test('exposes the main activity to the launcher only', async () => {
    const activity = getMainActivityOrThrow(await readManifest('main'));
    const categories = activity['intent-filter'].flatMap((filter) => filter.category);
    expect(categories.map((category) => category.$['android:name'])).toEqual([
      'android.intent.category.LAUNCHER',
    ]);
  });

  test('allows both orientations', async () => {
    const activity = getMainActivityOrThrow(await readManifest('main'));
    expect(activity.$['android:screenOrientation']).toBe('unspecified');
  });

  test('keeps the activity when a keyboard or a gamepad connects', async () => {
    const activity = getMainActivityOrThrow(await readManifest('main'));
    expect(activity.$['android:configChanges'].split('|')).toEqual(
      expect.arrayContaining(['keyboard', 'keyboardHidden', 'navigation']),
    );
  });
});

test('the config keeps a scheme, without which expo-linking throws when a release build starts', () => {
  expect(appConfig.scheme).toBe('knurl');
});

test('autolinking finds the module and its classes', () => {
  const autolinkingScript = require.resolve('expo/bin/autolinking');
  const { modules } = JSON.parse(
    runNodeScript(autolinkingScript, 'resolve', '--platform', 'android', '--json'),
  );
  expect(modules.flatMap(({ projects }) => projects)).toContainEqual(
    expect.objectContaining({
      sourceDir: path.join(MODULE_ROOT, 'android'),
      modules: [
        expect.objectContaining({ classifier: 'app.knurl.android.bridge.InputServiceModule' }),
        expect.objectContaining({ classifier: 'app.knurl.android.bridge.DpadModule' }),
      ],
    }),
  );
});
