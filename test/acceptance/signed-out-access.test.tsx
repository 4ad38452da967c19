import { screen } from '@testing-library/react-native';

import { renderSignedOut } from '@/test/render-app';
import { getButton } from '@/test/screen-queries';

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
