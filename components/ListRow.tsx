import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { CONTROL_HEIGHT, spacing } from '@/constants/theme';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import type { ColorName } from './theme';
import { Touchable, type TouchableProps } from './Touchable';

interface ListRowProps extends TouchableProps {
  title: string;
  /** The default is 2; 0 shows the whole title. */
  titleLineCount?: number;
  subtitle?: string;
  value?: string;
  icon?: IconName;
  color?: ColorName;
  leading?: ReactNode;
  /** Replaces the chevron of a pressable row; null shows nothing. */
  trailing?: ReactNode;
  /** Appears below the subtitle. */
  footer?: ReactNode;
}

export function ListRow({
  title,
  titleLineCount = 2,
  subtitle,
  value,
  icon,
  color,
  leading,
  trailing,
  footer,
  style,
  ...props
}: ListRowProps): ReactNode {
  const chevron = props.onPress && <Icon name="chevron-forward" size={18} color="outline" />;
  const content = (
    <>
      {icon ? <Icon name={icon} color={color} /> : leading}
      <View style={styles.texts}>
        <Text
          variant={subtitle ? 'bodyStrong' : 'body'}
          color={color}
          numberOfLines={titleLineCount}
        >
          {title}
        </Text>
        {!!subtitle && (
          <Text variant="caption" color="onSurfaceVariant">
            {subtitle}
          </Text>
        )}
        {footer}
      </View>
      {!!value && (
        <Text variant="caption" color="onSurfaceVariant" numberOfLines={1} style={styles.value}>
          {value}
        </Text>
      )}
      {trailing === undefined ? chevron : trailing}
    </>
  );
  if (!props.onPress) return <View style={[styles.row, style]}>{content}</View>;
  return (
    <Touchable style={[styles.row, style]} {...props}>
      {content}
    </Touchable>
  );
}

export type RowContent = Pick<ListRowProps, 'title' | 'subtitle' | 'icon' | 'leading'>;

interface ChoiceRowProps extends RowContent, Pick<ListRowProps, 'disabled' | 'style'> {
  selected: boolean;
  role?: 'radio' | 'checkbox';
  onPress(): void;
}

export function ChoiceRow({ selected, role = 'radio', ...props }: ChoiceRowProps): ReactNode {
  const mark = (
    <Icon
      name={selected ? 'checkmark-circle' : 'ellipse-outline'}
      size={24}
      color={selected ? 'primary' : 'outline'}
    />
  );
  return <ListRow role={role} aria-checked={selected} trailing={mark} {...props} />;
}

const styles = StyleSheet.create({
  row: {
    minHeight: CONTROL_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.sm,
  },
  texts: { flex: 1, gap: 2 },
  value: { maxWidth: '42%' },
});
