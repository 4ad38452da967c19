import { readFileSync } from 'node:fs';

import { screen } from '@testing-library/react-native';

import { renderApp, waitForDuration } from '@/test/render-app';
import { getButton } from '@/test/screen-queries';

const FILE_BYTES = readFileSync('test/fixtures/export-v1.json');

async function renderWithPickedFile(bytes) {
  const app = await renderApp({ route: '/export' });
  app.phone.services.fileSharing.pickFile.mockResolvedValue({ name: 'backup.json', bytes });
  await app.user.press(getButton(/^Import from a file/));
  return app;
}

it.each([
  ['Export everything', 'pebblestep-2027-01-14.json'],
  ['Moods, CSV', 'pebblestep-moods-2027-01-14.csv'],
])('shares a dated file on "%s"', async (buttonName, name) => {
  const { user, phone } = await renderApp({ route: '/export' });

  await user.press(getButton(buttonName));

  expect(phone.services.fileSharing.shareFile).toHaveBeenCalledWith(expect.objectContaining({ name }));
});

it('previews a file without changing anything', async () => {
  const { server } = await renderWithPickedFile(FILE_BYTES);

  await waitForDuration();

  expect(screen.getByText('backup.json, exported on 14 Jan 2027')).toBeOnTheScreen();
  expect(server.listRecords()).toEqual([]);
});

it('imports and syncs a file once the preview is confirmed', async () => {
  const { user, server } = await renderWithPickedFile(FILE_BYTES);

  await user.press(getButton('Import'));
  await waitForDuration();

  expect(server.listRecords()).toHaveLength(11);
});

it('offers a retry when the disk is full', async () => {
  const { user, phone } = await renderWithPickedFile(FILE_BYTES);
  phone.services.recordStorage.isFull = true;

  await user.press(getButton('Import'));

  expect(getButton('Try again')).toBeEnabled();
});

it.each([
  ['an oversized file', null, /over 150 MB/],
  ['a damaged file', FILE_BYTES.subarray(0, 2000), /damaged or cut short/],
])('names the cause for %s', async (_description, bytes, expectedMessage) => {
  await renderWithPickedFile(bytes);

  expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
});
