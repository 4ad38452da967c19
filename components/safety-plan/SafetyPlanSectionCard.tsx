/** One section of the safety plan. Its items are read-only until the user taps Edit. */
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { useLocalSetting } from '@/components/hooks/use-member';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import type { IconName } from '@/components/ui/Icon';
import { IconTile } from '@/components/ui/IconTile';
import { Sheet } from '@/components/ui/Sheet';
import { TextLink } from '@/components/ui/TextLink';
import { HiddenAtLargeText } from '@/components/ui/breakpoints';
import type { Tone } from '@/components/ui/theme';
import { COMMON_STRINGS } from '@/constants/strings/common';
import { SAFETY_PLAN_STRINGS as STRINGS } from '@/constants/strings/safety-plan';
import { SPACING } from '@/constants/tokens';
import type { SafetyPlanSection } from '@/lib/records/types';
import type { ReadableSafetyPlanItem } from '@/lib/safety-plan/safety-plan';
import { getSafetyPlanDraftSetting } from '@/store/safety-plan-actions';

import { SafetyPlanForm } from './SafetyPlanForm';
import { SafetyPlanItemRow } from './SafetyPlanItemRow';

const SECTION_TILES: Record<SafetyPlanSection, { icon: IconName; tone: Tone }> = {
  warningSigns: { icon: 'eye-outline', tone: 'warning' },
  copingStrategies: { icon: 'leaf-outline', tone: 'success' },
  contacts: { icon: 'people-outline', tone: 'primary' },
};

interface SafetyPlanSectionCardProps {
  section: SafetyPlanSection;
  items: readonly ReadableSafetyPlanItem[];
}

export function SafetyPlanSectionCard({ section, items }: SafetyPlanSectionCardProps): ReactNode {
  const { title, hint, addLabel } = STRINGS.sections[section];
  const [newItemDraft] = useLocalSetting(getSafetyPlanDraftSetting(section, null));
  const [isEditing, setIsEditing] = useState(false);
  const [isFormOpen, setIsFormOpen] = useState(false);
  const [formItem, setFormItem] = useState<ReadableSafetyPlanItem | null>(null);
  const isEmpty = items.length === 0;
  const hasDraft = Boolean(newItemDraft?.text || newItemDraft?.phoneNumber);

  function openForm(item: ReadableSafetyPlanItem | null): void {
    setFormItem(item);
    setIsEditing(true);
    setIsFormOpen(true);
  }

  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <HiddenAtLargeText>
          <IconTile {...SECTION_TILES[section]} />
        </HiddenAtLargeText>
        <AppText role="heading" variant="section" style={styles.title}>
          {title}
        </AppText>
        {!isEmpty && (
          <TextLink
            label={isEditing ? COMMON_STRINGS.done : COMMON_STRINGS.edit}
            aria-label={isEditing ? STRINGS.formatDoneLabel(title) : STRINGS.formatEditLabel(title)}
            onPress={() => setIsEditing(!isEditing)}
          />
        )}
      </View>
      {isEmpty && <AppText color="onSurfaceVariant">{hint}</AppText>}
      {items.map((item) => (
        <SafetyPlanItemRow
          key={item.id}
          content={item.content}
          isEditing={isEditing}
          onEdit={() => openForm(item)}
        />
      ))}
      {(isEmpty || isEditing || hasDraft) && (
        <Button
          label={hasDraft ? STRINGS.unsavedDraft : addLabel}
          icon={hasDraft ? 'pencil' : 'add'}
          variant="tonal"
          isCompact
          onPress={() => openForm(null)}
        />
      )}
      <Sheet isOpen={isFormOpen} title={formItem ? title : addLabel} onClose={() => setIsFormOpen(false)}>
        <SafetyPlanForm section={section} item={formItem} onFinished={() => setIsFormOpen(false)} />
      </Sheet>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 10 },
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  title: { flex: 1 },
});
