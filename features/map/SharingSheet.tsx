import BottomSheet, { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { type ReactNode, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { createThemedStyles, Text, Touchable } from '@/components';
import { radius, spacing } from '@/constants/theme';

import { FLOATING_SHADOW } from './shadow';
import { SHARING_ROW_HEIGHT, SharingList, type SharingListProps } from './SharingList';

const HEADER_HEIGHT = 52;
const MIN_WINDOW_HEIGHT_FOR_TWO_ROWS = 700;

export function useCollapsedSheetHeight(memberCount: number): number {
  const { height } = useWindowDimensions();
  const rowCount = memberCount > 0 && height >= MIN_WINDOW_HEIGHT_FOR_TWO_ROWS ? 2 : 1;
  return HEADER_HEIGHT + rowCount * SHARING_ROW_HEIGHT + spacing.xs;
}

/** Stays at the bottom of the map, and expands to list everyone who is sharing. */
export function SharingSheet(props: SharingListProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const sheetRef = useRef<BottomSheet>(null);
  const [isExpanded, setIsExpanded] = useState(false);
  const count = props.members.length;
  return (
    <BottomSheet
      ref={sheetRef}
      accessible={false}
      accessibilityRole="none"
      accessibilityLabel={null}
      snapPoints={[useCollapsedSheetHeight(count), '65%']}
      enableDynamicSizing={false}
      animateOnMount={false}
      handleComponent={null}
      backgroundComponent={null}
      style={styles.sheet}
      onChange={(index) => setIsExpanded(index > 0)}
    >
      <Touchable
        aria-expanded={isExpanded}
        style={styles.header}
        onPress={() => sheetRef.current?.snapToIndex(isExpanded ? 0 : 1)}
      >
        <View style={styles.handle} />
        <Text variant="subheading" compact>
          {t('map.sharingCount', { count })}
        </Text>
      </Touchable>
      <BottomSheetScrollView contentContainerStyle={styles.list}>
        <SharingList {...props} />
      </BottomSheetScrollView>
    </BottomSheet>
  );
}

const useStyles = createThemedStyles((colors) => ({
  sheet: {
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.background,
    boxShadow: FLOATING_SHADOW,
  },
  header: {
    height: HEADER_HEIGHT,
    justifyContent: 'space-evenly',
    paddingHorizontal: spacing.page,
  },
  handle: {
    width: 40,
    height: 5,
    alignSelf: 'center',
    borderRadius: radius.full,
    backgroundColor: colors.sand,
  },
  list: { paddingHorizontal: spacing.page, paddingBottom: spacing.page },
}));
