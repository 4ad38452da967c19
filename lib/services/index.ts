/** Everything that touches the device. An entry point passes in the implementations. */
import type { Billing } from './billing';
import type { CalendarSource } from './calendar-source';
import type {
  AppLifecycle,
  Clock,
  DateTimePicker,
  Haptics,
  IdGenerator,
  LocaleSource,
  NetworkMonitor,
  ScreenWakeLock,
  TextSharing,
  UrlOpener,
} from './device';
import type { DeviceLock } from './device-lock';
import type { FileSharing } from './file-sharing';
import type { Notifier } from './notifier';
import type { PdfSharing } from './pdf-sharing';
import type { Cipher, KeyValueStorage, SecretStorage } from './storage';
import type { Transport } from './transport';

export interface Services {
  appLifecycle: AppLifecycle;
  billing: Billing;
  /** Null while the calendar feature flag is off. */
  calendarSource: CalendarSource | null;
  cipher: Cipher;
  clock: Clock;
  DateTimePicker: DateTimePicker;
  deviceLock: DeviceLock;
  fileSharing: FileSharing;
  haptics: Haptics;
  idGenerator: IdGenerator;
  locale: LocaleSource;
  networkMonitor: NetworkMonitor;
  notifier: Notifier;
  pdfSharing: PdfSharing;
  /** Holds the records and the sync cursor. */
  recordStorage: KeyValueStorage;
  screenWakeLock: ScreenWakeLock;
  secretStorage: SecretStorage;
  /** Holds the local settings and the outbox. */
  settingsStorage: KeyValueStorage;
  textSharing: TextSharing;
  transport: Transport;
  urlOpener: UrlOpener;
}
