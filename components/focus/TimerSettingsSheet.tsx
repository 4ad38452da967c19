/** The phase lengths: adjustable with Premium, and otherwise locked beside the upgrade link. */
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useIsPremium, usePreferences } from '@/components/hooks/use-member';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { FeatureCard } from '@/components/ui/FeatureCard';
import { IconTile } from '@/components/ui/IconTile';
import { ListCard } from '@/components/ui/ListCard';
import { ListRow } from '@/components/ui/ListRow';
import { Sheet } from '@/components/ui/Sheet';
import { Tag } from '@/components/ui/Tag';
import { COMMON_STRINGS } from '@/constants/strings/common';
import { FOCUS_STRINGS } from '@/constants/strings/focus';
import { BREAK_MINUTES, FOCUS_MINUTES } from '@/lib/preferences';

import { DurationPicker } from './DurationPicker';

const STRINGS = FOCUS_STRINGS.settings;
const FOCUS_PRESETS = [1, 15, 25, 50, 90];
const BREAK_PRESETS = [1, 5, 10, 20, 30];

function PremiumSettings({ onClose }: { onClose(): void }): ReactNode {
  const [preferences, savePreferences] = usePreferences();
  return (
    <>
      <DurationPicker
        label={FOCUS_STRINGS.phases.focus}
        minutes={preferences.focusMinutes}
        range={FOCUS_MINUTES}
        presets={FOCUS_PRESETS}
        onChange={(focusMinutes) => savePreferences({ focusMinutes })}
      />
      <DurationPicker
        label={FOCUS_STRINGS.phases.break}
        minutes={preferences.breakMinutes}
        range={BREAK_MINUTES}
        presets={BREAK_PRESETS}
        onChange={(breakMinutes) => savePreferences({ breakMinutes })}
      />
      <AppText variant="caption" color="onSurfaceVariant" isCentered>
        {STRINGS.appliesNext}
      </AppText>
      <Button label={COMMON_STRINGS.done} onPress={onClose} />
    </>
  );
}

function LockedSettings({ onClose }: { onClose(): void }): ReactNode {
  function openPaywall(): void {
    onClose();
    router.navigate('/paywall');
  }

  const lockTag = <Tag icon="lock-closed" label={STRINGS.locked} tone="neutral" />;
  return (
    <>
      <ListCard>
        <ListRow
          title={FOCUS_STRINGS.phases.focus}
          subtitle={STRINGS.formatMinutes(FOCUS_MINUTES.default)}
          leading={<IconTile icon="timer-outline" />}
          trailing={lockTag}
        />
        <ListRow
          title={FOCUS_STRINGS.phases.break}
          subtitle={STRINGS.formatMinutes(BREAK_MINUTES.default)}
          leading={<IconTile icon="cafe-outline" tone="success" />}
          trailing={lockTag}
        />
      </ListCard>
      <FeatureCard>
        <View>
          <AppText role="heading" variant="section" color="onFeature">
            {STRINGS.lockedTitle}
          </AppText>
          <AppText color="onFeature">{STRINGS.lockedMessage}</AppText>
        </View>
        <Button label={STRINGS.upgrade} icon="sparkles" variant="onFeature" isCompact onPress={openPaywall} />
      </FeatureCard>
    </>
  );
}

export function TimerSettingsSheet({ isOpen, onClose }: { isOpen: boolean; onClose(): void }): ReactNode {
  const isPremium = useIsPremium();
  return (
    <Sheet isOpen={isOpen} title={STRINGS.title} onClose={onClose}>
      {isPremium ? <PremiumSettings onClose={onClose} /> : <LockedSettings onClose={onClose} />}
    </Sheet>
  );
}
