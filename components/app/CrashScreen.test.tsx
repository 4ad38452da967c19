import { screen } from '@testing-library/react-native';

import { useAppFonts } from '@/components/app/use-app-fonts';
import { renderApp } from '@/test/render-app';
import { getButton } from '@/test/screen-queries';

jest.mock('@/components/app/use-app-fonts', () => ({ useAppFonts: jest.fn() }));

beforeEach(() => {
  // React logs each error that a boundary catches.
  jest.spyOn(console, 'error').mockImplementation(() => undefined);
  useAppFonts.mockImplementation(() => {
    throw new Error('Render error in the root layout');
  });
});

afterEach(() => console.error.mockRestore());

describe('the crash screen', () => {
  it('dials a hotline before any navigator or font exists', async () => {
    const { user, phone } = await renderApp();

    await user.press(getButton('Call 988'));

    expect(phone.services.urlOpener.openUrl).toHaveBeenCalledWith('tel:988');
  });

  it('offers to copy the number when there is no dialer', async () => {
    const { user, phone } = await renderApp();
    phone.services.urlOpener.openUrl.mockResolvedValue(false);

    await user.press(getButton('Call 988'));

    expect(getButton('Copy number')).toBeOnTheScreen();
  });

  it('returns to the app when a retry succeeds', async () => {
    const { user } = await renderApp();
    useAppFonts.mockReturnValue(true);

    await user.press(getButton('Try again'));

    expect(screen.getByRole('tab', { name: 'Today' })).toBeOnTheScreen();
  });
});
