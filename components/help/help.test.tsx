import { screen } from '@testing-library/react-native';

import { renderApp, renderSignedOut, waitForDuration } from '@/test/render-app';
import { getButton } from '@/test/screen-queries';

const CRISIS_ARTICLE_ROUTE = '/learn/when-things-feel-unsafe';

describe('the Consultation Desk', () => {
  it('opens the dialer without an account', async () => {
    const { user, phone } = await renderSignedOut('/help', { regionCode: 'GB' });

    await user.press(getButton('Call 116 123'));

    expect(phone.services.urlOpener.openUrl).toHaveBeenCalledWith('tel:116123');
  });

  it('opens a message with the keyword filled in', async () => {
    const { user, phone } = await renderSignedOut('/help');

    await user.press(getButton('Text HOME to 741741'));

    expect(phone.services.urlOpener.openUrl).toHaveBeenCalledWith(
      expect.stringMatching(/^sms:741741[?&]body=HOME$/),
    );
  });

  it('offers to copy the number when there is no dialer', async () => {
    const { user, phone } = await renderSignedOut('/help');
    phone.services.urlOpener.openUrl.mockResolvedValue(false);

    await user.press(getButton('Call 988'));
    await user.press(getButton('Copy number'));

    expect(screen.getByText('988')).toBeOnTheScreen();
    expect(phone.services.textSharing.copyText).toHaveBeenCalledWith('988');
  });

  it.each(['DE', null])('gives advice and no numbers in the unlisted region %p', async (regionCode) => {
    await renderSignedOut('/help', { regionCode });

    expect(screen.getByText(/^Call your local emergency number/)).toBeOnTheScreen();
    expect(screen.queryAllByText(/\d/)).toEqual([]);
  });

  it('does not offer the safety plan while signed out', async () => {
    await renderSignedOut('/help');

    expect(screen.queryByText('My safety plan')).toBeNull();
  });
});

describe('the crisis card', () => {
  it('follows the region that was chosen on the Desk', async () => {
    const { user } = await renderSignedOut(CRISIS_ARTICLE_ROUTE);
    await user.press(getButton('Open the Consultation Desk'));

    await user.press(getButton('United States, change country'));
    await user.press(screen.getByRole('radio', { name: 'Australia' }));
    await waitForDuration();
    await user.press(getButton('Back'));

    expect(screen.getByText('Lifeline · open 24 hours')).toBeOnTheScreen();
    expect(getButton('Call 13 11 14')).toBeOnTheScreen();
  });

  it('adds the emergency number where the hours are not confirmed', async () => {
    await renderSignedOut(CRISIS_ARTICLE_ROUTE, { regionCode: 'ZA' });

    expect(screen.getByText('SADAG Suicide Crisis Line · hours not confirmed')).toBeOnTheScreen();
    expect(screen.getByText(/Call 112/)).toBeOnTheScreen();
  });

  it('gives advice and no numbers in an unlisted region', async () => {
    await renderSignedOut(CRISIS_ARTICLE_ROUTE, { regionCode: 'DE' });

    expect(screen.getByText(/^Tell someone near you/)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /^(Call|Text) / })).toBeNull();
  });

  it('leads a member to the safety plan', async () => {
    const { user } = await renderApp({ route: CRISIS_ARTICLE_ROUTE });

    await user.press(getButton('My safety plan'));

    expect(screen.getByRole('heading', { name: 'My warning signs' })).toBeOnTheScreen();
  });
});
