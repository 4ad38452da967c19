/** A narrow stack of any number of pebbles, without the companion. */
import type { ReactNode } from 'react';
import Svg from 'react-native-svg';

import { PEBBLE_BASE_ORIGIN, PEBBLE_WIDTH, type PebbleGradient } from '@/constants/artwork';

import { PebbleShape } from './Pebble';

const GRADIENTS: PebbleGradient[] = ['primary', 'mood3', 'mood1', 'mood5', 'accent', 'mood4'];
const LAYER_HEIGHT = 32;
const PADDING = 12;
const TAPER_PER_LAYER = 0.93;

interface SmallPebbleStackProps {
  pebbleCount: number;
  width: number;
}

export function SmallPebbleStack({ pebbleCount, width }: SmallPebbleStackProps): ReactNode {
  const viewHeight = pebbleCount * LAYER_HEIGHT + 2 * PADDING;
  return (
    <Svg
      aria-hidden
      width={width}
      height={(width * viewHeight) / PEBBLE_WIDTH}
      viewBox={`${-PEBBLE_WIDTH / 2} ${PADDING - viewHeight} ${PEBBLE_WIDTH} ${viewHeight}`}
    >
      {Array.from({ length: pebbleCount }, (_, index) => (
        <PebbleShape
          key={index}
          gradient={GRADIENTS[index % GRADIENTS.length] ?? 'primary'}
          transform={`translate(0 ${-index * LAYER_HEIGHT}) rotate(${index % 2 ? 3 : -2}) scale(${TAPER_PER_LAYER ** index} 0.5) ${PEBBLE_BASE_ORIGIN}`}
        />
      ))}
    </Svg>
  );
}
