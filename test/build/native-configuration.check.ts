/** Checks the native configuration that app.json and its plugins generate. */
import { execFileSync } from 'node:child_process';
import { existsSync, readFileSync } from 'node:fs';

import { DEFAULT_THEME_NAME, PALETTES } from '@/constants/palettes';
import { dependencies } from '@/package.json';

const { android, ios } = JSON.parse(
  execFileSync('npx', ['expo', 'config', '--type', 'introspect', '--json'], { encoding: 'utf8' }),
)._internal.modResults;

function listLibraryPermissions() {
  return Object.keys(dependencies)
    .map((name) => `node_modules/${name}/android/src/main/AndroidManifest.xml`)
    .filter((path) => existsSync(path))
    .flatMap((path) => [
      ...readFileSync(path, 'utf8').matchAll(/<uses-permission[^>]*android:name="([^"]+)"/g),
    ])
    .map(([, name]) => name);
}

/** The app's and its npm libraries' permissions, less the blocked ones. Maven libraries are not visible here. */
function listMergedPermissions() {
  const names = new Set(listLibraryPermissions());
  for (const { $: attributes } of android.manifest.manifest['uses-permission']) {
    if (attributes['tools:node'] === 'remove') names.delete(attributes['android:name']);
    else names.add(attributes['android:name']);
  }
  return [...names].map((name) => name.replace('android.permission.', '')).sort();
}

function findResource(resources, name) {
  return resources.find(({ $: attributes }) => attributes.name === name);
}

describe('Android', () => {
  it('asks only for the permissions in use', () => {
    expect(listMergedPermissions()).toEqual([
      'ACCESS_NETWORK_STATE',
      'ACCESS_WIFI_STATE',
      // From Android 14, expo-screen-capture registers a callback at launch that requires it.
      'DETECT_SCREEN_CAPTURE',
      'INTERNET',
      'POST_NOTIFICATIONS',
      'RECEIVE_BOOT_COMPLETED',
      'SCHEDULE_EXACT_ALARM',
      'USE_BIOMETRIC',
      'USE_FINGERPRINT',
      'VIBRATE',
    ]);
  });

  it('has no backup, which would restore the records without their key', () => {
    expect(android.manifest.manifest.application[0].$['android:allowBackup']).toBe('false');
  });

  it('does not mirror the English screens in a right-to-left locale', () => {
    expect(findResource(android.strings.resources.string, 'ExpoLocalization_supportsRTL')._).toBe('false');
  });

  it('draws system dialogs in the default palette’s primary colour', () => {
    const { light, dark } = PALETTES[DEFAULT_THEME_NAME];
    const appTheme = findResource(android.styles.resources.style, 'AppTheme');

    expect(findResource(appTheme.item, 'colorAccent')._).toBe('@color/colorAccent');
    expect(findResource(android.colors.resources.color, 'colorAccent')._).toBe(light.primary);
    expect(findResource(android.colorsNight.resources.color, 'colorAccent')._).toBe(dark.primary);
  });
});

describe('iOS', () => {
  it('asks only for Face ID', () => {
    const usageKeys = Object.keys(ios.infoPlist).filter((key) => key.endsWith('UsageDescription'));

    expect(usageKeys).toEqual(['NSFaceIDUsageDescription']);
  });

  it('has no entitlement', () => {
    expect(ios.entitlements).toEqual({});
  });
});
