/** The habit form. Without an `id` parameter it adds a habit. */
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { HabitForm } from '@/components/habits/HabitForm';
import { HabitNotFound } from '@/components/habits/HabitNotFound';
import { useRecords } from '@/components/hooks/use-member';
import { findRecord } from '@/lib/records/collection';

export default function HabitEditScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id?: string }>();
  const habit = useRecords((collections) => (id ? findRecord(collections.habit, id) : undefined));
  return id && !habit ? <HabitNotFound /> : <HabitForm key={id} habit={habit} />;
}
