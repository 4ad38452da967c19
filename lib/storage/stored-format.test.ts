import { RECORD_TYPES } from '@/lib/records/registry';
import fixture from '@/test/fixtures/storage-v1.json';
import { listPhoneRecords } from '@/test/phone-queries';
import { createPhone } from '@/test/test-phone';

// Installed phones hold this format. Never regenerate the fixture: a new format gets a new file.
describe('the version 1 fixture', () => {
  async function launchFromFixture() {
    const phone = createPhone();
    for (const [storageName, values] of Object.entries(fixture.storage)) {
      phone.services[storageName].values = new Map(Object.entries(values));
    }
    phone.setOnline(false);
    await phone.launchApp();
    return phone;
  }

  it('opens with every record', async () => {
    const phone = await launchFromFixture();

    await phone.member.repository.loadRecordTypes(RECORD_TYPES);

    expect(RECORD_TYPES.flatMap((type) => listPhoneRecords(phone, type))).toEqual(fixture.expectedRecords);
  });

  it('opens with its outbox', async () => {
    const { member } = await launchFromFixture();

    expect(await member.repository.readPendingRecords(Infinity)).toMatchObject([
      { type: 'task', title: 'Unsent' },
      { type: 'habitCheck' },
    ]);
  });

  it('opens with its profile and settings', async () => {
    const { member } = await launchFromFixture();

    expect(member.profile.state.getState().email).toBe('sam@example.com');
    expect(member.localSettings.state.getState().savedKeyIds).toEqual([member.keyring.getPrimaryKey().id]);
  });
});
