import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { palette, radius } from '@/constants/theme';

import { Text } from './Text';

const TINTS = [palette.blueTint, palette.greenTint, palette.yellowTint, palette.coralTint];

interface AvatarProps {
  name: string;
  size?: number;
  /** Adds a white ring, for use on photos and maps. */
  outlined?: boolean;
}

function getInitials(name: string): string {
  const words = name.trim().split(/\s+/);
  const letters = words.length > 1 ? words.map((word) => [...word][0]) : [...name.trim()];
  return letters.slice(0, 2).join('').toUpperCase();
}

export function Avatar({ name, size = 40, outlined }: AvatarProps): ReactNode {
  const nameHash = [...name].reduce((hash, letter) => (hash * 31 + letter.charCodeAt(0)) % 7, 0);
  const backgroundColor = TINTS[nameHash % TINTS.length];
  const fontSize = Math.max(size * 0.34, 11);
  return (
    <View
      aria-hidden
      style={[
        styles.avatar,
        outlined && styles.outlined,
        { width: size, height: size, backgroundColor },
      ]}
    >
      <Text
        variant="subheading"
        color="ink"
        allowFontScaling={false}
        style={{ fontSize, lineHeight: fontSize * 1.3 }}
      >
        {getInitials(name)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  avatar: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.full },
  outlined: { borderWidth: 3, borderColor: palette.white },
});
