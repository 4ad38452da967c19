/** The icons that a habit can have, as Ionicons base names. */

export const HABIT_ICONS = [
  'heart',
  'walk',
  'water',
  'medkit',
  'alarm',
  'bed',
  'nutrition',
  'book',
  'barbell',
  'brush',
  'musical-notes',
  'paw',
] as const;

export type HabitIconName = (typeof HABIT_ICONS)[number];

/** An icon that only a newer release knows reads as the heart. */
export function parseHabitIcon(icon: string): HabitIconName {
  return HABIT_ICONS.find((knownIcon) => knownIcon === icon) ?? 'heart';
}
