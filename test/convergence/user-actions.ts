/** What a user does on one phone. Few dates and ids are in play, so the phones often conflict. */
import { listRecords } from '@/lib/records/collection';
import { deleteMoodEntry, saveMoodEntry } from '@/store/mood-actions';
import { buildHabitCheck, buildJournalMessage, buildJournalSession, buildTask } from '@/test/builders';

/** In two monthly partitions. */
const DATES = ['2026-12-31', '2027-01-01'];

function logMood(account, random) {
  const changes = { score: random.pickItem([1, 2, 3, 4, 5]), note: random.generateUuid() };
  return saveMoodEntry(account, { date: random.pickItem(DATES), slot: 'morning' }, changes);
}

async function deleteMood(account, random) {
  const entry = random.pickItem(listRecords(account.repository.collections.getState().moodEntry));
  if (entry) await deleteMoodEntry(account, entry);
}

function checkHabit(account, random) {
  const check = buildHabitCheck({ id: 'habit' }, random.pickItem(DATES), {
    done: random.pickItem([true, false]),
  });
  return account.saveRecords(() => [check]);
}

function addTask(account, random) {
  const task = buildTask({ id: random.generateUuid(), createdAt: `${random.pickItem(DATES)}T08:00:00.000Z` });
  return account.saveRecords(() => [task]);
}

async function editTask(account, random) {
  const task = random.pickItem(listRecords(account.repository.collections.getState().task));
  const changes = random.pickItem([{ title: random.generateUuid() }, { status: 'done' }, { deleted: true }]);
  if (task) await account.saveRecords(() => [{ ...task, ...changes }]);
}

/** One save of two lazily loaded types. */
function writeJournal(account, random) {
  const session = buildJournalSession({ id: random.generateUuid(), date: random.pickItem(DATES) });
  const message = buildJournalMessage(session, { id: random.generateUuid(), text: random.generateUuid() });
  return account.saveRecords(() => [session, message]);
}

export const USER_ACTIONS = [logMood, logMood, deleteMood, checkHabit, addTask, editTask, writeJournal];
