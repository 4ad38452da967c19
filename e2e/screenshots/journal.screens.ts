import { expect } from '@playwright/test';

import { buildPreferenceDrafts } from '@/lib/preferences';
import { buildJournalMessage, buildJournalSession } from '@/test/builders';

import { navigateTo, openAsMember, pressButton, saveRecords, setOffline, test } from '../support/app';
import { captureState, SCREENSHOT_TIME } from '../support/capture';
import { getMessageInput, sendMessage } from '../support/journal';

async function openChat(page, options = {}) {
  await openAsMember(page, { now: SCREENSHOT_TIME, dayCount: 0, ...options });
  await saveRecords(page, buildPreferenceDrafts({ hasJournalConsent: true }));
  await navigateTo(page, '/journal');
}

test('a first chat', async ({ page }) => {
  await openAsMember(page, { now: SCREENSHOT_TIME, dayCount: 0 });
  await navigateTo(page, '/journal');
  await captureState(page, 'journal/consent');
  await pressButton(page, 'I agree, let’s chat');
  await captureState(page, 'journal/empty');
  await sendMessage(page, 'Today was too much.');
  await sendMessage(page, 'Honestly I don’t want to be here anymore.');
  await captureState(page, 'journal/crisis-card');
  await pressButton(page, 'AI · Not medical advice');
  await captureState(page, 'journal/about');
});

test('a chat without replies', async ({ page }) => {
  await openChat(page);
  await sendMessage(page, 'I finally finished the form for school.');
  const routes = [];
  await page.route('**/journal/reply', (route) => routes.push(route));
  await getMessageInput(page).fill('Mostly that I set a timer first.');
  await pressButton(page, 'Send');
  await captureState(page, 'journal/waiting');
  await expect.poll(() => routes.length).toBe(1);
  await routes[0].fulfill({ status: 503, json: { code: 'language_model_unavailable' } });
  await captureState(page, 'journal/failed-reply');
  await setOffline(page, true);
  await captureState(page, 'journal/offline');
  await pressButton(page, 'End and save');
  await captureState(page, 'journal/summary-unavailable');
  await setOffline(page, false);
  await pressButton(page, 'Add a summary');
  await captureState(page, 'journal/summary');
});

test('the limits', async ({ page }) => {
  await openChat(page);
  await sendMessage(page, 'A long and winding thought, again. '.repeat(57) + 'Done.');
  await getMessageInput(page).fill('x'.repeat(2012));
  await captureState(page, 'journal/longest-message');
  for (let index = 0; index < 9; index += 1) await sendMessage(page, 'I keep putting off my homework.');
  await captureState(page, 'journal/limit');
  await pressButton(page, 'End and save');
  await pressButton(page, 'Back');
  await captureState(page, 'journal/limit-without-chat');
});

test('a private note', async ({ page }) => {
  await openChat(page);
  await pressButton(page, 'Past entries');
  await captureState(page, 'journal/history-empty');
  await pressButton(page, 'Write a note');
  await captureState(page, 'journal/note');
  const input = page.getByRole('textbox', { name: 'Private note' });
  await input.fill('A long and winding thought. '.repeat(358));
  await captureState(page, 'journal/note-too-long');
  await input.fill('I smiled all day and nobody noticed anything.\n\nThey’d be better off without me.');
  await captureState(page, 'journal/note-crisis-card');
  await pressButton(page, 'Save note');
  await captureState(page, 'journal/note-saved');
});

test('the history', async ({ page }) => {
  await openChat(page, { dayCount: 60, plan: 'premium' });
  const note = buildJournalSession({ kind: 'note', summary: '' });
  const lockedFields = { content: null, ciphertext: 'v1.0123456789abcdef.AAAA' };
  const lockedChat = buildJournalSession({ date: '2027-01-13', ...lockedFields });
  await saveRecords(page, [
    note,
    buildJournalMessage(note, { text: 'Woke up before the alarm. The kitchen was quiet and I liked it.' }),
  ]);
  await pressButton(page, 'Past entries');
  await captureState(page, 'journal/history');
  await page.getByRole('textbox', { name: 'Search your journal' }).fill('giraffe');
  await captureState(page, 'journal/history-no-result');
  await pressButton(page, 'Clear search');
  await saveRecords(page, [lockedChat, buildJournalMessage(lockedChat, lockedFields)]);
  await captureState(page, 'journal/history-locked');
  await pressButton(page, /Locked$/);
  await captureState(page, 'journal/entry-locked');
  await pressButton(page, 'Delete entry');
  await captureState(page, 'journal/delete');
});
