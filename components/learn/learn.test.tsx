import Ionicons from '@expo/vector-icons/Ionicons';
import { screen } from '@testing-library/react-native';

import { ARTICLES } from '@/lib/learn/articles';
import { renderSignedOut } from '@/test/render-app';
import { getButton } from '@/test/screen-queries';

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
