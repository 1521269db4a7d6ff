import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { OptionChip } from '@/components';
import { spacing } from '@/constants/theme';

interface ChipOption {
  label: string;
  isSelected: boolean;
  onSelect(): void;
}

export function OptionChips({ options }: { options: ChipOption[] }): ReactNode {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      contentContainerStyle={styles.row}
    >
      {options.map(({ label, isSelected, onSelect }) => (
        <OptionChip
          key={label}
          selected={isSelected}
          selectedTone="inverse"
          label={label}
          onPress={onSelect}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  row: { flexGrow: 1, justifyContent: 'center', gap: spacing.sm, paddingHorizontal: spacing.lg },
});
