/** Records as the phone holds them. */
import type { ApiSchemas } from '@/lib/api/types';

/** An end-to-end encrypted record, with its wire `ciphertext` replaced by the decrypted `content`. */
type Decrypted<Wire, Content> = Omit<Wire, 'ciphertext'> & {
  /** Null when the record is deleted, or locked because this phone lacks its key. */
  content: Content | null;
  /** The ciphertext of a locked record, as it arrived. */
  ciphertext?: string;
  /** The key that this version was encrypted with, if it is not this phone's primary key. */
  keyId?: string;
};

export type MoodScore = 1 | 2 | 3 | 4 | 5;
export type MoodTag = 'sleep' | 'energy' | 'focus';
export type MoodTagLevel = 'low' | 'good';

export interface MoodContent {
  score: MoodScore;
  tags: MoodTag[];
  tagLevels: Partial<Record<MoodTag, MoodTagLevel>>;
  /** Lower-case feeling words. */
  feelings: string[];
  note: string;
}

export type SafetyPlanSection = 'warningSigns' | 'copingStrategies' | 'contacts';

export interface SafetyPlanContent {
  section: SafetyPlanSection;
  text: string;
  phoneNumber: string | null;
}

export type MoodEntry = Decrypted<ApiSchemas['MoodEntry'], MoodContent>;
export type JournalSession = Decrypted<ApiSchemas['JournalSession'], { summary: string }>;
export type JournalMessage = Decrypted<ApiSchemas['JournalMessage'], { text: string }>;
export type SafetyPlanItem = Decrypted<ApiSchemas['SafetyPlanItem'], SafetyPlanContent>;
export type Habit = ApiSchemas['Habit'];
export type HabitCheck = ApiSchemas['HabitCheck'];
export type Task = ApiSchemas['Task'];
export type DayPlan = ApiSchemas['DayPlan'];
export type DayMode = DayPlan['mode'];
export type FocusSession = ApiSchemas['FocusSession'];
type Badge = ApiSchemas['Badge'];
export type Preference = ApiSchemas['Preference'];

export type PrivateRecord = MoodEntry | JournalSession | JournalMessage | SafetyPlanItem;
export type AppRecord =
  PrivateRecord | Habit | HabitCheck | Task | DayPlan | FocusSession | Badge | Preference;
export type RecordType = AppRecord['type'];
export type RecordOfType<Type extends RecordType> = Extract<AppRecord, { type: Type }>;

/** A record to save. The repository sets `updatedAt`. */
export type RecordDraft<Item extends AppRecord = AppRecord> = Item extends AppRecord
  ? Omit<Item, 'updatedAt'>
  : never;
