/** Colours that are the same in both themes. */
export const palette = {
  transparent: 'transparent',
  white: '#FFFFFF',
  black: '#000000',
  ink: '#1E1E1E',
  charcoal: '#3E3C3C',
  accent: '#6198FF',
  live: '#FF9191',
  success: '#49DC95',
  yellow: '#FFE45C',
  danger: '#C9302C',
  blueTint: '#BED5FF',
  coralTint: '#FFC9C9',
  greenTint: '#B5F1D4',
  yellowTint: '#FFE9A3',
  /** Behind white text and icons that sit on a photo. */
  overlay: 'rgba(30, 30, 30, 0.64)',
  backdrop: 'rgba(0, 0, 0, 0.45)',
} as const;

export const lightColors = {
  background: '#FFFCF5',
  surface: '#FFFFFF',
  surfaceVariant: '#F3F0E8',
  sand: '#E8E2D3',
  outline: '#8A8D90',
  outlineVariant: '#EAE8E3',
  inverseSurface: '#3E3C3C',
  inverseOnSurface: '#FFFFFF',
  inversePrimary: '#A9C7FF',
  onSurface: '#1E1E1E',
  onSurfaceVariant: '#66696C',
  primary: '#2468E8',
  onPrimary: '#FFFFFF',
  primaryContainer: '#DDE7FF',
  onPrimaryContainer: '#1A4FB8',
  error: '#C9302C',
  errorContainer: '#FFE3E3',
  onErrorContainer: '#9B1F1C',
  ownBubble: '#BED5FF',
  otherBubble: '#FFE3E3',
};

export type ThemeColors = typeof lightColors;

export const darkColors: ThemeColors = {
  background: '#1C1C1E',
  surface: '#2C2C2E',
  surfaceVariant: '#3A3A3C',
  sand: '#38342E',
  outline: '#8E8E93',
  outlineVariant: '#3A3A3C',
  inverseSurface: '#FFFFFF',
  inverseOnSurface: '#1E1E1E',
  inversePrimary: '#2468E8',
  onSurface: '#FFFFFF',
  onSurfaceVariant: '#AEAEB2',
  primary: '#8FB6FF',
  onPrimary: '#10254A',
  primaryContainer: '#24406F',
  onPrimaryContainer: '#DDE7FF',
  error: '#FF6B6B',
  errorContainer: '#553032',
  onErrorContainer: '#FFD9D9',
  ownBubble: '#2A4C87',
  otherBubble: '#4A3335',
};

export const fontFamilies = {
  headingBold: 'Montserrat-Bold',
  heading: 'Montserrat-SemiBold',
  regular: 'Pretendard-Regular',
  medium: 'Pretendard-Medium',
  semiBold: 'Pretendard-SemiBold',
} as const;

export const typography = {
  display: { fontFamily: fontFamilies.headingBold, fontSize: 36, lineHeight: 44 },
  title: { fontFamily: fontFamilies.headingBold, fontSize: 28, lineHeight: 34 },
  heading: { fontFamily: fontFamilies.heading, fontSize: 20, lineHeight: 26 },
  subheading: { fontFamily: fontFamilies.heading, fontSize: 16, lineHeight: 22 },
  body: { fontFamily: fontFamilies.regular, fontSize: 15, lineHeight: 20 },
  bodyStrong: { fontFamily: fontFamilies.semiBold, fontSize: 15, lineHeight: 20 },
  caption: { fontFamily: fontFamilies.regular, fontSize: 13, lineHeight: 18 },
  label: { fontFamily: fontFamilies.medium, fontSize: 13, lineHeight: 18 },
  labelStrong: { fontFamily: fontFamilies.semiBold, fontSize: 13, lineHeight: 18 },
  small: { fontFamily: fontFamilies.regular, fontSize: 11, lineHeight: 14 },
  smallStrong: { fontFamily: fontFamilies.semiBold, fontSize: 11, lineHeight: 14 },
} as const;

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, page: 20, xl: 24, xxl: 32 } as const;
export const radius = { md: 12, lg: 16, sheet: 28, full: 999 } as const;

export const MIN_TOUCH_SIZE = 44;
export const CONTROL_HEIGHT = 52;
/** The largest text scale inside fixed-size controls such as tiles, badges and the tab bar. */
export const COMPACT_FONT_SCALE = 1.3;
