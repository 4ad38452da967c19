/** Colour tokens by role, for five themes in light and dark. */

const LIGHT_PALETTE = {
  background: '#F2F8FE',
  surface: '#FFFFFF',
  surfaceVariant: '#E6F0FC',
  onSurface: '#142545',
  onSurfaceVariant: '#4E6389',
  primary: '#2563EB',
  onPrimary: '#FFFFFF',
  primaryContainer: '#DBEAFE',
  onPrimaryContainer: '#1E40AF',
  border: '#D9E8F8',
  outline: '#7391BA',
  success: '#0B7A56',
  successContainer: '#D7F5E7',
  warning: '#8A5200',
  warningContainer: '#FFF1D0',
  support: '#5B4BC4',
  supportContainer: '#E9E6FD',
  destructive: '#B42335',
  backdropStart: '#CFE4FD',
  backdropFar: '#C5DDFA',
  backdropNear: '#DCEBFD',
  featureStart: '#2563EB',
  featureEnd: '#1E40AF',
  onFeature: '#FFFFFF',
  featureInset: 'rgba(10, 17, 34, 0.24)',
  highlight: '#C98200',
  inverseSurface: '#142545',
  onInverseSurface: '#FFFFFF',
  inversePrimary: '#9CCBFF',
  inverseSuccess: '#5BDDAA',
  shadow: 'rgba(30, 64, 175, 0.08)',
  scrim: 'rgba(10, 17, 34, 0.45)',
};

export type Palette = typeof LIGHT_PALETTE;
export type ColorRole = keyof Palette;

const DARK_PALETTE: Palette = {
  background: '#0A1122',
  surface: '#18243E',
  surfaceVariant: '#111B31',
  onSurface: '#E3EDFC',
  onSurfaceVariant: '#9AB2D4',
  primary: '#6BB2FF',
  onPrimary: '#07101F',
  primaryContainer: '#1B3560',
  onPrimaryContainer: '#BBD9FF',
  border: '#26395A',
  outline: '#6583AB',
  success: '#5BDDAA',
  successContainer: '#123A31',
  warning: '#FBC55C',
  warningContainer: '#3A2F16',
  support: '#B9B0FA',
  supportContainer: '#2A2857',
  destructive: '#FF9AA5',
  backdropStart: '#16295A',
  backdropFar: '#172A52',
  backdropNear: '#101C39',
  featureStart: '#2563EB',
  featureEnd: '#1E40AF',
  onFeature: '#FFFFFF',
  featureInset: 'rgba(10, 17, 34, 0.24)',
  highlight: '#FBC55C',
  inverseSurface: '#E3EDFC',
  onInverseSurface: '#142545',
  inversePrimary: '#1E40AF',
  inverseSuccess: '#0B7A56',
  shadow: 'rgba(0, 0, 0, 0.25)',
  scrim: 'rgba(0, 0, 0, 0.6)',
};

export const THEME_NAMES = ['blue', 'green', 'violet', 'rose', 'amber'] as const;
export type ThemeName = (typeof THEME_NAMES)[number];
export type ColorScheme = 'light' | 'dark';
export const DEFAULT_THEME_NAME: ThemeName = 'blue';

type ThemeColors = Pick<
  Palette,
  | 'primary'
  | 'primaryContainer'
  | 'onPrimaryContainer'
  | 'background'
  | 'surface'
  | 'surfaceVariant'
  | 'border'
  | 'backdropStart'
  | 'backdropFar'
  | 'backdropNear'
>;

/** A feature card keeps the saturated light-scheme gradient in both schemes. */
function createPalettes(light: ThemeColors, dark: ThemeColors): Record<ColorScheme, Palette> {
  const featureColors = { featureStart: light.primary, featureEnd: light.onPrimaryContainer };
  return {
    light: { ...LIGHT_PALETTE, ...light, ...featureColors },
    dark: { ...DARK_PALETTE, ...dark, ...featureColors },
  };
}

export const PALETTES: Record<ThemeName, Record<ColorScheme, Palette>> = {
  blue: { light: LIGHT_PALETTE, dark: DARK_PALETTE },
  green: createPalettes(
    {
      primary: '#12774F',
      primaryContainer: '#D3F1E0',
      onPrimaryContainer: '#0B5237',
      background: '#F2FAF5',
      surface: '#FFFFFF',
      surfaceVariant: '#E3F3EA',
      border: '#D5EBDE',
      backdropStart: '#CDEEDB',
      backdropFar: '#BFE6D0',
      backdropNear: '#DAF2E4',
    },
    {
      primary: '#63D9A2',
      primaryContainer: '#14432F',
      onPrimaryContainer: '#B6F0D3',
      background: '#08150F',
      surface: '#152A22',
      surfaceVariant: '#0F1F18',
      border: '#244236',
      backdropStart: '#123A2A',
      backdropFar: '#133527',
      backdropNear: '#0D241A',
    },
  ),
  violet: createPalettes(
    {
      primary: '#7540DB',
      primaryContainer: '#EBE1FD',
      onPrimaryContainer: '#4F2699',
      background: '#F8F5FE',
      surface: '#FFFFFF',
      surfaceVariant: '#EFE9FB',
      border: '#E5DDF6',
      backdropStart: '#E6DBFD',
      backdropFar: '#D9CBF8',
      backdropNear: '#EAE2FC',
    },
    {
      primary: '#BE9FFF',
      primaryContainer: '#39276A',
      onPrimaryContainer: '#DFD0FF',
      background: '#110C22',
      surface: '#231B3E',
      surfaceVariant: '#1A1331',
      border: '#382D5A',
      backdropStart: '#2C1C5A',
      backdropFar: '#2A1C52',
      backdropNear: '#1C1339',
    },
  ),
  rose: createPalettes(
    {
      primary: '#BE2F68',
      primaryContainer: '#FCE0EB',
      onPrimaryContainer: '#861C48',
      background: '#FEF5F8',
      surface: '#FFFFFF',
      surfaceVariant: '#FBE9F0',
      border: '#F5DCE6',
      backdropStart: '#FCD9E6',
      backdropFar: '#F8CBDC',
      backdropNear: '#FCE3EC',
    },
    {
      primary: '#FF97BE',
      primaryContainer: '#56203A',
      onPrimaryContainer: '#FFD0E1',
      background: '#1A0B13',
      surface: '#301A26',
      surfaceVariant: '#24121C',
      border: '#4C2B3C',
      backdropStart: '#481830',
      backdropFar: '#41182D',
      backdropNear: '#2C101F',
    },
  ),
  amber: createPalettes(
    {
      primary: '#A4520A',
      primaryContainer: '#FDE7C7',
      onPrimaryContainer: '#733706',
      background: '#FEF9F1',
      surface: '#FFFFFF',
      surfaceVariant: '#FAEFDD',
      border: '#F2E4CD',
      backdropStart: '#FDE5BE',
      backdropFar: '#F8DAAA',
      backdropNear: '#FCEBCF',
    },
    {
      primary: '#FFB866',
      primaryContainer: '#4D3112',
      onPrimaryContainer: '#FFDDB3',
      background: '#171008',
      surface: '#2C2216',
      surfaceVariant: '#21180E',
      border: '#463724',
      backdropStart: '#422B10',
      backdropFar: '#3B2811',
      backdropNear: '#281B0C',
    },
  ),
};
