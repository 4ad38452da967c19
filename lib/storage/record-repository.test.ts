import { listDatesEndingOn } from '@/lib/app-date';
import { sumBy } from '@/lib/arrays';
import { importUserKey } from '@/lib/keys/keyring';
import { listRecords } from '@/lib/records/collection';
import {
  buildHabit,
  buildHabitCheck,
  buildJournalSession,
  buildMoodEntry,
  buildTask,
  TODAY,
} from '@/test/builders';
import { CappedStorage } from '@/test/fakes/capped-storage';
import { MemoryStorage } from '@/test/fakes/memory-storage';
import { nodeCipher } from '@/test/fakes/node-cipher';

import { createUserStorage } from './encrypted-storage';
import { RecordRepository } from './record-repository';

const EARLIER = '2027-01-14T08:00:00.000Z';
const LATER = '2027-01-14T09:00:00.000Z';

async function createRepository() {
  const services = { recordStorage: new MemoryStorage(), settingsStorage: new CappedStorage() };
  const storage = createUserStorage(
    services,
    'user',
    await importUserKey(nodeCipher, await nodeCipher.generateKey()),
  );
  const openRepository = () => RecordRepository.open(storage, { getTime: () => new Date(EARLIER) });
  return { ...services, openRepository, repository: await openRepository() };
}

function listStoredRecords(repository, type) {
  return listRecords(repository.collections.getState()[type]);
}

function buildHabitChecks(habitCount, dayCount) {
  const habits = Array.from({ length: habitCount }, () => buildHabit());
  return listDatesEndingOn(TODAY, dayCount).flatMap((date) =>
    habits.map((habit) => buildHabitCheck(habit, date, { updatedAt: EARLIER })),
  );
}

async function openWithJournal(dayCount) {
  const { repository, openRepository, recordStorage } = await createRepository();
  await repository.applyServerRecords(
    listDatesEndingOn(TODAY, dayCount).map((date) => buildJournalSession({ date, updatedAt: EARLIER })),
  );
  return { repository: await openRepository(), recordStorage };
}

describe('saveRecords', () => {
  it('publishes nothing when the write fails', async () => {
    const { repository, recordStorage } = await createRepository();
    recordStorage.isFull = true;

    await expect(repository.saveRecords(() => [buildTask()])).rejects.toThrow('Cannot write');

    expect(listStoredRecords(repository, 'task')).toEqual([]);
  });

  it('drops the queued id of a failed write', async () => {
    const { repository, recordStorage } = await createRepository();
    recordStorage.isFull = true;

    await expect(repository.saveRecords(() => [buildTask()])).rejects.toThrow('Cannot write');
    await repository.readPendingRecords(1);

    expect(repository.pendingChangeCount.getState()).toBe(0);
  });

  it('stores no record that it could not queue', async () => {
    const { repository, settingsStorage, openRepository } = await createRepository();
    settingsStorage.isFull = true;

    await expect(repository.saveRecords(() => [buildTask()])).rejects.toThrow('Cannot write');

    expect(listStoredRecords(await openRepository(), 'task')).toEqual([]);
  });

  it('erases the text of a deleted record', async () => {
    const { repository } = await createRepository();

    await repository.saveRecords(() => [
      buildTask({ deleted: true }),
      { ...buildMoodEntry(), deleted: true },
    ]);

    expect(await repository.readPendingRecords(2)).toMatchObject([{ title: '' }, { content: null }]);
  });

  it('does not wait for five years of journal to load', async () => {
    const { repository, recordStorage } = await openWithJournal(5 * 365);
    const getItem = jest.spyOn(recordStorage, 'getItem');
    const load = repository.loadRecordTypes(['journalSession']);
    while (getItem.mock.calls.length === 0) await Promise.resolve();
    let readCountAtSave;
    const buildDrafts = () => {
      readCountAtSave = getItem.mock.calls.length;
      return [buildTask()];
    };

    await Promise.all([repository.saveRecords(buildDrafts), load]);

    expect(readCountAtSave).toBeLessThanOrEqual(12);
  });
});

describe('loadRecordTypes', () => {
  it('publishes a year of partitions as one change', async () => {
    const { repository } = await openWithJournal(365);
    const listener = jest.fn();
    repository.collections.subscribe(listener);

    await repository.loadRecordTypes(['journalSession']);

    expect(listener).toHaveBeenCalledTimes(1);
    expect(listStoredRecords(repository, 'journalSession')).toHaveLength(365);
  });

  it('keeps a record that was saved during the load', async () => {
    const { repository } = await openWithJournal(365);

    await Promise.all([
      repository.loadRecordTypes(['journalSession']),
      repository.saveRecords(() => [buildJournalSession()]),
    ]);

    expect(listStoredRecords(repository, 'journalSession')).toHaveLength(366);
  });

  it('does not list the stored keys again for a loaded type', async () => {
    const { repository, recordStorage } = await openWithJournal(1);
    await repository.loadRecordTypes(['journalSession']);
    const getAllKeys = jest.spyOn(recordStorage, 'getAllKeys');

    await repository.loadRecordTypes(['journalSession', 'task']);

    expect(getAllKeys).not.toHaveBeenCalled();
  });
});

