/** The Consultation Desk. It needs no account and no connection. */
import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { DeskIntro } from '@/components/help/DeskIntro';
import { HotlineDirectory } from '@/components/help/HotlineDirectory';
import { useSessionState } from '@/components/hooks/use-app-stores';
import { TopBar } from '@/components/navigation/TopBar';
import { IconTile } from '@/components/ui/IconTile';
import { ListCard } from '@/components/ui/ListCard';
import { ListRow } from '@/components/ui/ListRow';
import { Screen } from '@/components/ui/Screen';
import { HELP_STRINGS } from '@/constants/strings/help';
import { SAFETY_PLAN_STRINGS } from '@/constants/strings/safety-plan';

const STRINGS = HELP_STRINGS.desk;

export default function ConsultationDeskScreen(): ReactNode {
  const { status } = useSessionState();
  return (
    <Screen header={<TopBar title={STRINGS.title} />}>
      <DeskIntro />
      <HotlineDirectory>
        {status === 'ready' && (
          <ListCard>
            <ListRow
              leading={<IconTile icon="shield-checkmark-outline" tone="support" />}
              title={SAFETY_PLAN_STRINGS.title}
              subtitle={SAFETY_PLAN_STRINGS.deskHint}
              onPress={() => router.navigate('/safety-plan')}
            />
          </ListCard>
        )}
      </HotlineDirectory>
      <ListCard>
        <ListRow {...STRINGS.firstWords} leading={<IconTile icon="chatbubbles-outline" tone="success" />} />
        <ListRow {...STRINGS.noAnswer} leading={<IconTile icon="time-outline" tone="warning" />} />
      </ListCard>
    </Screen>
  );
}
