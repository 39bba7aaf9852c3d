const light = {
  page: '#F5F6FA',
  card: '#FFFFFF',
  inset: '#F0F0F4',
  divider: '#E8E8EC',
  text: '#1A1A2E',
  secondary: '#6C6C80',
  outline: '#89899E',
  green: '#367C39',
  greenTint: '#EAF5EA',
  orange: '#B74D00',
  orangeTint: '#FFEDE0',
  blue: '#0A6FC1',
  blueTint: '#E8F4FE',
  danger: '#D70B00',
  dangerTint: '#FFE7E6',
  warning: '#9E5E00',
  warningTint: '#FFF3E0',
  onAccent: '#FFFFFF',
  /** Behind and on top of what lies over a photo, in both themes. */
  scrim: 'rgba(0, 0, 0, 0.7)',
  onScrim: '#FFFFFF',
  /** Product pictures have a light ground in both themes. */
  photoGround: '#F0F0F4',
};

export type Palette = typeof light;

const dark: Palette = {
  ...light,
  page: '#0D0D0D',
  card: '#1A1A1A',
  inset: '#222222',
  divider: '#2E2E2E',
  text: '#F5F5F5',
  secondary: '#B0B0B0',
  outline: '#6C6C6C',
  green: '#4CAF50',
  greenTint: '#202C20',
  orange: '#FF6B00',
  orangeTint: '#352417',
  blue: '#42A5F5',
  blueTint: '#1F2B34',
  danger: '#FF6B6B',
  dangerTint: '#352424',
  warning: '#FFA726',
  warningTint: '#352B1B',
  onAccent: '#00182A',
};

const navy: Palette = {
  ...dark,
  page: '#00182A',
  card: '#1E2A3B',
  inset: '#1E2A3B',
  divider: '#2B3A4F',
  text: '#FFFFFF',
  secondary: '#A0AEC0',
  outline: '#5B758E',
};

export const PALETTES = { light, dark, navy };

/** Green is the brand, Sell and success; orange is Buy; blue is fast delivery and information. */
export type Accent = 'green' | 'orange' | 'blue' | 'danger' | 'warning';
export type Tone = Accent | 'neutral';

export const toneColours = (colours: Palette, tone: Tone) =>
  tone === 'neutral'
    ? { strong: colours.secondary, tint: colours.inset }
    : { strong: colours[tone], tint: colours[`${tone}Tint`] };

export const SPACE = { xs: 4, s: 8, m: 12, l: 16, xl: 20, xxl: 24, xxxl: 32 } as const;
export const GUTTER = SPACE.l;
export const RADIUS = { badge: 4, field: 8, card: 12, panel: 16, pill: 20 } as const;
export const TOUCH_TARGET = 44;
export const MAX_APP_WIDTH = 480;
export const MOTION_MS = 300;

export const FONTS = {
  regular: 'Pretendard-Regular',
  semibold: 'Pretendard-SemiBold',
  bold: 'Pretendard-Bold',
} as const;

const type = (fontSize: number, lineHeight: number, weight: keyof typeof FONTS) => ({
  fontSize,
  lineHeight,
  fontFamily: FONTS[weight],
});

export const TYPE = {
  bigPrice: type(28, 36, 'bold'),
  tabTitle: type(24, 32, 'bold'),
  productName: type(22, 29, 'semibold'),
  section: type(18, 24, 'bold'),
  header: type(18, 24, 'semibold'),
  button: type(16, 22, 'bold'),
  body: type(16, 23, 'regular'),
  small: type(14, 20, 'regular'),
  cardTitle: type(14, 20, 'semibold'),
  chip: type(13, 18, 'semibold'),
  caption: type(12, 17, 'regular'),
  badge: type(11, 15, 'bold'),
};
