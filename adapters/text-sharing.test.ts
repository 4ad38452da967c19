import { setStringAsync } from 'expo-clipboard';
import { Platform, Share } from 'react-native';

import { textSharing } from './text-sharing';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn() }));

it('copies to the clipboard', async () => {
  await textSharing.copyText('key');

  expect(setStringAsync).toHaveBeenCalledWith('key');
});

it('trusts sharedAction only on iOS, because Android reports it as soon as the sheet opens', async () => {
  jest.spyOn(Share, 'share').mockResolvedValue({ action: Share.sharedAction });

  expect(await textSharing.shareText('key')).toBe(Platform.OS === 'ios');
});

it('passes the text to the share sheet', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: Share.sharedAction });

  await textSharing.shareText('key');

  expect(share).toHaveBeenLastCalledWith({ message: 'key' });
});

it('reports a dismissed sheet as not shared', async () => {
  jest.spyOn(Share, 'share').mockResolvedValue({ action: Share.dismissedAction });

  expect(await textSharing.shareText('key')).toBe(false);
});
