/** Small interfaces to the device. */
import type { ComponentType } from 'react';

export type Unsubscribe = () => void;

export interface Clock {
  getTime(): Date;
}

export interface IdGenerator {
  generateUuid(): string;
}

export interface NetworkMonitor {
  /** Calls `listener` with the current state, and again on each change. */
  subscribe(listener: (isOnline: boolean) => void): Unsubscribe;
}

/** `inactive` is iOS's state in the app switcher and under a system prompt. */
export type LifecycleState = 'active' | 'inactive' | 'background';

export interface AppLifecycle {
  subscribe(listener: (state: LifecycleState) => void): Unsubscribe;
}

export interface LocaleSettings {
  languageTag: string;
  /** ISO 3166-1 alpha-2. */
  regionCode: string | null;
  /** IANA name. */
  timeZone: string;
  /** 0 is Sunday. */
  firstWeekday: number;
  uses24HourClock: boolean;
}

export interface LocaleSource {
  getSettings(): LocaleSettings;
}

export interface Haptics {
  playSelection(): void;
  playSuccess(): void;
}

export interface ScreenWakeLock {
  /** Keeps the screen on until the returned function is called. */
  acquireLock(): () => void;
}

export interface UrlOpener {
  /** Resolves to false when no app handles `url`. */
  openUrl(url: string): Promise<boolean>;
}

export interface TextSharing {
  copyText(text: string): Promise<void>;
  /** Resolves to true only when the platform confirms that the text was shared. */
  shareText(text: string): Promise<boolean>;
}

export interface DateTimePickerProps {
  mode: 'date' | 'time';
  title: string;
  initialValue: Date;
  minimumDate?: Date;
  maximumDate?: Date;
  onConfirm(value: Date): void;
  onCancel(): void;
}

/** Open while it is mounted. */
export type DateTimePicker = ComponentType<DateTimePickerProps>;
