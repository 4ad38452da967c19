import { readFile } from 'node:fs/promises';

import { openApp, test } from '../support/app';
import { captureState } from '../support/capture';

// The operating system draws the splash screen, so this page reproduces it from the plugin's options.
test('the splash screen', async ({ page }) => {
  const { plugins } = JSON.parse(await readFile('app.json', 'utf8')).expo;
  const [, splash] = plugins.find(([name]) => name === 'expo-splash-screen');
  const image = await readFile(splash.image, 'base64');
  await openApp(page);
  await page.setContent(`<html lang="en">
    <title>Splash screen</title>
    <style>
      body { display: grid; place-items: center; height: 100vh; margin: 0; background: ${splash.backgroundColor} }
      @media (prefers-color-scheme: dark) { body { background: ${splash.dark.backgroundColor} } }
    </style>
    <img alt="" width="${splash.imageWidth}" src="data:image/png;base64,${image}">
  </html>`);
  await captureState(page, 'splash/launch');
});
