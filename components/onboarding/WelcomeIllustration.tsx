/** The full pebble stack in a halo, sized to leave room for the buttons on a small phone. */
import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { Hills } from '@/components/ui/Hills';
import { Pebble } from '@/components/ui/Pebble';
import { PebbleStack } from '@/components/ui/PebbleStack';
import { createThemedStyles } from '@/components/ui/theme';
import { STACK_LAYERS } from '@/constants/artwork';
import { RADIUS, SPACING } from '@/constants/tokens';

const OTHER_CONTENT_HEIGHT = 480;
const MIN_SIZE = 130;
const MAX_SIZE = 300;

export function WelcomeIllustration(): ReactNode {
  const styles = useStyles();
  const size = Math.min(Math.max(useWindowDimensions().height - OTHER_CONTENT_HEIGHT, MIN_SIZE), MAX_SIZE);
  return (
    <View style={styles.scene}>
      <View style={[styles.halo, { width: size, height: size, bottom: size * 0.05 }]} />
      <View style={[styles.halo, { width: size * 0.74, height: size * 0.74, bottom: size * 0.18 }]} />
      <Hills />
      <View>
        <PebbleStack layerCount={STACK_LAYERS.length} face="great" width={size} />
      </View>
      <View style={styles.groundPebbles}>
        <Pebble gradient="mood2" width={34} />
        <Pebble gradient="mood1" width={26} />
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  scene: { flexGrow: 1, alignItems: 'center', justifyContent: 'flex-end' },
  halo: { position: 'absolute', borderRadius: RADIUS.pill, backgroundColor: colors.surface, opacity: 0.45 },
  groundPebbles: {
    position: 'absolute',
    left: SPACING.lg,
    right: SPACING.lg,
    bottom: 0,
    flexDirection: 'row',
    justifyContent: 'space-between',
  },
}));
