import { execFileSync } from 'node:child_process';
import path from 'node:path';

import english from '../locales/en.json';
import korean from '../locales/ko.json';

let infoPlist;
let manifest;

beforeAll(() => {
  const output = execFileSync('npx', ['expo', 'config', '--type', 'introspect', '--json'], {
    cwd: path.join(__dirname, '..'),
    env: { ...process.env, EXPO_OFFLINE: '1' },
    encoding: 'utf8',
  });
  const { ios, android } = JSON.parse(output)._internal.modResults;
  infoPlist = ios.infoPlist;
  manifest = android.manifest.manifest;
});

describe('iOS', () => {
  const getPermissionKeys = (entries) =>
    Object.keys(entries)
      .filter((key) => key.endsWith('UsageDescription'))
      .sort();

  it('forbids cleartext traffic', () => {
    expect(infoPlist.NSAppTransportSecurity).toEqual({ NSAllowsArbitraryLoads: false });
  });

  it('declares only the contacts and photo library permissions', () => {
    expect(getPermissionKeys(infoPlist)).toEqual([
      'NSContactsUsageDescription',
      'NSPhotoLibraryUsageDescription',
    ]);
  });

  it.each([english, korean])('explains every permission in locale %#', (locale) => {
    expect(getPermissionKeys(locale.ios)).toEqual(getPermissionKeys(infoPlist));
  });
});

describe('Android', () => {
  it('forbids cleartext traffic', () => {
    expect(manifest.application[0].$['android:usesCleartextTraffic']).toBe('false');
  });

  it('excludes the credentials from backup and device transfer', () => {
    expect(manifest.application[0].$).toMatchObject({
      'android:allowBackup': 'false',
      'android:fullBackupContent': '@xml/secure_store_backup_rules',
      'android:dataExtractionRules': '@xml/secure_store_data_extraction_rules',
    });
  });

  it('declares only the permissions that the app uses', () => {
    const permissions = manifest['uses-permission']
      .filter((permission) => permission.$['tools:node'] !== 'remove')
      .map((permission) => permission.$['android:name'].replace('android.permission.', ''));

    // The image picker requests the two storage permissions below Android 13.
    expect(permissions.sort()).toEqual([
      'INTERNET',
      'READ_CONTACTS',
      'READ_EXTERNAL_STORAGE',
      'VIBRATE',
      'WRITE_EXTERNAL_STORAGE',
    ]);
  });
});
