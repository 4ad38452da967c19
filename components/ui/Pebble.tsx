/** The pebble shape, with an optional face. */
import { type ReactNode, useId } from 'react';
import Svg, { Circle, Defs, Ellipse, G, LinearGradient, Path, Stop } from 'react-native-svg';

import {
  ARTWORK_COLORS,
  type FaceDefinition,
  type FaceName,
  FACES,
  PEBBLE_GRADIENTS,
  PEBBLE_HEIGHT,
  PEBBLE_HIGHLIGHT_PATH,
  PEBBLE_PATH,
  PEBBLE_WIDTH,
  type PebbleGradient,
} from '@/constants/artwork';

interface PebbleShapeProps {
  gradient: PebbleGradient;
  face?: FaceName;
  transform?: string;
}

function PebbleFace({ strokePath, fillPath, hasOpenEyes, hasCheeks }: FaceDefinition): ReactNode {
  return (
    <>
      {hasCheeks &&
        [25, 75].map((x) => (
          <Ellipse key={x} cx={x} cy={50} rx={6} ry={3.8} fill={ARTWORK_COLORS.cheek} opacity={0.4} />
        ))}
      {hasOpenEyes &&
        [36, 64].map((x) => <Circle key={x} cx={x} cy={39} r={3.8} fill={ARTWORK_COLORS.face} />)}
      <Path d={strokePath} fill="none" stroke={ARTWORK_COLORS.face} strokeWidth={3.6} strokeLinecap="round" />
      {fillPath && <Path d={fillPath} fill={ARTWORK_COLORS.face} />}
    </>
  );
}

/** For use inside an `Svg`. */
export function PebbleShape({ gradient, face, transform }: PebbleShapeProps): ReactNode {
  const gradientId = useId();
  const [startColor, endColor] = PEBBLE_GRADIENTS[gradient];
  return (
    <G transform={transform}>
      <Defs>
        <LinearGradient id={gradientId} x1={0.25} y1={0} x2={0.7} y2={1}>
          <Stop offset={0} stopColor={startColor} />
          <Stop offset={1} stopColor={endColor} />
        </LinearGradient>
      </Defs>
      <Path d={PEBBLE_PATH} fill={`url(#${gradientId})`} />
      <Path
        d={PEBBLE_HIGHLIGHT_PATH}
        fill="none"
        stroke={ARTWORK_COLORS.highlight}
        strokeOpacity={0.55}
        strokeWidth={4.5}
        strokeLinecap="round"
      />
      {face && <PebbleFace {...FACES[face]} />}
    </G>
  );
}

export function Pebble({
  width,
  ...props
}: Omit<PebbleShapeProps, 'transform'> & { width: number }): ReactNode {
  return (
    <Svg
      aria-hidden
      width={width}
      height={(width * PEBBLE_HEIGHT) / PEBBLE_WIDTH}
      viewBox={`0 0 ${PEBBLE_WIDTH} ${PEBBLE_HEIGHT}`}
    >
      <PebbleShape {...props} />
    </Svg>
  );
}
