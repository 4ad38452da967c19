/** Checks the output of `npm run build`. */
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

  it('holds the https:// address in EXPO_PUBLIC_API_URL', () => {
    const apiUrl = process.env.EXPO_PUBLIC_API_URL;

    expect(apiUrl).toMatch(/^https:\/\//);
    expect(readFileSync(bundlePath).includes(apiUrl)).toBe(true);
  });

  it('is under 5.5 MB', () => {
    expect(statSync(bundlePath).size).toBeLessThan(MAX_BUNDLE_BYTE_COUNT);
  });
});
