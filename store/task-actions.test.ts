import { buildDoneTask, buildTask } from '@/test/builders';
import { getPoints, listPhoneRecords } from '@/test/phone-queries';
import { advanceTime, createMemberPhone } from '@/test/test-phone';

import { completeTask, deleteTask, restoreTask, updateTask } from './task-actions';
import { getNewStepDraftSetting } from './task-drafts';
import { recordVisit, reschedulePastDueTasks, RETURN_PROMPT_DATE } from './task-return-actions';
import { appendStep, removeStep } from './task-step-actions';

const listTasks = (phone) => listPhoneRecords(phone, 'task');
const buildSteps = (stepCount) =>
  Array.from({ length: stepCount }, (_, index) => ({
    id: `step-${index}`,
    title: `Step ${index}`,
    done: false,
  }));
const pressUndo = (phone) => phone.member.toasts.state.getState().toast.action.onPress();

describe('completion', () => {
  it('counts a task done at 01:30 toward the previous day', async () => {
    const task = buildTask();
    const phone = await createMemberPhone({ now: '2027-01-15T01:30', records: [task] });

    await completeTask(phone.member, task.id);

    expect(listTasks(phone)).toMatchObject([{ doneDate: '2027-01-14' }]);
  });

  it('reverses the points on Undo', async () => {
    const task = buildTask();
    const phone = await createMemberPhone({ records: [task] });
    await completeTask(phone.member, task.id);

    await pressUndo(phone);

    expect(getPoints(phone)).toBe(0);
  });

  it('keeps the original day when a restore is undone', async () => {
    const task = buildDoneTask({ doneDate: '2027-01-10' });
    const phone = await createMemberPhone({ records: [task] });
    await restoreTask(phone.member, task);

    await pressUndo(phone);

    expect(listTasks(phone)).toMatchObject([task]);
  });
});

describe('deletion', () => {
  it('brings back the title and steps on Undo', async () => {
    const task = buildTask({ steps: buildSteps(2) });
    const phone = await createMemberPhone({ records: [task] });
    await deleteTask(phone.member, task);

    await pressUndo(phone);

    expect(listTasks(phone)).toMatchObject([task]);
  });

  it('keeps the points of a done task', async () => {
    const task = buildDoneTask();
    const phone = await createMemberPhone({ records: [task] });

    await deleteTask(phone.member, task);

    expect(getPoints(phone)).toBe(5);
  });

  it('erases the drafts of the task', async () => {
    const task = buildTask();
    const phone = await createMemberPhone({ records: [task] });
    await phone.member.localSettings.setValue(getNewStepDraftSetting(task.id), 'Find the');

    await deleteTask(phone.member, task);

    expect(phone.member.localSettings.getValue(getNewStepDraftSetting(task.id))).toBeNull();
  });

  it('is not reversed by a later edit', async () => {
    const task = buildTask();
    const phone = await createMemberPhone({ records: [task] });
    await deleteTask(phone.member, task);

    await updateTask(phone.member, task.id, () => ({ title: 'Renamed' }));

    expect(listTasks(phone)).toEqual([]);
  });
});

describe('steps', () => {
  it('refuses a sixth step', async () => {
    const task = buildTask({ steps: buildSteps(5) });
    const phone = await createMemberPhone({ records: [task] });

    expect(await appendStep(phone.member, task.id, 'One more')).toBe(false);
    expect(listTasks(phone)).toMatchObject([task]);
  });

  it('puts a removed step back at its index on Undo', async () => {
    const task = buildTask({ steps: buildSteps(3) });
    const phone = await createMemberPhone({ records: [task] });
    await removeStep(phone.member, task, task.steps[1]);

    await pressUndo(phone);

    expect(listTasks(phone)).toMatchObject([task]);
  });
});

describe('the return prompt', () => {
  const records = [
    buildTask({ id: 'first', dueDate: '2027-01-12' }),
    buildTask({ id: 'second', dueDate: '2027-01-13' }),
    buildTask({ id: 'future', dueDate: '2027-02-01' }),
  ];

  async function visitOn(phone, date) {
    jest.setSystemTime(new Date(`${date}T09:00`));
    await recordVisit(phone.member, date);
    await advanceTime(0);
    return { isPromptShown: phone.member.localSettings.getValue(RETURN_PROMPT_DATE) === date };
  }

  it.each([
    ['2027-01-17', false],
    ['2027-01-18', true],
  ])('after a last visit on 2027-01-14, a visit on %s has isPromptShown=%s', async (date, isPromptShown) => {
    const phone = await createMemberPhone({ records });
    await visitOn(phone, '2027-01-14');

    expect(await visitOn(phone, date)).toEqual({ isPromptShown });
  });

  it('counts a visit that changed no record as activity', async () => {
    const phone = await createMemberPhone({ records });
    await visitOn(phone, '2027-01-17');

    expect(await visitOn(phone, '2027-01-19')).toEqual({ isPromptShown: false });
  });

  it('counts a change that is not yet pulled from another phone as activity', async () => {
    const phone = await createMemberPhone({ records });
    phone.server.storeRecords([buildTask({ updatedAt: '2027-01-19T12:00:00.000Z' })]);

    expect(await visitOn(phone, '2027-01-20')).toEqual({ isPromptShown: false });
  });

  it('shows offline', async () => {
    const phone = await createMemberPhone({ records });
    phone.setOnline(false);

    expect(await visitOn(phone, '2027-01-20')).toEqual({ isPromptShown: true });
  });

  it('moves the kept task to today and clears only past dates', async () => {
    const phone = await createMemberPhone({ records });

    await reschedulePastDueTasks(phone.member, 'second', '2027-01-20');

    expect(listTasks(phone).map(({ dueDate }) => dueDate)).toEqual([null, '2027-01-20', '2027-02-01']);
  });

  it('restores the dates on Undo', async () => {
    const phone = await createMemberPhone({ records });
    await reschedulePastDueTasks(phone.member, 'second', '2027-01-20');

    await pressUndo(phone);

    expect(listTasks(phone)).toMatchObject(records);
  });
});
