/** Geometry and colours of the pebble artwork. A pebble is drawn in a 100 × 80 box. */

export const PEBBLE_WIDTH = 100;
export const PEBBLE_HEIGHT = 80;
export const PEBBLE_BASELINE = 78;
/** A transform that moves the origin to the middle of the base. */
export const PEBBLE_BASE_ORIGIN = `translate(${-PEBBLE_WIDTH / 2} ${-PEBBLE_BASELINE})`;
export const PEBBLE_PATH = 'M48 3C75 1 97 19 98 44C99 67 78 78 50 78C21 78 2 68 2 46C2 23 23 5 48 3Z';
export const PEBBLE_HIGHLIGHT_PATH = 'M17 31Q24 14 44 11';
export const SPARKLE_PATH = 'M0-10Q1.5-1.5 10 0Q1.5 1.5 0 10Q-1.5 1.5-10 0Q-1.5-1.5 0-10Z';

export const ARTWORK_COLORS = {
  face: '#142545',
  cheek: '#F47C8F',
  highlight: '#FFFFFF',
  shadow: '#1E3A8A',
  sparkle: '#FBC55C',
} as const;

export const PEBBLE_GRADIENTS = {
  mood1: ['#C9C7F7', '#9C9BE6'],
  mood2: ['#B7DBFB', '#7FB4F0'],
  mood3: ['#B5EFE8', '#74CFC8'],
  mood4: ['#C9F0B9', '#8CD38A'],
  mood5: ['#FFE7A8', '#FBC55C'],
  primary: ['#7DB0FB', '#3474EE'],
  primaryDark: ['#5A83E6', '#274BB5'],
  accent: ['#FFD0D6', '#F59AAB'],
  disabled: ['#E4ECF6', '#C6D4E6'],
} as const;

export type PebbleGradient = keyof typeof PEBBLE_GRADIENTS;

export interface FaceDefinition {
  strokePath: string;
  fillPath?: string;
  hasOpenEyes?: boolean;
  hasCheeks?: boolean;
}

export const FACES = {
  rough: { strokePath: 'M30 41q6 3 11-2M70 41q-6 3-11-2M41 59q9-9 18 0' },
  low: { strokePath: 'M42 57q8-5 16 0', hasOpenEyes: true },
  okay: { strokePath: 'M43 55h14', hasOpenEyes: true },
  good: { strokePath: 'M41 52q9 8 18 0', hasOpenEyes: true, hasCheeks: true },
  great: {
    strokePath: 'M30 41q6-8 12 0M58 41q6-8 12 0',
    fillPath: 'M39 49h22q0 13-11 13t-11-13z',
    hasCheeks: true,
  },
  calm: { strokePath: 'M30 39q6 6 12 0M58 39q6 6 12 0M44 54q6 5 12 0', hasCheeks: true },
} satisfies Record<string, FaceDefinition>;

export type FaceName = keyof typeof FACES;

/** The layers of a stack from the ground up. `top` is the offset at which the next layer rests. */
export const STACK_LAYERS = [
  { gradient: 'primaryDark', rotation: -1, scaleX: 1.04, scaleY: 0.4, bottom: 0, top: 28.16 },
  { gradient: 'primary', rotation: 3, scaleX: 0.86, scaleY: 0.3375, bottom: 28.16, top: 51.92 },
  { gradient: 'mood3', rotation: -3, scaleX: 0.72, scaleY: 0.2875, bottom: 51.92, top: 72.16 },
  { gradient: 'mood1', rotation: 2, scaleX: 0.6, scaleY: 0.25, bottom: 72.16, top: 89.76 },
] as const;
