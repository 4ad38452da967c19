/** The companion on a stack of up to four pebbles. */
import type { ReactNode } from 'react';
import Svg, { Ellipse, Path } from 'react-native-svg';

import {
  ARTWORK_COLORS,
  PEBBLE_BASE_ORIGIN,
  PEBBLE_BASELINE,
  SPARKLE_PATH,
  STACK_LAYERS,
} from '@/constants/artwork';

import { PebbleShape } from './Pebble';

const VIEW_WIDTH = 150;
const SHADOW_RADIUS_Y = 6;

interface PebbleStackProps {
  layerCount: number;
  width: number;
  /** The companion is never sad. */
  face?: 'good' | 'great' | 'calm';
}

export function PebbleStack({ layerCount, width, face = 'good' }: PebbleStackProps): ReactNode {
  const layers = STACK_LAYERS.slice(0, layerCount);
  const companionBottom = layers.at(-1)?.top ?? 0;
  const companionScale = layers.length === 0 ? 0.82 : 0.54;
  const top = companionBottom + companionScale * PEBBLE_BASELINE + 12;
  const viewHeight = top + SHADOW_RADIUS_Y;

  return (
    <Svg
      aria-hidden
      width={width}
      height={(width * viewHeight) / VIEW_WIDTH}
      viewBox={`${-VIEW_WIDTH / 2} ${-top} ${VIEW_WIDTH} ${viewHeight}`}
    >
      <Ellipse
        rx={layers.length === 0 ? 48 : 56}
        ry={SHADOW_RADIUS_Y}
        fill={ARTWORK_COLORS.shadow}
        opacity={0.14}
      />
      {layers.map(({ gradient, bottom, rotation, scaleX, scaleY }) => (
        <PebbleShape
          key={gradient}
          gradient={gradient}
          transform={`translate(0 ${-bottom}) rotate(${rotation}) scale(${scaleX} ${scaleY}) ${PEBBLE_BASE_ORIGIN}`}
        />
      ))}
      <PebbleShape
        gradient="mood5"
        face={face}
        transform={`translate(0 ${-companionBottom}) rotate(-3) scale(${companionScale}) ${PEBBLE_BASE_ORIGIN}`}
      />
      <Path
        d={SPARKLE_PATH}
        fill={ARTWORK_COLORS.sparkle}
        transform={`translate(-53 ${22 - top}) scale(0.7)`}
      />
      <Path
        d={SPARKLE_PATH}
        fill={ARTWORK_COLORS.sparkle}
        transform={`translate(54 ${12 - top}) scale(0.5)`}
      />
    </Svg>
  );
}
