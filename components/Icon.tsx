import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactNode } from 'react';

import { type ColorName, useColor } from './theme';

export type IconName = keyof typeof Ionicons.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
}

/** Decorative: the surrounding control carries the accessibility label. */
export function Icon({ name, size = 22, color = 'onSurface' }: IconProps): ReactNode {
  return <Ionicons aria-hidden name={name} size={size} color={useColor(color)} />;
}
