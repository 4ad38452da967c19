/** Export and import. */
import type { ReactNode } from 'react';

import { ExportSection } from '@/components/export/ExportSection';
import { ImportSection } from '@/components/export/ImportSection';
import { TopBar } from '@/components/navigation/TopBar';
import { AppText } from '@/components/ui/AppText';
import { Screen } from '@/components/ui/Screen';
import { EXPORT_STRINGS } from '@/constants/strings/export';

export default function ExportScreen(): ReactNode {
  return (
    <Screen header={<TopBar title={EXPORT_STRINGS.title} />}>
      <ExportSection />
      <ImportSection />
      <AppText variant="caption" color="onSurfaceVariant" isCentered>
        {EXPORT_STRINGS.privacy}
      </AppText>
    </Screen>
  );
}
