import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput, View } from 'react-native';

import { BackButton, createThemedStyles, Icon, Touchable, useColors } from '@/components';
import { MAX_SEARCH_LENGTH } from '@/constants/limits';
import { fontFamilies, MIN_TOUCH_SIZE, palette, radius, spacing } from '@/constants/theme';

interface SearchBarProps {
  text: string;
  onChange(text: string): void;
  onSubmit(): void;
}

export function SearchBar({ text, onChange, onSubmit }: SearchBarProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const colors = useColors();
  return (
    <View style={styles.bar}>
      <BackButton />
      <View style={styles.field}>
        <Icon name="search" size={18} color="onSurfaceVariant" />
        <TextInput
          aria-label={t('search.title')}
          placeholder={t('search.placeholder')}
          placeholderTextColor={colors.onSurfaceVariant}
          value={text}
          maxLength={MAX_SEARCH_LENGTH}
          autoFocus
          autoCapitalize="none"
          autoCorrect={false}
          returnKeyType="search"
          style={styles.input}
          onChangeText={onChange}
          onSubmitEditing={onSubmit}
        />
        {text !== '' && (
          <Touchable
            aria-label={t('search.clear')}
            style={styles.clear}
            onPress={() => onChange('')}
          >
            <Icon name="close-circle" size={18} color="outline" />
          </Touchable>
        )}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    padding: spacing.sm,
    paddingRight: spacing.page,
  },
  field: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingLeft: spacing.md,
    borderWidth: 2,
    borderRadius: radius.lg,
    borderColor: palette.accent,
    backgroundColor: colors.surface,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 46,
    outlineWidth: 0,
    outlineStyle: 'solid',
    color: colors.onSurface,
    fontFamily: fontFamilies.regular,
    fontSize: 16,
  },
  clear: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
}));
