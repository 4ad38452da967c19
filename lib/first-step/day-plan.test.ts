import fc from 'fast-check';

import catalogue from '@/content/first-steps.json';
import { listDatesEndingOn } from '@/lib/app-date';
import { TODAY } from '@/test/builders';

import { changeMode, DAY_MODES, getDayPlan, getFirstStep, swapFirstStep } from './day-plan';

const USER_ID = 'user-1';

function createDefaultPlan(userId = USER_ID, date = TODAY) {
  return getDayPlan(new Map(), userId, date);
}

describe('the catalogue', () => {
  it.each(DAY_MODES)('has at least 20 steps for %s', (mode) => {
    expect(catalogue.filter(({ modes }) => modes.includes(mode)).length).toBeGreaterThanOrEqual(20);
  });

  it('has only steps of 1 to 5 minutes', () => {
    expect(catalogue.filter(({ minutes }) => minutes < 1 || minutes > 5)).toEqual([]);
  });

  it('has unique ids', () => {
    expect(new Set(catalogue.map(({ id }) => id)).size).toBe(catalogue.length);
  });
});

it('uses Home when no mode is chosen', () => {
  expect(getFirstStep(USER_ID, createDefaultPlan()).modes).toContain('home');
});

it('varies the step from day to day', () => {
  const stepIds = listDatesEndingOn(TODAY, 30).map((date) => createDefaultPlan(USER_ID, date).firstStepId);

  expect(new Set(stepIds).size).toBeGreaterThan(10);
});

it('shows the same step on returning to a mode', () => {
  const plan = createDefaultPlan();

  const returnedPlan = changeMode(USER_ID, changeMode(USER_ID, plan, 'study'), 'home');

  expect(returnedPlan.firstStepId).toBe(plan.firstStepId);
});

it('keeps a finished step when the mode changes', () => {
  const plan = { ...createDefaultPlan(), firstStepDone: true };

  expect(changeMode(USER_ID, plan, 'study')).toEqual({ ...plan, mode: 'study' });
});

it('neither uses nor restores a swap when the mode changes', () => {
  const plan = swapFirstStep(USER_ID, createDefaultPlan());

  expect(changeMode(USER_ID, plan, 'rest').swapsUsed).toBe(1);
});

it('ignores a third swap', () => {
  const plan = swapFirstStep(USER_ID, swapFirstStep(USER_ID, createDefaultPlan()));

  expect(swapFirstStep(USER_ID, plan)).toBe(plan);
});

it('never swaps to a step that was already offered that day', () => {
  const modeChanges = fc.array(fc.constantFrom(...DAY_MODES));
  const property = fc.property(
    fc.uuid(),
    fc.tuple(modeChanges, modeChanges),
    (userId, changesBeforeEachSwap) => {
      let plan = createDefaultPlan(userId);
      for (const modes of changesBeforeEachSwap) {
        for (const mode of modes) plan = changeMode(userId, plan, mode);
        const { offeredStepIds } = plan;
        plan = swapFirstStep(userId, plan);
        expect(offeredStepIds).not.toContain(plan.firstStepId);
      }
    },
  );

  fc.assert(property, { seed: 1 });
});
