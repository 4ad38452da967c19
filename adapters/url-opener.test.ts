import { openURL } from 'expo-linking';

import { urlOpener } from './url-opener';

jest.mock('expo-linking', () => ({ openURL: jest.fn() }));

describe('urlOpener', () => {
  it('passes the URL to the system', async () => {
    openURL.mockResolvedValue(true);

    expect(await urlOpener.openUrl('tel:988')).toBe(true);
    expect(openURL).toHaveBeenLastCalledWith('tel:988');
  });

  it('reports a URL that no app handles', async () => {
    openURL.mockRejectedValue(new Error('Unable to open URL: tel:988'));

    expect(await urlOpener.openUrl('tel:988')).toBe(false);
  });

  it('reports a URL that the system declines without an error', async () => {
    openURL.mockResolvedValue(false);

    expect(await urlOpener.openUrl('tel:988')).toBe(false);
  });
});
