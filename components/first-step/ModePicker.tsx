/** The scrolling row of day modes. It keeps the selected one in view. */
import { type ReactNode, useEffect, useRef, useState } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { useMember } from '@/components/hooks/use-member';
import { Chip } from '@/components/ui/Chip';
import { MODE_LABELS, TODAY_STRINGS } from '@/constants/strings/today';
import { SPACING } from '@/constants/tokens';
import { DAY_MODES } from '@/lib/first-step/day-plan';
import type { DayMode } from '@/lib/records/types';
import { selectMode } from '@/store/day-plan-actions';

import { useDayPlan } from './use-day-plan';

const MODE_ICONS = {
  home: 'home',
  office: 'briefcase',
  school: 'school',
  study: 'book',
  chores_childcare: 'basket',
  rest: 'cafe',
} as const;
/** Leaves part of the previous chip visible, to show that the row scrolls. */
const LEADING_PEEK_WIDTH = 72;

export function ModePicker(): ReactNode {
  const member = useMember();
  const selectedMode = useDayPlan().mode;
  const isMotionReduced = useReducedMotion();
  const scrollViewRef = useRef<ScrollView>(null);
  const [offsets, setOffsets] = useState<Partial<Record<DayMode, number>>>({});
  const selectedOffset = offsets[selectedMode] ?? 0;

  useEffect(() => {
    scrollViewRef.current?.scrollTo({
      x: Math.max(0, selectedOffset - LEADING_PEEK_WIDTH),
      animated: !isMotionReduced,
    });
  }, [isMotionReduced, selectedOffset]);

  return (
    <ScrollView
      ref={scrollViewRef}
      role="radiogroup"
      aria-label={TODAY_STRINGS.modes}
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.row}
      contentContainerStyle={styles.content}
    >
      {DAY_MODES.map((mode) => (
        <Chip
          key={mode}
          role="radio"
          label={MODE_LABELS[mode]}
          icon={mode === selectedMode ? MODE_ICONS[mode] : `${MODE_ICONS[mode]}-outline`}
          isSelected={mode === selectedMode}
          onLayout={({ nativeEvent }) =>
            setOffsets((current) => ({ ...current, [mode]: nativeEvent.layout.x }))
          }
          onPress={() => selectMode(member, mode)}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  row: { flexGrow: 0, marginHorizontal: -SPACING.lg },
  content: { gap: SPACING.sm, paddingHorizontal: SPACING.lg },
});
