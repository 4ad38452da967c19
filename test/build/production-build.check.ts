/** Checks the output of `npm run build`, and the native configuration. */
import { execFileSync } from 'node:child_process';
import { readFileSync, statSync } from 'node:fs';

const MAX_BUNDLE_BYTE_COUNT = 5_500_000;

function readJson(path) {
  return JSON.parse(readFileSync(path, 'utf8'));
}

describe.each(['ios', 'android'])('the %s bundle', (platform) => {
  const bundlePath = `dist/${readJson('dist/metadata.json').fileMetadata[platform].bundle}`;

  it('holds modules only from the production directories', () => {
    const modulePaths = readJson(`${bundlePath}.map`).sources;
    const directoryNames = new Set(modulePaths.flatMap((path) => path.match(/^\/([^/?]+)\//)?.[1] ?? []));

    expect([...directoryNames].sort()).toEqual([
      'adapters',
      'app',
      'components',
      'constants',
      'lib',
      'node_modules',
      'store',
    ]);
  });

  it('is under 5.5 MB', () => {
    expect(statSync(bundlePath).size).toBeLessThan(MAX_BUNDLE_BYTE_COUNT);
  });
});

describe('the native configuration', () => {
  const config = JSON.parse(
    execFileSync('npx', ['expo', 'config', '--type', 'introspect', '--json'], { encoding: 'utf8' }),
  );

  it('asks Android only for the permissions in use', () => {
    const permissionNames = config.android.permissions.map((name) => name.replace('android.permission.', ''));

    expect(permissionNames.sort()).toEqual([
      'INTERNET',
      'SCHEDULE_EXACT_ALARM',
      'USE_BIOMETRIC',
      'USE_FINGERPRINT',
    ]);
  });

  it('asks iOS only for Face ID', () => {
    const usageKeys = Object.keys(config.ios.infoPlist).filter((key) => key.endsWith('UsageDescription'));

    expect(usageKeys).toEqual(['NSFaceIDUsageDescription']);
  });
});
