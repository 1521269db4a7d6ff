import { type PropsWithChildren, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/constants/theme';

import type { IconName } from './Icon';
import { IconButton } from './IconButton';
import { goBack } from './navigation';
import { Text } from './Text';
import type { Tone } from './tones';

export function BackButton({
  icon = 'chevron-back',
  tone = 'plain',
}: {
  icon?: IconName;
  tone?: Tone;
}): ReactNode {
  const { t } = useTranslation();
  return (
    <IconButton
      icon={icon}
      tone={tone}
      label={t(icon === 'close' ? 'common.close' : 'common.back')}
      onPress={goBack}
    />
  );
}

/** `children` are the actions on the right. */
type HeaderProps = PropsWithChildren<{ title: string; subtitle?: string }>;

/** The header of a stack screen. Its title takes two lines at most, until it is pressed. */
export function Header({
  title,
  subtitle,
  leading = <BackButton />,
  children,
}: HeaderProps & { leading?: ReactNode }): ReactNode {
  const [isTitleExpanded, setIsTitleExpanded] = useState(false);
  return (
    <View style={[styles.header, styles.stackHeader]}>
      {leading}
      <View style={styles.titles}>
        <Text
          variant="subheading"
          role="heading"
          compact
          numberOfLines={isTitleExpanded ? 0 : 2}
          suppressHighlighting
          onPress={() => setIsTitleExpanded(!isTitleExpanded)}
        >
          {title}
        </Text>
        {!!subtitle && (
          <Text variant="caption" color="onSurfaceVariant" compact>
            {subtitle}
          </Text>
        )}
      </View>
      <View style={styles.actions}>{children}</View>
    </View>
  );
}

/** The large header of a tab. */
export function TabHeader({ title, subtitle, children }: HeaderProps): ReactNode {
  return (
    <View style={[styles.header, styles.tabHeader]}>
      <View style={styles.titles}>
        {!!subtitle && (
          <Text variant="caption" color="onSurfaceVariant" compact>
            {subtitle}
          </Text>
        )}
        <Text variant="title" role="heading" compact>
          {title}
        </Text>
      </View>
      <View style={styles.actions}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', paddingVertical: spacing.sm },
  stackHeader: { paddingLeft: spacing.sm, paddingRight: spacing.lg },
  tabHeader: { minHeight: 68, paddingHorizontal: spacing.page },
  titles: { flex: 1, marginRight: spacing.sm },
  actions: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
});
