import { Buffer } from 'node:buffer';

import { navigateTo, openAsMember, pickFile, test } from '../support/app';
import { captureState, SCREENSHOT_TIME } from '../support/capture';

test('export and import', async ({ page }) => {
  await openAsMember(page, { now: SCREENSHOT_TIME, dayCount: 0 });
  await navigateTo(page, '/export');
  await captureState(page, 'export/ordinary');
  await pickFile(page, /^Import from a file/, {
    name: 'moods.csv',
    mimeType: 'text/csv',
    buffer: Buffer.from('date,score'),
  });
  await captureState(page, 'export/wrong-file');
  await pickFile(page, /^Import from a file/, 'test/fixtures/export-v1.json');
  await captureState(page, 'export/import-preview');
});
