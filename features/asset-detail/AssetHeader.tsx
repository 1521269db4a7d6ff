import type { ReactNode } from 'react';
import Animated, { FadeIn } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { BackButton, createThemedStyles, OverlayHeader, Text } from '@/components';
import { MIN_TOUCH_SIZE, spacing } from '@/constants/theme';
import type { LibraryAsset } from '@/lib/library/types';

import { AssetMenuButton } from './AssetMenuButton';

interface AssetHeaderProps {
  asset: LibraryAsset;
  canManage: boolean;
  /** True once the preview has scrolled away. The buttons then sit on a bar with the title. */
  isOpaque: boolean;
}

/** Returns the height of the header, including the status bar. */
export function useHeaderHeight(): number {
  return useSafeAreaInsets().top + MIN_TOUCH_SIZE + 2 * spacing.sm;
}

export function AssetHeader({ asset, canManage, isOpaque }: AssetHeaderProps): ReactNode {
  const styles = useStyles();
  const height = useHeaderHeight();
  const tone = isOpaque ? 'neutral' : 'overlay';
  return (
    <>
      {isOpaque && (
        <Animated.View entering={FadeIn.duration(150)} style={[styles.bar, { height }]} />
      )}
      <OverlayHeader>
        <BackButton tone={tone} />
        {isOpaque && (
          <Text variant="subheading" compact>
            {asset.title}
          </Text>
        )}
        <AssetMenuButton asset={asset} canManage={canManage} tone={tone} />
      </OverlayHeader>
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  bar: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    borderBottomWidth: 1,
    borderColor: colors.outlineVariant,
    backgroundColor: colors.background,
  },
}));
