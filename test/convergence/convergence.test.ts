import { groupBy } from '@/lib/arrays';

import { ServerProcess } from './server-process';
import { Simulation } from './simulation';

const FIRST_SEED = Number(process.env.CONVERGENCE_FIRST_SEED ?? 1);
const SCHEDULE_COUNT = Number(process.env.CONVERGENCE_SCHEDULE_COUNT ?? 30);
const SEEDS = Array.from({ length: SCHEDULE_COUNT }, (_, index) => FIRST_SEED + index);
const STEP_COUNT = 60;

const server = new ServerProcess();
beforeAll(() => server.start());
afterAll(() => server.stop());

function getRecordKey({ type, id }) {
  return `${type}/${id}`;
}

function indexRecords(records) {
  return Object.fromEntries(records.map((record) => [getRecordKey(record), record]));
}

/** Each save stored what the user entered, as a later version than the one that they saw. */
function expectSavesApplied(changes) {
  for (const { draft, previous, saved } of changes) {
    expect(saved).toMatchObject(draft.deleted ? { deleted: true } : { ...draft, updatedAt: saved.updatedAt });
    if (previous) expect(Date.parse(saved.updatedAt)).toBeGreaterThan(Date.parse(previous.updatedAt));
  }
}

/** The server holds the latest saved version of every record, or one of them after a tie, and nothing else. */
function expectLatestVersions(serverRecords, changes) {
  const versionsByKey = groupBy(
    changes.map(({ saved }) => saved),
    getRecordKey,
  );
  expect(Object.keys(serverRecords).sort()).toEqual([...versionsByKey.keys()].sort());
  for (const [key, versions] of versionsByKey) {
    const latestVersions = versions.filter(({ updatedAt }) =>
      versions.every((other) => other.updatedAt <= updatedAt),
    );
    expect(latestVersions).toContainEqual(serverRecords[key]);
  }
}

it.concurrent.each(SEEDS)(
  'three phones end equal to the server and lose no change with seed %i',
  async (seed) => {
    const simulation = new Simulation(server.transport, seed);
    await simulation.signInPhones();

    for (let stepIndex = 0; stepIndex < STEP_COUNT; stepIndex += 1) await simulation.runStep();
    await simulation.settlePhones();

    const serverRecords = indexRecords(await simulation.listServerRecords());
    expectSavesApplied(simulation.acknowledgedChanges);
    expectLatestVersions(serverRecords, simulation.acknowledgedChanges);
    for (const phone of simulation.phones) {
      expect(indexRecords(phone.listLoadedRecords())).toEqual(serverRecords);
      expect(phone.account.repository.pendingChangeCount.getState()).toBe(0);
    }
  },
);
