/** Runs one seeded schedule of actions and faults on three phones of a new account. */
import { fetchTestLoginTokens } from '@/dev/dev-api';
import { createSeededRandom } from '@/dev/sample-data/seeded-random';
import { hasErrorCode } from '@/lib/api/api-error';
import { createAuthSession } from '@/lib/api/auth-session';
import { createMemberApi } from '@/lib/api/member-api';
import { DAY_MS, HOUR_MS } from '@/lib/durations';
import { importUserKey } from '@/lib/keys/keyring';
import { RECORD_TYPES } from '@/lib/records/registry';
import { nodeCipher } from '@/test/fakes/node-cipher';

import { FaultyNetwork } from './faulty-network';
import { SimulatedPhone } from './simulated-phone';
import { USER_ACTIONS } from './user-actions';

const PHONE_COUNT = 3;
const YEAR_MS = 365 * DAY_MS;
const CLOCK_SKEWS_MS = [0, HOUR_MS, -HOUR_MS, YEAR_MS, -YEAR_MS];
const IN_FLIGHT_STEP_PROBABILITY = 0.5;
/** The server sends ten codes a day to one address. */
const MAX_EXPIRED_SIGN_IN_COUNT = 3;

export class Simulation {
  phones = [];
  /** `{ draft, previous, saved }` for each record of each save that reported success. */
  acknowledgedChanges = [];
  private api;
  private email;
  private expiredSignInCount = 0;
  private network;
  private random;
  private transport;

  constructor(transport, seed) {
    this.email = `seed-${seed}@example.com`;
    this.random = createSeededRandom(seed);
    this.transport = transport;
    this.network = new FaultyNetwork(this.random);
    this.network.onResponseInFlight = async () => {
      if (this.random.getFraction() < IN_FLIGHT_STEP_PROBABILITY) await this.runStep();
    };
  }

  async signInPhones() {
    const { email, network, transport } = this;
    this.api = createMemberApi(createAuthSession(transport, await fetchTestLoginTokens(transport, email)));
    const key = await importUserKey(nodeCipher, await nodeCipher.generateKey());
    const { id: userId } = await this.api.registerKey(key.id);
    while (this.phones.length < PHONE_COUNT) {
      const tokens = await fetchTestLoginTokens(transport, email);
      const phone = new SimulatedPhone({ baseUrl: transport.baseUrl, network, tokens, userId });
      await phone.addKey(key);
      await phone.launchApp();
      this.phones.push(phone);
    }
  }

  async runStep() {
    const { random } = this;
    const phone = random.pickItem(this.phones);
    const weightedSteps = [
      [20, () => this.runUserAction(phone)],
      [12, () => this.syncPhone(phone)],
      [4, () => phone.killAfterWrites(random.pickItem([0, 1, 2, 3, 4]))],
      [3, () => (phone.clockSkewMs = random.pickItem(CLOCK_SKEWS_MS))],
      [2, () => this.network.repeatEarlierPush()],
      [1, () => this.expireSignIn(phone)],
    ];
    if (phone.isKilled() && !phone.isSyncing) await phone.launchApp();
    await random.pickItem(weightedSteps.flatMap(([weight, step]) => Array(weight).fill(step)))();
  }

  /** Syncs each phone twice without faults, so each sees the others' last pushes, and restarts it. */
  async settlePhones() {
    this.network.hasFaults = false;
    for (const phone of [...this.phones, ...this.phones]) {
      await phone.launchApp();
      await this.syncPhone(phone);
    }
    for (const phone of this.phones) {
      await phone.launchApp();
      await phone.account.repository.loadRecordTypes(RECORD_TYPES);
    }
  }

  async listServerRecords() {
    const wireRecords = [];
    let page = { cursor: null, hasMore: true };
    while (page.hasMore) {
      page = await this.api.pullRecords(page.cursor);
      wireRecords.push(...page.records);
    }
    return Promise.all(wireRecords.map(this.phones[0].account.codec.decodeRecord));
  }

  private async runUserAction(phone) {
    const findVersion = ({ type, id }) => phone.listLoadedRecords([type]).find((record) => record.id === id);
    const saveRecords = async (buildDrafts) => {
      const drafts = buildDrafts(phone.account.repository.collections.getState());
      const changes = drafts.map((draft) => ({ draft, previous: findVersion(draft) }));
      const isSaved = await phone.account.saveRecords(() => drafts);
      if (isSaved)
        this.acknowledgedChanges.push(
          ...changes.map((change) => ({ ...change, saved: findVersion(change.draft) })),
        );
      return isSaved;
    };
    await this.random.pickItem(USER_ACTIONS)({ ...phone.account, saveRecords }, this.random);
  }

  private async syncPhone(phone) {
    if (phone.isSyncing) return;
    phone.isSyncing = true;
    const error = await phone.account.sync.syncRecords().catch((syncError) => syncError);
    phone.isSyncing = false;
    if (hasErrorCode(error, 'sign_in_expired')) {
      phone.authSession.replaceTokens(await fetchTestLoginTokens(this.transport, this.email));
      await this.syncPhone(phone);
    } else if (error && !phone.isKilled() && !hasErrorCode(error, 'network_unreachable', 'invalid_token')) {
      throw error;
    }
  }

  private expireSignIn(phone) {
    if (this.expiredSignInCount === MAX_EXPIRED_SIGN_IN_COUNT) return;
    this.expiredSignInCount += 1;
    phone.authSession.replaceTokens({ accessToken: 'expired', refreshToken: 'expired' });
  }
}
