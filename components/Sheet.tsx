import {
  BottomSheetBackdrop,
  type BottomSheetBackdropProps,
  type BottomSheetBackgroundProps,
  BottomSheetModal,
} from '@gorhom/bottom-sheet';
import {
  type ComponentProps,
  type PropsWithChildren,
  type ReactNode,
  useEffect,
  useRef,
} from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ThemeProvider, useTheme } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { radius, spacing } from '@/constants/theme';

import { confirmDiscard } from './ConfirmDialog';
import { IconButton } from './IconButton';
import { SheetScrollView } from './SheetScrollView';
import { Text } from './Text';
import { createThemedStyles } from './theme';
import { useHardwareBack } from './useHardwareBack';

interface SheetProps {
  title: string;
  /** When true, closing asks first. */
  hasUnsavedChanges?: boolean;
  onClose(): void;
}

/** A bottom sheet that is open while it is mounted. */
export function Sheet({
  title,
  hasUnsavedChanges = false,
  onClose,
  children,
}: PropsWithChildren<SheetProps>): ReactNode {
  const { t } = useTranslation();
  const theme = useTheme();
  const styles = useStyles();
  const topInset = useSafeAreaInsets().top + spacing.sm;
  const sheetRef = useRef<BottomSheetModal>(null);

  async function requestClose(): Promise<void> {
    if (!hasUnsavedChanges || (await confirmDiscard())) onClose();
  }

  useEffect(() => sheetRef.current?.present(), []);
  useHardwareBack(requestClose);

  return (
    <BottomSheetModal
      ref={sheetRef}
      accessible={false}
      accessibilityRole="none"
      accessibilityLabel={null}
      stackBehavior="push"
      topInset={topInset}
      enablePanDownToClose={!hasUnsavedChanges}
      backdropComponent={hasUnsavedChanges ? StaticBackdrop : ClosingBackdrop}
      backgroundComponent={SheetBackground}
      backgroundStyle={styles.background}
      handleComponent={null}
      // The exit animation also ends in `onDismiss`, by which time another sheet may be open.
      onDismiss={() => sheetRef.current && onClose()}
    >
      <SheetScrollView topInset={topInset}>
        <ThemeProvider theme={theme}>
          <View role="dialog" aria-modal aria-label={title} style={styles.content}>
            <View style={styles.handle} />
            <View style={styles.header}>
              <Text variant="heading" role="heading" numberOfLines={2}>
                {title}
              </Text>
              <IconButton icon="close" label={t('common.close')} onPress={requestClose} />
            </View>
            {children}
          </View>
        </ThemeProvider>
      </SheetScrollView>
    </BottomSheetModal>
  );
}

/** The default background announces itself as a slider. */
function SheetBackground({ style }: BottomSheetBackgroundProps): ReactNode {
  return <View style={style} />;
}

function ClosingBackdrop(props: ComponentProps<typeof BottomSheetBackdrop>): ReactNode {
  return (
    <BottomSheetBackdrop appearsOnIndex={0} disappearsOnIndex={-1} opacity={0.45} {...props} />
  );
}

function StaticBackdrop(props: BottomSheetBackdropProps): ReactNode {
  return <ClosingBackdrop pressBehavior="none" {...props} />;
}

const useStyles = createThemedStyles((colors) => ({
  background: {
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.background,
  },
  content: { gap: spacing.md, paddingHorizontal: spacing.page },
  handle: {
    width: 40,
    height: 5,
    alignSelf: 'center',
    marginTop: spacing.sm,
    marginBottom: -spacing.sm,
    borderRadius: radius.full,
    backgroundColor: colors.outlineVariant,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.md,
  },
}));
