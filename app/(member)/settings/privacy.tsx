/** What the server can and cannot read. */
import { Fragment, type ReactNode } from 'react';

import { TopBar } from '@/components/navigation/TopBar';
import { PageIntro } from '@/components/ui/PageIntro';
import { Screen } from '@/components/ui/Screen';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { StatementList } from '@/components/ui/StatementList';
import { PRIVACY_SECTIONS, PRIVACY_STRINGS } from '@/constants/strings/privacy';

export default function PrivacyScreen(): ReactNode {
  return (
    <Screen header={<TopBar title={PRIVACY_STRINGS.title} />}>
      <PageIntro icon="shield-checkmark-outline" tone="success" title={PRIVACY_STRINGS.introTitle}>
        {PRIVACY_STRINGS.introMessage}
      </PageIntro>
      {PRIVACY_SECTIONS.map(({ title, tone, statements }) => (
        <Fragment key={title}>
          <SectionHeader title={title} />
          <StatementList statements={statements} tone={tone} />
        </Fragment>
      ))}
    </Screen>
  );
}
