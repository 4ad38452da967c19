/** Sets up a `TestPhone` that may schedule notifications, and reads their times. */
import { format } from 'date-fns/format';

import { TODAY } from './builders';
import { listNotifications } from './phone-queries';
import { advanceTime, createMemberPhone } from './test-phone';

export async function createPhoneWithPermission(records, now = `${TODAY}T07:40`) {
  const phone = await createMemberPhone({ records, now });
  await phone.services.notifier.requestPermission();
  await advanceTime();
  return phone;
}

/** Lets a deferred reconciliation run, and returns the local fire times. */
export async function listFireTimes(phone) {
  await advanceTime();
  return (await listNotifications(phone)).map(({ fireAt }) => format(fireAt, 'yyyy-MM-dd HH:mm'));
}