describe('applyServerRecords', () => {
  it.each([
    ['replaces an earlier version', EARLIER, LATER, 'Server'],
    ['wins a tie', LATER, LATER, 'Server'],
    ['keeps a later local version', LATER, EARLIER, 'Local'],
  ])('%s', async (_, localTime, serverTime, expectedTitle) => {
    const { repository } = await createRepository();
    const task = buildTask();
    await repository.mergeRecords([{ ...task, title: 'Local', updatedAt: localTime }]);

    await repository.applyServerRecords([{ ...task, title: 'Server', updatedAt: serverTime }]);

    expect(listStoredRecords(repository, 'task')).toMatchObject([{ title: expectedTitle }]);
  });

  it('keeps the later version of a record that is in a page twice', async () => {
    const { repository } = await createRepository();
    const task = buildTask();

    await repository.applyServerRecords([
      { ...task, updatedAt: LATER },
      { ...task, updatedAt: EARLIER },
    ]);

    expect(listStoredRecords(repository, 'task')).toMatchObject([{ updatedAt: LATER }]);
  });

  it.each([
    ['later', EARLIER, LATER],
    ['earlier', LATER, EARLIER],
  ])('keeps one record when the %s version is in another month', async (_, storedTime, pulledTime) => {
    const { repository, openRepository } = await createRepository();
    const task = buildTask();
    await repository.applyServerRecords([{ ...task, updatedAt: storedTime }]);

    await repository.applyServerRecords([
      { ...task, createdAt: '2026-11-02T08:00:00.000Z', updatedAt: pulledTime },
    ]);

    expect(listStoredRecords(await openRepository(), 'task')).toMatchObject([{ updatedAt: LATER }]);
  });
});

describe('mergeRecords', () => {
  const lockedFields = { content: null, ciphertext: 'v1.0123456789abcdef.AAAA' };

  it('adds nothing on a tie', async () => {
    const { repository } = await createRepository();
    const entry = { ...buildMoodEntry(), updatedAt: EARLIER };
    await repository.applyServerRecords([{ ...entry, keyId: '0123456789abcdef' }]);

    expect(await repository.mergeRecords([entry])).toBe(0);
    expect(repository.pendingChangeCount.getState()).toBe(0);
  });

  it.each([
    ['a locked record with a readable one', lockedFields, {}],
    ['a readable record with a locked one', {}, lockedFields],
  ])('does not replace %s on a tie', async (_, storedFields, importedFields) => {
    const { repository } = await createRepository();
    const entry = { ...buildMoodEntry(), updatedAt: EARLIER };
    await repository.applyServerRecords([{ ...entry, ...storedFields }]);

    await repository.mergeRecords([{ ...entry, ...importedFields }]);

    expect(listStoredRecords(repository, 'moodEntry')).toEqual([{ ...entry, ...storedFields }]);
  });
});

describe('a large outbox', () => {
  it('holds ten years of 30 daily habits within AsyncStorage’s caps, across a restart', async () => {
    const { repository, openRepository } = await createRepository();
    const checks = buildHabitChecks(30, 3650);
    await repository.applyServerRecords(checks);

    await repository.resetSync();

    expect((await openRepository()).pendingChangeCount.getState()).toBe(checks.length);
  });

  it('is sent by visiting each record once and rewriting fewer ids than it holds', async () => {
    const { repository, settingsStorage } = await createRepository();
    const checks = buildHabitChecks(10, 3650);
    await repository.mergeRecords(checks);
    const write = jest.spyOn(settingsStorage, 'multiSet');
    let visitCount = 0;
    const countVisit = () => void (visitCount += 1);

    while (repository.pendingChangeCount.getState() > 0) {
      await repository.acknowledgeRecords(await repository.readPendingRecords(500, countVisit));
    }

    const writtenBytes = sumBy(write.mock.calls.flat(2), ([, value]) => value.length);
    expect(visitCount).toBe(checks.length);
    expect(writtenBytes).toBeLessThan(sumBy(checks, ({ id }) => id.length));
  });
});

it('pulls from the start after a release that supports other records', async () => {
  const { repository, openRepository } = await createRepository();

  await repository.applyServerRecords([], {
    cursor: 'cursor',
    hasCompletedFirstPull: true,
    recordSchemaHash: 1,
  });

  expect((await openRepository()).getCheckpoint()).toMatchObject({
    cursor: null,
    hasCompletedFirstPull: true,
  });
});
