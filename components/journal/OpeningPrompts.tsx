/** Sentence starters for an empty chat. */
import type { ReactNode } from 'react';

import { IconTile } from '@/components/ui/IconTile';
import { IllustratedMessage } from '@/components/ui/IllustratedMessage';
import { ListCard } from '@/components/ui/ListCard';
import { ListRow } from '@/components/ui/ListRow';
import { PebbleStack } from '@/components/ui/PebbleStack';
import { JOURNAL_STRINGS } from '@/constants/strings/journal';

const STRINGS = JOURNAL_STRINGS.chat;

interface OpeningPromptsProps {
  draftText: string;
  onSelect(text: string): void;
}

export function OpeningPrompts({ draftText, onSelect }: OpeningPromptsProps): ReactNode {
  // A prompt replaces the draft, so none is offered once the draft holds the user's own words.
  const isDraftReplaceable = STRINGS.prompts.some(({ text }) => [text, ''].includes(draftText.trim()));
  return (
    <>
      <IllustratedMessage
        title={STRINGS.emptyTitle}
        message={STRINGS.emptyMessage}
        illustration={<PebbleStack layerCount={0} face="calm" width={130} />}
      />
      {isDraftReplaceable && (
        <ListCard>
          {STRINGS.prompts.map(({ icon, tone, text }) => (
            <ListRow
              key={text}
              leading={<IconTile icon={icon} tone={tone} size={36} />}
              title={`${text}…`}
              trailing={null}
              onPress={() => onSelect(`${text} `)}
            />
          ))}
        </ListCard>
      )}
    </>
  );
}
