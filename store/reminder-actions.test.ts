import { buildHabit, buildHabitCheck, TODAY } from '@/test/builders';
import { listNotifications, listPhoneRecords } from '@/test/phone-queries';
import { createPhoneWithPermission, listFireTimes } from '@/test/reminder-helpers';
import { advanceTime } from '@/test/test-phone';

import { deleteHabit } from './habit-actions';
import { checkHabit } from './habit-check-actions';
import { runNotificationAction } from './reminder-actions';

const medicine = buildHabit({ name: 'Medicine', reminderTime: '12:00', showsNameInReminder: true });

describe('notification actions', () => {
  async function deliverFirstReminder() {
    const phone = await createPhoneWithPermission([medicine]);
    const [notification] = await listNotifications(phone);
    await phone.services.notifier.cancelNotification(notification.id);
    jest.setSystemTime(notification.fireAt);
    return { phone, runAction: (action) => runNotificationAction(phone.member, { action, notification }) };
  }

  it('checks the date of the notification when Done is pressed a day later', async () => {
    const { phone, runAction } = await deliverFirstReminder();
    jest.setSystemTime(new Date('2027-01-15T09:00'));

    await runAction('done');

    expect(listPhoneRecords(phone, 'habitCheck')).toMatchObject([{ date: TODAY, done: true }]);
  });

  it('keeps an existing check and its time on Done', async () => {
    const { phone, runAction } = await deliverFirstReminder();
    const check = buildHabitCheck(medicine);
    await phone.member.saveRecords(() => [check]);

    await runAction('done');

    expect(listPhoneRecords(phone, 'habitCheck')).toMatchObject([check]);
  });

  it('says that Done did nothing for a deleted habit', async () => {
    const { phone, runAction } = await deliverFirstReminder();
    await deleteHabit(phone.member, medicine);

    await runAction('done');

    expect(phone.stores.toasts.state.getState().toast.message).toMatch('nothing was ticked');
  });

  it('keeps a snooze 10 minutes ahead through a reconciliation', async () => {
    const { phone, runAction } = await deliverFirstReminder();

    await runAction('snooze');
    phone.resumeApp();
    await advanceTime();

    expect((await listFireTimes(phone))[0]).toBe('2027-01-14 12:10');
  });

  it('cancels a snooze once the habit is done', async () => {
    const { phone, runAction } = await deliverFirstReminder();
    await runAction('snooze');

    await checkHabit(phone.member, medicine, TODAY);

    expect((await listFireTimes(phone))[0]).toBe('2027-01-15 12:00');
  });
});
