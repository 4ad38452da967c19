import { buildHabit, TODAY } from '@/test/builders';

import { DEFAULT_HABIT_INPUT, getNameError, reviseHabit } from './habit-input';
import { listUnusedStarters } from './starters';

describe('getNameError', () => {
  it('accepts 40 emoji, counting code points', () => {
    expect(getNameError('🌱'.repeat(40))).toBeNull();
  });

  it('rejects 41 characters', () => {
    expect(getNameError('a'.repeat(41))).toBe('Use up to 40 characters. This one has 41.');
  });

  it('rejects a name of only whitespace and invalid characters', () => {
    expect(getNameError(' \n\0')).toBe('Give your habit a name.');
  });
});

describe('reviseHabit', () => {
  it('saves the name as one trimmed line', () => {
    expect(reviseHabit(buildHabit(), { name: ' Feed\nthe  cat ' }, TODAY).name).toBe('Feed the cat');
  });

  it('adds no schedule period for the same weekdays in another order', () => {
    const habit = buildHabit({ weekdays: [1, 3] });

    expect(reviseHabit(habit, { weekdays: [3, 1] }, TODAY)).toEqual(habit);
  });

  it('adds no schedule period for a pause that ends on the same day', () => {
    const habit = buildHabit();
    const pausedHabit = reviseHabit(habit, { archived: true }, TODAY);

    expect(reviseHabit(pausedHabit, { archived: false }, TODAY)).toEqual(habit);
  });

  it('keeps a habit paused when its weekdays change', () => {
    const pausedHabit = reviseHabit(buildHabit(), { archived: true }, '2027-01-10');

    const { scheduleHistory } = reviseHabit(pausedHabit, { weekdays: [1] }, TODAY);

    expect(scheduleHistory.at(-1)).toEqual({ startDate: '2027-01-10', weekdays: [] });
  });
});

it('hides no starter habit behind the default icon', () => {
  expect(listUnusedStarters([DEFAULT_HABIT_INPUT])).toEqual(listUnusedStarters([]));
});
