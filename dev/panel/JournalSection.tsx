/** Says whether the journal's replies are scripted or come from a language model. */

import { type ReactNode, useEffect, useState } from 'react';

import { ListCard } from '@/components/ui/ListCard';
import { ListRow } from '@/components/ui/ListRow';
import type { DemoControls } from '@/dev/demo-controls';
import { fetchIsLanguageModelScripted } from '@/dev/dev-api';

const DESCRIPTIONS = {
  loading: { title: 'Journal replies', subtitle: 'Asking the development server…' },
  unknown: { title: 'Journal replies', subtitle: 'The development server did not answer.' },
  scripted: {
    title: 'Journal replies are scripted',
    subtitle: 'Set LANGUAGE_MODEL_URL to use a real model.',
  },
  model: { title: 'Journal replies come from a model', subtitle: 'The server calls LANGUAGE_MODEL_URL.' },
};

export function JournalSection({ controls }: { controls: DemoControls }): ReactNode {
  const [source, setSource] = useState<keyof typeof DESCRIPTIONS>('loading');
  useEffect(() => {
    fetchIsLanguageModelScripted(controls.services.transport).then(
      (isScripted) => setSource(isScripted ? 'scripted' : 'model'),
      () => setSource('unknown'),
    );
  }, [controls]);

  return (
    <ListCard>
      <ListRow {...DESCRIPTIONS[source]} />
      <ListRow
        title="Journal limit"
        subtitle="It follows the server’s real time, not the phone clock above."
      />
    </ListCard>
  );
}
