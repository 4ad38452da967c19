import { randomUUID } from 'node:crypto';

import { navigateTo, openApp, openAsMember, pressButton, saveRecords, test } from '../support/app';
import { captureState, SCREENSHOT_TIME } from '../support/capture';

function buildPlanItems(lines) {
  return lines.map(([section, text, phoneNumber = null]) => ({
    type: 'safetyPlanItem',
    id: randomUUID(),
    deleted: false,
    createdAt: new Date().toISOString(),
    content: { section, text, phoneNumber },
  }));
}

function chooseRegion(page, regionCode) {
  return page.evaluate((code) => demo.stores.hotlines.chooseRegion(code), regionCode);
}

test('the Consultation Desk', async ({ page }) => {
  await openApp(page);
  await navigateTo(page, '/help');
  await captureState(page, 'help/desk-signed-out');
  await page.evaluate(() => {
    demo.services.urlOpener.openUrl = async () => false;
  });
  await pressButton(page, 'Call 911');
  await captureState(page, 'help/no-dialer');
  await pressButton(page, 'Close');
  await pressButton(page, 'United States, change country');
  await captureState(page, 'help/region-picker');
  await page.getByRole('radio', { name: 'Somewhere else' }).click();
  await page.getByText('You don’t have to handle this alone').scrollIntoViewIfNeeded();
  await captureState(page, 'help/unlisted-region');
  await chooseRegion(page, 'JP');
  await captureState(page, 'help/two-emergency-numbers');
  await chooseRegion(page, 'ZA');
  await captureState(page, 'help/hours-not-confirmed');
});

test('the under-13 notice', async ({ page }) => {
  await openApp(page);
  await page.evaluate(() => demo.stores.onboarding.recordAgeCheck(false));
  await captureState(page, 'help/under-13');
});

test('the safety plan', async ({ page }) => {
  await openAsMember(page, { now: SCREENSHOT_TIME, dayCount: 0 });
  await pressButton(page, 'Help');
  await captureState(page, 'help/desk');
  await pressButton(page, /^My safety plan/);
  await captureState(page, 'help/plan-empty');
  await pressButton(page, 'Add something that helps');
  await captureState(page, 'help/plan-new-line');
  await pressButton(page, 'Close');
  await saveRecords(
    page,
    buildPlanItems([
      ['warningSigns', 'I stop answering messages'],
      ['warningSigns', 'I’m still awake at 3'],
      ['copingStrategies', 'A warm shower'],
      ['copingStrategies', 'Sitting in the kitchen with the radio on'],
      ['contacts', 'My sister', '(202) 555-0123'],
    ]),
  );
  await pressButton(page, 'Done editing What helps');
  await captureState(page, 'help/plan');
  await pressButton(page, 'Edit People I can call');
  await pressButton(page, 'Edit My sister');
  await page.getByRole('textbox', { name: /^Phone number/ }).fill('ask Mum');
  await pressButton(page, 'Save');
  await captureState(page, 'help/plan-invalid-number');
  await pressButton(page, 'Close');
  await saveRecords(
    page,
    buildPlanItems([['contacts', 'My friend next door '.repeat(10), '+44 7700 900123']]),
  );
  await captureState(page, 'help/plan-editing-longest-text', { extraHeight: 200 });
});

test('the crash screen', async ({ page }) => {
  await openAsMember(page, { now: SCREENSHOT_TIME, dayCount: 0 });
  await page.evaluate(() => {
    // React logs the error that this test provokes, and the development overlay would cover the screen.
    console.error = () => undefined;
    demo.getMember().repository.collections.setState({ safetyPlanItem: null });
  });
  await navigateTo(page, '/safety-plan');
  await page.getByRole('button', { name: 'Try again' }).waitFor();
  await captureState(page, 'help/crash');
});
