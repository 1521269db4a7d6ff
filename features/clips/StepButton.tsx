import { selectionAsync } from 'expo-haptics';
import { type ReactNode, useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Icon, Text, Touchable } from '@/components';
import { darkColors, MIN_TOUCH_SIZE, radius, spacing } from '@/constants/theme';

const HOLD_DELAY_MS = 300;
const REPEAT_INTERVAL_MS = 70;

interface StepButtonProps {
  direction: 'previous' | 'next';
  onStep(): void;
}

/** Steps once on a tap, and repeatedly while it is held. */
export function StepButton({ direction, onStep }: StepButtonProps): ReactNode {
  const { t } = useTranslation();
  const [isHeld, setIsHeld] = useState(false);
  const repeatStep = useEffectEvent(onStep);

  useEffect(() => {
    if (!isHeld) return;
    const timer = setInterval(() => repeatStep(), REPEAT_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [isHeld]);

  return (
    <Touchable
      aria-label={t(`clips.${direction}Frame`)}
      delayLongPress={HOLD_DELAY_MS}
      style={[styles.button, direction === 'next' && styles.reversed]}
      onPressIn={() => selectionAsync()}
      onPress={() => onStep()}
      onLongPress={() => setIsHeld(true)}
      onPressOut={() => setIsHeld(false)}
    >
      <Icon name={direction === 'next' ? 'chevron-forward' : 'chevron-back'} size={16} />
      <Text variant="label" compact selectable={false}>
        {t('clips.frameCount', { count: 1 })}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: MIN_TOUCH_SIZE,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.md,
    borderRadius: radius.full,
    backgroundColor: darkColors.surfaceVariant,
  },
  reversed: { flexDirection: 'row-reverse' },
});
