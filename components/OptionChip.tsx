import type { ReactNode } from 'react';

import { Chip } from './Chip';
import type { Tone } from './tones';

interface OptionChipProps {
  label: string;
  selected: boolean;
  selectedTone?: Tone;
  role?: 'radio' | 'checkbox';
  onPress(): void;
}

export function OptionChip({
  selected,
  selectedTone = 'primary',
  role = 'radio',
  ...props
}: OptionChipProps): ReactNode {
  return (
    <Chip
      role={role}
      aria-checked={selected}
      tone={selected ? selectedTone : 'neutral'}
      {...props}
    />
  );
}
