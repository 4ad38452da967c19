import { buildDoneTask, buildFocusSession, buildHabit, buildMoodEntry, NOW, TODAY } from '@/test/builders';
import { buildChecksEndingOn } from '@/test/habit-helpers';
import { listPhoneRecords } from '@/test/phone-queries';
import { advanceTime, createMemberPhone } from '@/test/test-phone';

import { CELEBRATION_DURATION_MS } from './badge-store';

function buildStreak(dayCount, endDate = TODAY) {
  const habit = buildHabit();
  return [habit, ...buildChecksEndingOn(habit, endDate, dayCount)];
}

function listBadgeCodes(phone) {
  return listPhoneRecords(phone, 'badge').map(({ id }) => id);
}

function getCelebratedCode(phone) {
  return phone.member.badges.state.getState().celebratedCode;
}

async function saveRecords(phone, drafts) {
  await phone.member.saveRecords(() => drafts);
  await advanceTime(0);
}

async function applyPulledRecords(phone, drafts) {
  const updatedAt = new Date().toISOString();
  await phone.member.repository.applyServerRecords(drafts.map((draft) => ({ ...draft, updatedAt })));
  await advanceTime(0);
}

describe.each([
  ['first_mood', [buildMoodEntry({ score: 3 })]],
  ['streak_7', buildStreak(7)],
  ['streak_30', buildStreak(30)],
  [
    'focus_10',
    [
      buildFocusSession({ cyclesCompleted: 9 }),
      buildFocusSession({ phase: 'abandoned', cyclesCompleted: 0 }),
      buildFocusSession(),
    ],
  ],
  ['tasks_50', Array.from({ length: 50 }, () => buildDoneTask())],
])('badge %s', (code, records) => {
  it('stays locked one action below its target', async () => {
    const phone = await createMemberPhone({ records: records.slice(0, -1) });

    expect(listBadgeCodes(phone)).not.toContain(code);
  });

  it('unlocks with a celebration on the action that reaches its target', async () => {
    const phone = await createMemberPhone({ records: records.slice(0, -1) });

    await saveRecords(phone, records.slice(-1));

    expect(listBadgeCodes(phone)).toContain(code);
    expect(getCelebratedCode(phone)).toBe(code);
  });
});

describe('unlocking', () => {
  it('does not add the streaks of two habits together', async () => {
    const phone = await createMemberPhone({ records: [...buildStreak(4, '2027-01-10'), ...buildStreak(4)] });

    expect(listBadgeCodes(phone)).toEqual([]);
  });

  it('keeps a badge when its action is undone', async () => {
    const records = buildStreak(7);
    const phone = await createMemberPhone({ records });

    await saveRecords(phone, [{ ...records.at(-1), done: false }]);

    expect(listBadgeCodes(phone)).toEqual(['streak_7']);
  });

  it('keeps the first unlock time when the target is reached again', async () => {
    const entry = buildMoodEntry();
    const phone = await createMemberPhone({ records: [entry] });
    await saveRecords(phone, [{ ...entry, deleted: true }]);
    await advanceTime(60_000);

    await saveRecords(phone, [entry]);

    expect(listPhoneRecords(phone, 'badge')).toMatchObject([{ unlockedAt: new Date(NOW).toISOString() }]);
  });

  it('unlocks a badge for a pulled streak that has since ended', async () => {
    const phone = await createMemberPhone();

    await applyPulledRecords(phone, buildStreak(7, '2027-01-08'));

    expect(listBadgeCodes(phone)).toEqual(['streak_7']);
  });
});

describe('the celebration', () => {
  it('ends by itself', async () => {
    const phone = await createMemberPhone();
    await saveRecords(phone, [buildMoodEntry({ score: 4 })]);

    await advanceTime(CELEBRATION_DURATION_MS);

    expect(getCelebratedCode(phone)).toBeNull();
  });

  it.each([1, 2])('is skipped for a mood of %i, which still earns the badge', async (score) => {
    const phone = await createMemberPhone();

    await saveRecords(phone, [buildMoodEntry({ score })]);

    expect(listBadgeCodes(phone)).toEqual(['first_mood']);
    expect(getCelebratedCode(phone)).toBeNull();
  });

  it('is skipped when a whole history unlocks badges at once', async () => {
    const phone = await createMemberPhone();

    await saveRecords(phone, [...buildStreak(30), buildMoodEntry({ score: 5 })]);

    expect(listBadgeCodes(phone)).toEqual(['first_mood', 'streak_7', 'streak_30']);
    expect(getCelebratedCode(phone)).toBeNull();
  });

  it('is skipped for a badge that another phone unlocked', async () => {
    const phone = await createMemberPhone();
    const badge = { type: 'badge', id: 'first_mood', deleted: false, unlockedAt: new Date().toISOString() };

    await applyPulledRecords(phone, [buildMoodEntry({ score: 5 }), badge]);

    expect(getCelebratedCode(phone)).toBeNull();
  });
});
