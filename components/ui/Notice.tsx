/** A tinted message: what happened, that the input is safe, and what to do next. */
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/constants/tokens';

import { AppText } from './AppText';
import { Card } from './Card';
import { Icon, type IconName } from './Icon';
import { TextLink } from './TextLink';
import { HiddenAtLargeText } from './breakpoints';
import { type Tone, TONE_ROLES } from './theme';
import { useAnnouncement } from './use-announcement';

export interface NoticeProps {
  icon: IconName;
  title: string;
  message?: string;
  tone?: Tone;
  action?: { label: string; onPress(): void };
}

export function Notice({ icon, title, message, tone = 'warning', action }: NoticeProps): ReactNode {
  const color = TONE_ROLES[tone].content;
  // A primary notice is standing information, not the result of something that just happened.
  useAnnouncement(tone === 'primary' ? null : title);
  return (
    // The neutral tint would vanish against a screen's backdrop.
    <Card tone={tone === 'neutral' ? undefined : tone} style={styles.card}>
      <HiddenAtLargeText>
        <Icon name={icon} size={22} color={color} />
      </HiddenAtLargeText>
      <View style={styles.body}>
        <View accessible role="alert">
          <AppText variant="bodyStrong" color={color}>
            {title}
          </AppText>
          {message ? (
            <AppText variant="caption" color={color}>
              {message}
            </AppText>
          ) : null}
        </View>
        {action && (
          <TextLink {...action} color={color} trailingIcon="chevron-forward" style={styles.action} />
        )}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', paddingVertical: 14 },
  body: { flex: 1 },
  action: { alignSelf: 'flex-start', marginTop: -SPACING.xs, marginBottom: -SPACING.md },
});
