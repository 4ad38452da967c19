/** A simulated phone: fake services whose storage outlives the app, with network and lifecycle controls. */
import { randomUUID } from 'node:crypto';

import { FakeBilling } from '@/dev/fakes/fake-billing';
import { FakeDeviceLock } from '@/dev/fakes/fake-device-lock';
import { RecordingNotifier } from '@/dev/fakes/recording-notifier';
import { createAppStores, startAppStores } from '@/store/app-stores';
import { IS_REMINDER_SETUP_PENDING } from '@/store/session-store';

import { NOW } from './builders';
import { FakeServer } from './fakes/fake-server';
import { MemoryStorage } from './fakes/memory-storage';
import { nodeCipher } from './fakes/node-cipher';

const clock = { getTime: () => new Date() };

/** Runs every pending promise, and the timers due within `durationMs`. A second covers a debounced sync. */
export function advanceTime(durationMs = 1000) {
  return jest.advanceTimersByTimeAsync(durationMs);
}

export class TestPhone {
  server: FakeServer;
  services;
  /** The stores of the running app. */
  stores;
  isOnline = true;
  locale = { languageTag: 'en-GB', regionCode: 'US', firstWeekday: 1, uses24HourClock: true };
  wakeLockCount = 0;
  private networkListeners = new Set<(isOnline: boolean) => void>();
  private lifecycleListeners = new Set<(state: string) => void>();
  private stopApp;

  constructor({ server = new FakeServer(clock), services = {} } = {}) {
    this.server = server;
    this.services = { ...this.createServices(), ...services };
  }

  get session() {
    return this.stores.session.state.getState();
  }

  get member() {
    return this.session.member;
  }

  /** Starts the stores without screens. `renderApp` starts them with screens. */
  async launchApp() {
    this.killApp();
    this.stores = createAppStores(this.services);
    this.stopApp = startAppStores(this.stores);
    await advanceTime(0);
  }

  killApp() {
    this.stopApp?.();
  }

  async signIn() {
    this.stores.onboarding.acceptDisclaimer();
    await this.stores.onboarding.recordAgeCheck(true);
    await this.stores.onboarding.completeSignIn(this.server.issueTokens());
    await this.member?.localSettings.setValue(IS_REMINDER_SETUP_PENDING, false);
    await advanceTime(0);
  }

  setOnline(isOnline) {
    this.isOnline = isOnline;
    for (const listener of this.networkListeners) listener(isOnline);
  }

  setLifecycleState(state) {
    for (const listener of this.lifecycleListeners) listener(state);
  }

  resumeApp() {
    this.setLifecycleState('background');
    this.setLifecycleState('active');
  }

  /** Returns every value outside secure storage, by key. */
  getStoredValues() {
    return new Map([...this.services.recordStorage.values, ...this.services.settingsStorage.values]);
  }

  private createServices() {
    return {
      appLifecycle: {
        subscribe: (listener) => {
          this.lifecycleListeners.add(listener);
          return () => this.lifecycleListeners.delete(listener);
        },
      },
      billing: new FakeBilling(clock),
      calendarSource: null,
      cipher: nodeCipher,
      clock,
      // A test reads the open picker's props from the mock's last call.
      DateTimePicker: jest.fn(() => null),
      deviceLock: new FakeDeviceLock(),
      fileSharing: { shareFile: jest.fn(async () => undefined), pickFile: jest.fn(async () => null) },
      haptics: { playSelection: jest.fn(), playSuccess: jest.fn() },
      idGenerator: { generateUuid: () => randomUUID() },
      locale: {
        getSettings: () => ({ ...this.locale, timeZone: Intl.DateTimeFormat().resolvedOptions().timeZone }),
      },
      networkMonitor: {
        subscribe: (listener) => {
          this.networkListeners.add(listener);
          listener(this.isOnline);
          return () => this.networkListeners.delete(listener);
        },
      },
      notifier: new RecordingNotifier(),
      pdfSharing: { sharePdf: jest.fn(async () => undefined) },
      recordStorage: new MemoryStorage(),
      screenWakeLock: {
        acquireLock: () => {
          this.wakeLockCount += 1;
          return () => {
            this.wakeLockCount -= 1;
          };
        },
      },
      secretStorage: new MemoryStorage(),
      settingsStorage: new MemoryStorage(),
      textSharing: { copyText: jest.fn(async () => undefined), shareText: jest.fn(async () => true) },
      transport: {
        baseUrl: 'https://api.test',
        fetch: async (request) => {
          if (!this.isOnline) throw new TypeError('Network request failed');
          return this.server.fetch(request);
        },
        openWebSocket: jest.fn(() => ({ send: jest.fn(), close: jest.fn() })),
      },
      urlOpener: { openUrl: jest.fn(async () => true) },
    };
  }
}

/** Turns fake timers on at the local time `now`, and returns a phone on which nobody has signed in. */
export function createPhone({ now = NOW, ...options } = {}) {
  jest.useFakeTimers({ now: new Date(now) });
  return new TestPhone(options);
}

/** Returns a phone whose app is running, signed in, and synced with `records`. */
export async function createMemberPhone({ records = [], plan = 'free', locale = {}, ...options } = {}) {
  const phone = createPhone(options);
  Object.assign(phone.locale, locale);
  if (plan === 'premium') {
    const { expiresAt } = phone.services.billing.grantEntitlement('monthly');
    Object.assign(phone.server.profile, { plan, premiumExpiresAt: expiresAt });
  }
  await phone.launchApp();
  await phone.signIn();
  await phone.member.saveRecords(() => records);
  await phone.member.sync.syncRecords();
  return phone;
}
