import { screen } from '@testing-library/react-native';

import catalogue from '@/content/first-steps.json';
import { buildDayPlan } from '@/test/builders';
import { renderApp } from '@/test/render-app';

describe('acceptance check 11: mode changes the step', () => {
  it('shows a suggestion tagged Study', async () => {
    const { user } = await renderApp({ records: [buildDayPlan({ mode: 'rest' })] });

    await user.press(screen.getByRole('radio', { name: 'Study' }));

    const shownSteps = catalogue.filter(({ text }) => screen.queryByText(text));
    expect(shownSteps).toMatchObject([{ modes: ['study'] }]);
  });
});
