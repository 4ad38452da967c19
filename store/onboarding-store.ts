/** The steps before a session exists: disclaimer, age check, email and code. */
import { createStore, type StoreApi } from 'zustand/vanilla';

import { requestSignInCode, verifySignInCode } from '@/lib/api/auth-api';
import { createAuthSession } from '@/lib/api/auth-session';
import { createMemberApi, type MemberApi } from '@/lib/api/member-api';
import type { TokenPair } from '@/lib/api/types';
import { getAppDate, type IsoDate } from '@/lib/app-date';

import type { Environment } from './environment';
import type { SessionStore } from './session-store';

/** In secure storage, because no user key exists yet to encrypt it with. */
const UNDER_AGE_SECRET_NAME = 'underAgeCheckDate';

interface OnboardingState {
  email: string;
  disclaimerAcceptedAt: string | null;
  birthYearOk: boolean;
  /** The date of an under-13 result. It holds for that day, so that a typo locks nobody out for good. */
  underAgeCheckDate: IsoDate | null;
  /** Set once the single-use code is spent, so that a retry continues from there. */
  verifiedTokens: TokenPair | null;
}

/** `consentRequired`: a new address came through "I already have an account" and skipped the checks. */
export type SignInResult = 'signedIn' | 'consentRequired';

export interface OnboardingStore {
  state: StoreApi<OnboardingState>;
  loadAgeCheck(): Promise<void>;
  acceptDisclaimer(): void;
  recordAgeCheck(isEligible: boolean): Promise<void>;
  setEmail(email: string): void;
  requestCode(): Promise<void>;
  verifyCode(code: string): Promise<SignInResult>;
  completeSignIn(tokens: TokenPair): Promise<SignInResult>;
}

export function createOnboardingStore({ services }: Environment, session: SessionStore): OnboardingStore {
  const { clock, secretStorage, transport } = services;
  const state = createStore<OnboardingState>(() => ({
    email: '',
    disclaimerAcceptedAt: null,
    birthYearOk: false,
    underAgeCheckDate: null,
    verifiedTokens: null,
  }));

  function createApi(tokens: TokenPair): MemberApi {
    return createMemberApi(createAuthSession(transport, tokens));
  }

  async function completeSignIn(tokens: TokenPair): Promise<SignInResult> {
    const { birthYearOk, disclaimerAcceptedAt } = state.getState();
    const profile = await createApi(tokens).updateProfile(
      birthYearOk ? { birthYearOk, disclaimerAcceptedAt } : {},
    );
    if (!profile.birthYearOk || !profile.disclaimerAcceptedAt) return 'consentRequired';
    await session.signIn(tokens, profile);
    state.setState(state.getInitialState());
    return 'signedIn';
  }

  /** Removes the address of an under-13 who verified a code first. An account in use is left alone. */
  async function deleteUnusedAccount(tokens: TokenPair): Promise<void> {
    const api = createApi(tokens);
    if ((await api.getProfile()).keyId === null) await api.deleteAccount();
  }

  return {
    state,
    completeSignIn,

    async loadAgeCheck() {
      state.setState({ underAgeCheckDate: await secretStorage.getSecret(UNDER_AGE_SECRET_NAME) });
    },

    acceptDisclaimer: () => state.setState({ disclaimerAcceptedAt: clock.getTime().toISOString() }),

    async recordAgeCheck(isEligible) {
      const { verifiedTokens } = state.getState();
      if (isEligible) {
        state.setState({ birthYearOk: true });
        return;
      }
      const underAgeCheckDate = getAppDate(clock.getTime());
      state.setState({ ...state.getInitialState(), underAgeCheckDate });
      await secretStorage.setSecret(UNDER_AGE_SECRET_NAME, underAgeCheckDate);
      if (verifiedTokens) await deleteUnusedAccount(verifiedTokens);
    },

    setEmail: (email) => state.setState({ email, verifiedTokens: null }),

    requestCode: () => requestSignInCode(transport, state.getState().email.trim()),

    async verifyCode(code) {
      const { email, verifiedTokens } = state.getState();
      const tokens = verifiedTokens ?? (await verifySignInCode(transport, email.trim(), code));
      state.setState({ verifiedTokens: tokens });
      return completeSignIn(tokens);
    },
  };
}
