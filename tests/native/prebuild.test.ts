import { cpSync, readFileSync, symlinkSync } from 'node:fs';
import { join, resolve } from 'node:path';

import { runExpo } from '@dev/scripts/runExpo';

import { createSuiteDirectory } from './createSuiteDirectory';

const COPIED_PATHS = [
  'app.json',
  'package.json',
  'src/assets/images',
  'src/i18n/fr/permissions.json',
];

const projectDirectory = createSuiteDirectory();

/** Removes the white space between XML elements. */
function readGeneratedFile(path: string): string {
  return readFileSync(join(projectDirectory, path), 'utf8').replace(/>\s+</g, '><');
}

// Prebuild rewrites package.json, so it runs on a copy.
beforeAll(() => {
  COPIED_PATHS.forEach((path) => cpSync(path, join(projectDirectory, path), { recursive: true }));
  symlinkSync(resolve('node_modules'), join(projectDirectory, 'node_modules'), 'junction');
  const templatePath = resolve('node_modules/expo/template.tgz');
  runExpo(['prebuild', '--no-install', `--template=${templatePath}`], projectDirectory);
});

describe('AndroidManifest.xml', () => {
  const readManifest = () => readGeneratedFile('android/app/src/main/AndroidManifest.xml');

  function listRequestedPermissions(): string[] {
    return Array.from(readManifest().matchAll(/<uses-permission [^>]*permission\.(\w+)[^>]*>/g))
      .filter(([element]) => !element.includes('tools:node="remove"'))
      .map(([, name]) => String(name));
  }

  test.each([
    'ACCESS_FINE_LOCATION',
    'BLUETOOTH_CONNECT',
    'BLUETOOTH_SCAN',
    'CAMERA',
    'FOREGROUND_SERVICE_LOCATION',
    'INTERNET',
    'POST_NOTIFICATIONS',
    'RECEIVE_BOOT_COMPLETED',
  ])('requests %s', (permission) => {
    expect(listRequestedPermissions()).toContain(permission);
  });

  test.each(['ACCESS_BACKGROUND_LOCATION', 'RECORD_AUDIO', 'SYSTEM_ALERT_WINDOW'])(
    'does not request %s',
    (permission) => {
      expect(listRequestedPermissions()).not.toContain(permission);
    },
  );

  test('keeps the data out of cloud backups', () => {
    expect(readManifest()).toContain('android:allowBackup="false"');
  });

  test('allows WMS servers without TLS', () => {
    expect(readManifest()).toContain('android:usesCleartextTraffic="true"');
  });

  test('allows every orientation', () => {
    expect(readManifest()).toContain('android:screenOrientation="unspecified"');
  });
});

describe('Info.plist', () => {
  const readInfoPlist = () => readGeneratedFile('ios/Jalon/Info.plist');

  test.each(['location', 'bluetooth-central'])('declares the %s background mode', (mode) => {
    const backgroundModes = /UIBackgroundModes<\/key><array>.*?<\/array>/.exec(readInfoPlist());

    expect(backgroundModes?.[0]).toContain(`<string>${mode}</string>`);
  });

  describe.each([
    'BluetoothAlways',
    'Camera',
    'LocalNetwork',
    'LocationAlwaysAndWhenInUse',
    'LocationWhenInUse',
    'PhotoLibrary',
  ])('the %s permission', (name) => {
    const key = `NS${name}UsageDescription`;

    test('has an English text', () => {
      expect(readInfoPlist()).toContain(`<key>${key}</key><string>Jalon `);
    });

    test('has a French text', () => {
      const frenchTexts = readGeneratedFile('ios/Jalon/Supporting/fr.lproj/InfoPlist.strings');

      expect(frenchTexts).toMatch(new RegExp(`${key}"? = "Jalon `));
    });
  });

  test('does not ask for the microphone', () => {
    expect(readInfoPlist()).not.toContain('NSMicrophoneUsageDescription');
  });

  test('allows WMS servers without TLS', () => {
    expect(readInfoPlist()).toContain('<dict><key>NSAllowsArbitraryLoads</key><true/></dict>');
  });

  test('allows landscape', () => {
    expect(readInfoPlist()).toContain('UIInterfaceOrientationLandscapeLeft');
  });
});
