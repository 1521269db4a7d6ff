import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View, type ViewStyle } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';

import { palette, radius, spacing } from '@/constants/theme';

import { Text } from './Text';
import { useColors } from './theme';

const DOTS: ViewStyle[] = [
  { top: '12%', left: '9%', width: 45, backgroundColor: palette.success },
  { top: '19%', right: '9%', width: 58, backgroundColor: palette.accent },
  { bottom: '8%', left: -14, width: 64, backgroundColor: palette.yellow },
  { bottom: '6%', right: '11%', width: 34, backgroundColor: palette.live },
];

function Logo(): ReactNode {
  const colors = useColors();
  return (
    <Svg width={96} height={96} viewBox="0 0 96 96">
      <Path
        d="M10 32V24A14 14 0 0 1 24 10h8M64 10h8a14 14 0 0 1 14 14v8M86 64v8a14 14 0 0 1-14 14h-8M32 86h-8A14 14 0 0 1 10 72v-8"
        stroke={colors.inverseSurface}
        strokeWidth={10}
        strokeLinecap="round"
        fill="none"
      />
      <Path d="M48 72S31 57 31 44a17 17 0 0 1 34 0c0 13-17 28-17 28Z" fill={palette.live} />
      <Circle cx={48} cy={44} r={6.5} fill={colors.background} />
    </Svg>
  );
}

/** The logo, name and coloured dots that fill the screens before sign-in. */
export function BrandHero({ title, message }: { title: string; message: string }): ReactNode {
  const { t } = useTranslation();
  return (
    <ScrollView contentContainerStyle={styles.hero}>
      {DOTS.map((dot, index) => (
        <View key={index} style={[styles.dot, dot]} />
      ))}
      <Logo />
      <Text variant="display" color="inverseSurface" compact style={styles.name}>
        {t('common.appName')}
      </Text>
      <Text variant="subheading" role="heading" centered>
        {title}
      </Text>
      <Text color="onSurfaceVariant" centered style={styles.message}>
        {message}
      </Text>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  hero: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    padding: spacing.page,
  },
  dot: { position: 'absolute', aspectRatio: 1, borderRadius: radius.full },
  name: { marginBottom: spacing.lg },
  message: { maxWidth: 290 },
});
