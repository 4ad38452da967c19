/** What the Demo panel and the browser tests can do. */

import { router } from 'expo-router';

import { buildPreferenceDrafts, DEFAULT_REMINDER_TIMES } from '@/lib/preferences';
import type { AppStores } from '@/store/app-stores';
import type { Member } from '@/store/member';
import { IS_REMINDER_SETUP_PENDING } from '@/store/session-store';

import { demoState } from './demo-state';
import { fetchTestLoginTokens } from './dev-api';
import type { DevServices } from './dev-services';
import { generateHistory } from './sample-data/generate-history';

const SAMPLE_DAY_COUNT = 60;

export interface SampleMemberOptions {
  plan?: 'free' | 'premium';
  /** 0 gives a new member with no records. */
  dayCount?: number;
}

export interface DemoControls {
  services: DevServices;
  stores: AppStores;
  router: typeof router;
  getMember(): Member;
  /** Creates a new account each time, so this phone always has its key. */
  signInAsSampleMember(options: SampleMemberOptions): Promise<void>;
  moveClock(durationMs: number): void;
  resetClock(): void;
  setOffline(isOffline: boolean): void;
}

export function createDemoControls(services: DevServices, stores: AppStores): DemoControls {
  function getMember(): Member {
    const session = stores.session.state.getState();
    if (session.status !== 'ready') throw new Error(`No member is signed in at status=${session.status}`);
    return session.member;
  }

  function setClockOffset(clockOffsetMs: number): void {
    demoState.setState({ clockOffsetMs });
    stores.device.refreshTime();
  }

  async function signInAsSampleMember({
    plan = 'free',
    dayCount = SAMPLE_DAY_COUNT,
  }: SampleMemberOptions): Promise<void> {
    const email = `sam.${services.idGenerator.generateUuid().slice(0, 8)}@example.com`;
    const tokens = await fetchTestLoginTokens(services.transport, email);
    services.billing.resetAccount();
    stores.onboarding.acceptDisclaimer();
    await stores.onboarding.recordAgeCheck(true);
    await stores.onboarding.completeSignIn(tokens);

    const member = getMember();
    await member.localSettings.setValue(IS_REMINDER_SETUP_PENDING, false);
    if (dayCount > 0) {
      await services.notifier.requestPermission();
      const history = generateHistory({ seed: 1, now: services.clock.getTime(), dayCount });
      await member.saveRecords(() => [...history, ...buildPreferenceDrafts(DEFAULT_REMINDER_TIMES)]);
    }
    if (plan === 'premium') {
      const { receipt } = services.billing.grantEntitlement('yearly');
      await member.profile.updateProfile(() => member.api.updateEntitlement(receipt));
    }
  }

  return {
    services,
    stores,
    router,
    getMember,
    signInAsSampleMember,
    moveClock: (durationMs) => setClockOffset(demoState.getState().clockOffsetMs + durationMs),
    resetClock: () => setClockOffset(0),
    setOffline: (isOffline) => void demoState.setState({ isOffline }),
  };
}
