/** What Today shows when there is no habit and no open task. */
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Chip, ChipGroup } from '@/components/ui/Chip';
import { TODAY_STRINGS } from '@/constants/strings/today';

export function EmptyPlanCard({ onAddTask }: { onAddTask(): void }): ReactNode {
  return (
    <Card>
      <AppText variant="bodyStrong" isCentered>
        {TODAY_STRINGS.empty}
      </AppText>
      <ChipGroup style={styles.actions}>
        <Chip icon="add" label={TODAY_STRINGS.addHabit} onPress={() => router.navigate('/habit/edit')} />
        <Chip icon="add" label={TODAY_STRINGS.addTask} onPress={onAddTask} />
      </ChipGroup>
    </Card>
  );
}

const styles = StyleSheet.create({ actions: { justifyContent: 'center' } });
