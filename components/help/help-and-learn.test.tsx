import Ionicons from '@expo/vector-icons/Ionicons';
import { screen } from '@testing-library/react-native';

import { ARTICLES } from '@/lib/learn/articles';
import { renderApp, renderPhone, waitForDuration } from '@/test/render-app';
import { createPhone } from '@/test/test-phone';

const CRISIS_ARTICLE_ROUTE = '/learn/when-things-feel-unsafe';

async function renderSignedOut(route, { regionCode = 'US', isUnderAge = false } = {}) {
  const phone = createPhone();
  phone.locale.regionCode = regionCode;
  if (isUnderAge) {
    await phone.launchApp();
    await phone.stores.onboarding.recordAgeCheck(false);
  }
  return renderPhone(phone, route);
}

function getButton(name) {
  return screen.getByRole('button', { name });
}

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

describe('Learn', () => {
  it('has an icon for every article', () => {
    expect(ARTICLES.filter(({ icon }) => !(icon in Ionicons.glyphMap))).toEqual([]);
  });

  it('shows the supporters’ articles first to someone who is just browsing', async () => {
    const { user } = await renderSignedOut('/');

    await user.press(getButton(/^Just browsing/));

    expect(screen.getAllByRole('button', { name: /min read$/ })[0]).toHaveAccessibleName(/^For family/);
  });

  it('narrows the list to the chosen category', async () => {
    const { user } = await renderSignedOut('/learn');

    await user.press(screen.getByRole('checkbox', { name: 'Coping' }));

    expect(screen.getByText('When starting is the hardest part')).toBeOnTheScreen();
    expect(screen.queryByText('What ADHD is')).toBeNull();
  });

  it('suggests other words when a search has no result', async () => {
    const { user } = await renderSignedOut('/learn');

    await user.paste(screen.getByLabelText('Search articles'), 'zeppelin');

    expect(screen.getByRole('heading', { name: 'No articles match that' })).toBeOnTheScreen();
  });

  it('answers a search in crisis language with a hotline', async () => {
    const { user } = await renderSignedOut('/learn');

    await user.paste(screen.getByLabelText('Search articles'), 'I want to kill myself');

    expect(getButton('Call 988')).toBeOnTheScreen();
  });

  it('leads from an unknown article to the list', async () => {
    const { user } = await renderSignedOut('/learn/unknown');

    await user.press(getButton('All articles'));

    expect(screen.getByLabelText('Search articles')).toBeOnTheScreen();
  });
});

describe.each([
  { visitor: 'signed out', isUnderAge: false, startHeading: 'Pebblestep' },
  { visitor: 'under 13', isUnderAge: true, startHeading: 'Accounts are for ages 13 and up' },
])('a deep link while $visitor', ({ isUnderAge, startHeading }) => {
  it.each([
    ['/help', 'Consultation Desk'],
    ['/learn', 'Learn'],
    ['/learn/what-adhd-is', 'What ADHD is'],
    ['/safety-plan', startHeading],
    ['/journal', startHeading],
    ['/settings', startHeading],
    ['/enter-key', startHeading],
  ])('to %s shows "%s"', async (route, expectedHeading) => {
    await renderSignedOut(route, { isUnderAge });

    expect(screen.getByRole('heading', { name: expectedHeading })).toBeOnTheScreen();
  });
});

describe('the under-13 notice', () => {
  it('has the number of a helpline for children', async () => {
    await renderSignedOut('/', { regionCode: 'GB', isUnderAge: true });

    expect(getButton('Call 0800 1111')).toBeOnTheScreen();
  });

  it('replaces a deep link to sign-in', async () => {
    await renderSignedOut('/email', { isUnderAge: true });

    expect(screen.getByRole('heading', { name: 'Accounts are for ages 13 and up' })).toBeOnTheScreen();
  });
});
