import { parseRecoveryKeys } from '@/lib/keys/recovery-key';
import { nodeCipher } from '@/test/fakes/node-cipher';
import fixture from '@/test/fixtures/ciphertext-v1.json';

import { createRecordCodec } from './record-codec';
import { isLockedRecord } from './registry';

const [{ wireRecord: moodEntry }] = fixture.records;

async function createCodec(userId = fixture.userId) {
  const { keys } = await parseRecoveryKeys(nodeCipher, fixture.recoveryKey, [fixture.keyId]);
  const keyring = { findKey: (keyId) => keys.find(({ id }) => id === keyId), getPrimaryKey: () => keys[0] };
  return createRecordCodec(userId, keyring, () => fixture.keyId);
}

it.each(fixture.records)(
  'decrypts the version 1 fixture of $wireRecord.type',
  async ({ wireRecord, content }) => {
    const codec = await createCodec();

    expect((await codec.decodeRecord(wireRecord)).content).toEqual(content);
  },
);

it('sends no field but the ciphertext for private content', async () => {
  const codec = await createCodec();

  expect(await codec.encodeRecord(await codec.decodeRecord(moodEntry))).toEqual({
    ...moodEntry,
    ciphertext: expect.stringMatching(`^v1\\.${fixture.keyId}\\.[A-Za-z0-9+/]+=*$`),
  });
});

it.each([
  ['moved to another record', { id: '2027-01-13:morning' }, fixture.userId],
  ['moved to another type', { type: 'journalSession' }, fixture.userId],
  ['moved to another user', {}, 'other-user'],
  ['truncated', { ciphertext: moodEntry.ciphertext.slice(0, -8) }, fixture.userId],
  ['of a newer version', { ciphertext: moodEntry.ciphertext.replace('v1.', 'v2.') }, fixture.userId],
])('locks a ciphertext %s, and keeps it as it arrived', async (_, changes, userId) => {
  const codec = await createCodec(userId);
  const wireRecord = { ...moodEntry, ...changes };

  const record = await codec.decodeRecord(wireRecord);

  expect(isLockedRecord(record)).toBe(true);
  expect(await codec.encodeRecord(record)).toEqual(wireRecord);
});
