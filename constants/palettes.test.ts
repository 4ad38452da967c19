import { PALETTES } from './palettes';

const MIN_TEXT_CONTRAST = 4.5;
const SURFACES = ['background', 'surface', 'surfaceVariant'];
const BACKDROPS = ['backdropStart', 'backdropNear'];
const CONTAINERS = ['primaryContainer', 'successContainer', 'warningContainer', 'supportContainer'];

/** Each text colour, with every colour that it is drawn on. */
const BACKGROUND_ROLES_BY_TEXT_ROLE = {
  onSurface: [...SURFACES, ...BACKDROPS, ...CONTAINERS, 'backdropFar'],
  onSurfaceVariant: [...SURFACES, ...BACKDROPS, ...CONTAINERS],
  primary: ['background', 'surface'],
  onPrimary: ['primary', 'success', 'support', 'destructive'],
  onPrimaryContainer: [...SURFACES, ...BACKDROPS, 'primaryContainer'],
  success: [...SURFACES, 'successContainer'],
  warning: [...SURFACES, 'warningContainer'],
  support: [...SURFACES, 'supportContainer'],
  destructive: SURFACES,
  onFeature: ['featureStart', 'featureEnd'],
  featureEnd: ['onFeature'],
  onInverseSurface: ['inverseSurface'],
  inversePrimary: ['inverseSurface'],
};

/** WCAG 2.1 relative luminance of `#RRGGBB`. */
function getLuminance(hexColor) {
  const [red, green, blue] = Array.from(Buffer.from(hexColor.slice(1), 'hex'), (byte) => {
    const channel = byte / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrastRatio(firstColor, secondColor) {
  const luminances = [getLuminance(firstColor), getLuminance(secondColor)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

it.each([
  ['#000000', 21],
  ['#767676', 4.54],
])('computes the contrast of %s on white as %d', (color, expectedRatio) => {
  expect(getContrastRatio(color, '#FFFFFF')).toBeCloseTo(expectedRatio);
});

describe.each(Object.keys(PALETTES))('the %s theme', (themeName) => {
  it.each(['light', 'dark'])('gives all %s text a contrast of at least 4.5:1', (colorScheme) => {
    const palette = PALETTES[themeName][colorScheme];

    const pairs = Object.entries(BACKGROUND_ROLES_BY_TEXT_ROLE).flatMap(([textRole, backgroundRoles]) =>
      backgroundRoles.map((backgroundRole) => ({
        textRole,
        backgroundRole,
        ratio: getContrastRatio(palette[textRole], palette[backgroundRole]),
      })),
    );

    expect(pairs.filter(({ ratio }) => ratio >= MIN_TEXT_CONTRAST)).toEqual(pairs);
  });
});
