import { readSafetyPlan } from '@/lib/safety-plan/safety-plan';
import { addPhoneWithKey, syncPhones } from '@/test/sync-helpers';
import { advanceTime, createMemberPhone } from '@/test/test-phone';

import { saveSafetyPlanItem } from './safety-plan-actions';

function addContact(phone, text) {
  return saveSafetyPlanItem(phone.member, null, { section: 'contacts', text, phoneNumber: '555 0123' });
}

describe('saveSafetyPlanItem', () => {
  it('sends the server only ciphertext', async () => {
    const phone = await createMemberPhone();

    await addContact(phone, 'My sister');
    await advanceTime();

    expect(phone.server.listRecords('safetyPlanItem')).toHaveLength(1);
    expect(JSON.stringify(phone.server.requests)).not.toMatch(/My sister|555 0123|contacts/);
  });

  it('keeps the lines that two phones add to one section', async () => {
    const firstPhone = await createMemberPhone();
    const secondPhone = await addPhoneWithKey(firstPhone);

    await addContact(firstPhone, 'My sister');
    await addContact(secondPhone, 'Dr Okafor');
    await syncPhones(firstPhone, secondPhone);

    const { items } = readSafetyPlan(secondPhone.member.repository.collections.getState().safetyPlanItem);
    expect(items.map(({ content }) => content.text).sort()).toEqual(['Dr Okafor', 'My sister']);
  });
});
