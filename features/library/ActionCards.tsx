import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { createThemedStyles, Icon, type IconName, Text, Touchable } from '@/components';
import { radius, spacing } from '@/constants/theme';

interface ActionCardsProps {
  onCapture(): void;
  onImport(): void;
  onNewFolder(): void;
}

export function ActionCards({ onCapture, onImport, onNewFolder }: ActionCardsProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View style={styles.cards}>
      <ActionCard isPrimary icon="camera" label={t('capture.title')} onPress={onCapture} />
      <ActionCard icon="images" label={t('importing.title')} onPress={onImport} />
      <ActionCard icon="folder" label={t('folders.newFolder')} onPress={onNewFolder} />
    </View>
  );
}

interface ActionCardProps {
  icon: IconName;
  label: string;
  isPrimary?: boolean;
  onPress(): void;
}

function ActionCard({ icon, label, isPrimary, onPress }: ActionCardProps): ReactNode {
  const styles = useStyles();
  return (
    <Touchable
      style={[styles.card, isPrimary && styles.primaryCard]}
      pressedStyle={styles.pressedCard}
      onPress={() => onPress()}
    >
      <View style={styles.icon}>
        <Icon
          name={icon}
          size={isPrimary ? 28 : 24}
          color={isPrimary ? 'live' : 'inverseSurface'}
        />
      </View>
      <Text
        variant="heading"
        color={isPrimary ? 'inverseOnSurface' : 'onSurface'}
        compact
        numberOfLines={2}
        style={!isPrimary && styles.secondaryLabel}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  cards: { flexDirection: 'row', gap: 10 },
  card: {
    flexGrow: 1,
    minHeight: 96,
    justifyContent: 'space-between',
    padding: spacing.md,
    borderRadius: radius.lg,
    backgroundColor: colors.outlineVariant,
    flexShrink: 1,
    minWidth: 76,
  },
  primaryCard: { flexGrow: 1.5, flexShrink: 0, backgroundColor: colors.inverseSurface },
  pressedCard: { opacity: 0.85, transform: [{ scale: 0.97 }] },
  icon: { alignSelf: 'flex-end' },
  secondaryLabel: { fontSize: 14, lineHeight: 17 },
}));
