/** The suggested first habits. */
import { HABIT_STRINGS } from '@/constants/strings/habits';
import type { TimeOfDay } from '@/lib/app-date';
import type { Habit } from '@/lib/records/types';

import type { HabitInput } from './habit-input';
import { ALL_WEEKDAYS } from './schedule';

/** A starter is identified by its icon, so it is not offered again after a rename. */
const STARTER_ICONS = ['medkit', 'water', 'walk', 'alarm'] as const;
const MONDAY_TO_FRIDAY = [1, 2, 3, 4, 5];

export type StarterIcon = (typeof STARTER_ICONS)[number];

export const MEDICINE_ICON = 'medkit';
export const DOSES = ['morning', 'midday', 'evening', 'bedtime'] as const;

export type Dose = (typeof DOSES)[number];
/** A dose that is not taken has no time. */
export type DoseTimes = Partial<Record<Dose, TimeOfDay | null>>;

export const DEFAULT_DOSE_TIMES: Record<Dose, TimeOfDay> = {
  morning: '08:00',
  midday: '12:30',
  evening: '18:00',
  bedtime: '21:30',
};

export function listUnusedStarters(habits: readonly Habit[]): StarterIcon[] {
  return STARTER_ICONS.filter((icon) => !habits.some((habit) => habit.icon === icon));
}

export function getStarterInput(icon: StarterIcon): Partial<HabitInput> {
  const weekdays = icon === 'alarm' ? MONDAY_TO_FRIDAY : ALL_WEEKDAYS;
  return { name: HABIT_STRINGS.starters[icon].name, icon, weekdays };
}

/** Returns one habit per dose time. */
export function listMedicineInputs(
  doseTimes: DoseTimes,
  showsNameInReminder: boolean,
): Partial<HabitInput>[] {
  const { title, doses, formatHabitName } = HABIT_STRINGS.medicine;
  const chosenDoses = DOSES.filter((dose) => doseTimes[dose]);
  return chosenDoses.map((dose) => ({
    name: chosenDoses.length === 1 ? title : formatHabitName(doses[dose]),
    icon: MEDICINE_ICON,
    reminderTime: doseTimes[dose],
    showsNameInReminder,
  }));
}
