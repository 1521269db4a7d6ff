import { StyleSheet } from 'react-native';
import {
  configureFonts,
  MD3DarkTheme,
  MD3LightTheme,
  type MD3Theme,
  useTheme,
} from 'react-native-paper';

import {
  darkColors,
  fontFamilies,
  lightColors,
  palette,
  type ThemeColors,
} from '@/constants/theme';

/** Replaces every Material colour and font, so that Paper's components match the app. */
function buildPaperTheme(base: MD3Theme, colors: ThemeColors): MD3Theme {
  const { surface, primary, onPrimary, primaryContainer, onPrimaryContainer } = colors;
  return {
    ...base,
    fonts: configureFonts({
      config: { fontFamily: fontFamilies.medium, fontWeight: 'normal', letterSpacing: 0 },
    }),
    colors: {
      ...base.colors,
      ...colors,
      onBackground: colors.onSurface,
      secondary: primary,
      onSecondary: onPrimary,
      secondaryContainer: primaryContainer,
      onSecondaryContainer: onPrimaryContainer,
      tertiary: primary,
      onTertiary: onPrimary,
      tertiaryContainer: primaryContainer,
      onTertiaryContainer: onPrimaryContainer,
      backdrop: palette.backdrop,
      elevation: {
        level0: 'transparent',
        level1: surface,
        level2: surface,
        level3: surface,
        level4: surface,
        level5: surface,
      },
    },
  };
}

export const lightTheme = buildPaperTheme(MD3LightTheme, lightColors);
export const darkTheme = buildPaperTheme(MD3DarkTheme, darkColors);

export function useColors(): ThemeColors {
  return useTheme().dark ? darkColors : lightColors;
}

export type ColorName = keyof ThemeColors | keyof typeof palette;

export function useColor(name: ColorName): string {
  return { ...palette, ...useColors() }[name];
}

/** Builds a style sheet for each theme, and returns the hook that selects one. */
export function createThemedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (colors: ThemeColors) => Styles,
): () => Styles {
  const lightStyles = StyleSheet.create(buildStyles(lightColors));
  const darkStyles = StyleSheet.create(buildStyles(darkColors));
  return function useStyles() {
    return useTheme().dark ? darkStyles : lightStyles;
  };
}
