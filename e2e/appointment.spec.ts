import { expect, type Page } from '@playwright/test';

import { listDatesEndingOn } from '@/lib/app-date';
import {
  buildHabit,
  buildHabitCheck,
  buildJournalSession,
  buildMoodEntry,
  NOW,
  TODAY,
} from '@/test/builders';

import { navigateTo, openAsMember, pressButton, saveRecords, setOffline, test } from './support/app';

/** WebKit prints 1.25 px per point where Chromium prints 1.33, so the same HTML is larger on iOS. */
const IOS_PRINT_SCALE = 16 / 15;
const PRINT_SETTINGS = [
  { name: 'a4', format: 'A4', scale: 1 },
  { name: 'letter', format: 'Letter', scale: 1 },
  { name: 'a4-ios-scale', format: 'A4', scale: IOS_PRINT_SCALE },
  { name: 'letter-ios-scale', format: 'Letter', scale: IOS_PRINT_SCALE },
];

async function selectAllOptions(page: Page, questions: string) {
  await navigateTo(page, '/appointment');
  await page.getByRole('radio', { name: '12 weeks' }).click();
  await page.getByRole('textbox', { name: 'Your questions' }).fill(questions);
  await page.getByRole('switch', { name: 'Check-in notes' }).click();
  await page.getByRole('switch', { name: 'Journal' }).click();
}

async function openSummary(page: Page) {
  const [summary] = await Promise.all([page.waitForEvent('popup'), pressButton(page, 'Share PDF')]);
  await summary.getByRole('contentinfo').waitFor();
  return summary;
}

/** Also leaves each PDF in the test's output directory. */
async function countPrintedPages(summary: Page) {
  const pageCounts = [];
  for (const { name, ...settings } of PRINT_SETTINGS) {
    const pdf = await summary.pdf({ ...settings, path: test.info().outputPath(`${name}.pdf`) });
    pageCounts.push(pdf.toString('latin1').match(/\/Type \/Page\b/g).length);
  }
  return pageCounts;
}

function repeatToLength(text: string, length: number) {
  return Array.from(text.repeat(length)).slice(0, length).join('');
}

function buildFullHistory(text: string, noteLength: number) {
  const habits = Array.from({ length: 12 }, () =>
    buildHabit({ name: repeatToLength(text, 40), startDate: '2026-01-01' }),
  );
  const dailyRecords = listDatesEndingOn(TODAY, 84).flatMap((date) => [
    buildMoodEntry({ date, slot: 'morning', score: 2, note: repeatToLength(text, noteLength) }),
    buildMoodEntry({ date, slot: 'evening', score: 4, note: repeatToLength(text, noteLength) }),
    buildJournalSession({ date, summary: repeatToLength(text, 2 * noteLength) }),
    ...habits.map((habit) => buildHabitCheck(habit, date)),
  ]);
  return [...habits, ...dailyRecords];
}

test('two weeks of a typical history print on one page', async ({ page }) => {
  await openAsMember(page, { now: NOW });
  await navigateTo(page, '/appointment');
  await page.getByRole('radio', { name: '2 weeks', exact: true }).click();
  await page.getByRole('textbox', { name: 'Your questions' }).fill('Could the dose be affecting my sleep?');

  const summary = await openSummary(page);

  expect(await countPrintedPages(summary)).toEqual([1, 1, 1, 1]);
});

test('twelve weeks of a typical history with notes and journal print on two pages', async ({ page }) => {
  await openAsMember(page, { now: NOW, dayCount: 80 });
  await selectAllOptions(page, 'Could the dose be affecting my sleep?\nIs the afternoon dip normal?');

  const summary = await openSummary(page);

  expect(await countPrintedPages(summary)).toEqual([2, 2, 2, 2]);
});

for (const { name, text, noteLength } of [
  { name: 'short notes', text: 'A good day. ', noteLength: 24 },
  { name: 'long notes', text: 'Woke up much too early and wondered about the new dose. ', noteLength: 280 },
  { name: 'long words', text: `${'d'.repeat(40)} `, noteLength: 280 },
  { name: 'Japanese', text: '今日は少し疲れた。', noteLength: 280 },
  { name: 'emoji', text: '😀', noteLength: 280 },
]) {
  test(`the fullest summary with ${name} stays on two pages and says what it left out`, async ({ page }) => {
    await openAsMember(page, { now: NOW, dayCount: 0 });
    await setOffline(page, true);
    await saveRecords(page, buildFullHistory(text, noteLength));
    await selectAllOptions(page, `${repeatToLength(text, 79)}\n`.repeat(10));

    const summary = await openSummary(page);

    expect(await countPrintedPages(summary)).toEqual([2, 2, 2, 2]);
    await expect(summary.getByText('didn’t fit on two pages')).toHaveCount(3);
  });
}

test('markup that the user typed is shown as text', async ({ page }) => {
  const markup = '</li><img src=x onerror="alert(1)"> &amp;';
  await openAsMember(page, { now: NOW, dayCount: 0 });
  await selectAllOptions(page, markup);

  const summary = await openSummary(page);

  await expect(summary.getByRole('listitem')).toHaveText(markup);
});
