/** A miniature of Today in one palette. */
import type { ReactNode } from 'react';
import Svg, { Circle, Path, Rect } from 'react-native-svg';

import { PebbleShape } from '@/components/ui/Pebble';
import type { Palette } from '@/constants/palettes';

const VIEW_WIDTH = 100;
const VIEW_HEIGHT = 150;
const MOOD_GRADIENTS = ['mood1', 'mood2', 'mood3', 'mood4', 'mood5'] as const;

export const PREVIEW_ASPECT_RATIO = VIEW_WIDTH / VIEW_HEIGHT;

export function ThemePreview({ palette }: { palette: Palette }): ReactNode {
  return (
    <Svg
      aria-hidden
      width="100%"
      height="100%"
      viewBox={`0 0 ${VIEW_WIDTH} ${VIEW_HEIGHT}`}
      preserveAspectRatio="xMidYMid slice"
    >
      <Rect width={VIEW_WIDTH} height={VIEW_HEIGHT} fill={palette.backdropStart} />
      <Path d="M0 40Q25 30 52 36T100 31V60H0Z" fill={palette.backdropFar} />
      <Path d="M0 52Q50 46 100 52V150H0Z" fill={palette.background} />
      <Rect x={9} y={12} width={40} height={6} rx={3} fill={palette.onSurface} />
      <Rect x={9} y={22} width={26} height={4} rx={2} fill={palette.primary} />
      <PebbleShape gradient="mood5" face="good" transform="translate(61 15) scale(0.3)" />

      <Rect x={7} y={46} width={86} height={24} rx={7} fill={palette.surface} />
      {MOOD_GRADIENTS.map((gradient, index) => (
        <PebbleShape
          key={gradient}
          gradient={gradient}
          transform={`translate(${12 + index * 15.8} 53) scale(0.13)`}
        />
      ))}

      <Rect x={7} y={76} width={86} height={45} rx={9} fill={palette.featureStart} />
      <Rect x={14} y={84} width={58} height={5} rx={2.5} fill={palette.onFeature} />
      <Rect x={14} y={93} width={36} height={5} rx={2.5} fill={palette.onFeature} />
      <Rect x={14} y={104} width={34} height={11} rx={5.5} fill={palette.onFeature} />
      <Rect x={52} y={104} width={34} height={11} rx={5.5} fill={palette.featureInset} />

      <Rect y={133} width={VIEW_WIDTH} height={17} fill={palette.surface} />
      <Circle cx={50} cy={136} r={8} fill={palette.primary} />
      {[14, 30, 70, 86].map((x) => (
        <Circle key={x} cx={x} cy={141} r={2.5} fill={palette.outline} />
      ))}
    </Svg>
  );
}
