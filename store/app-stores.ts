/** Creates the stores that live as long as the app. */
import type { Services } from '@/lib/services';
import type { Unsubscribe } from '@/lib/services/device';

import { createDeviceStore } from './device-store';
import type { Environment } from './environment';
import { createHotlineStore, type HotlineStore } from './hotline-store';
import { createOnboardingStore, type OnboardingStore } from './onboarding-store';
import { createSessionStore, type SessionStore } from './session-store';
import { createToastStore } from './toast-store';

export interface AppStores extends Environment {
  hotlines: HotlineStore;
  onboarding: OnboardingStore;
  session: SessionStore;
}

export function createAppStores(services: Services): AppStores {
  const environment = { services, device: createDeviceStore(services), toasts: createToastStore() };
  const session = createSessionStore(environment);
  return {
    ...environment,
    session,
    hotlines: createHotlineStore(session),
    onboarding: createOnboardingStore(environment, session),
  };
}

export function startAppStores({ device, onboarding, session }: AppStores): Unsubscribe {
  const stopObserving = device.startObserving();
  // The age result is read first, so that the welcome screen never flashes for an under-13.
  void onboarding.loadAgeCheck().then(session.loadSession, session.loadSession);
  return () => {
    stopObserving();
    void session.closeAccount();
  };
}
