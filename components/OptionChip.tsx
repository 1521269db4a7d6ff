import type { ReactNode } from 'react';

import { Chip } from './Chip';

interface OptionChipProps {
  label: string;
  selected: boolean;
  role?: 'radio' | 'checkbox';
  onPress(): void;
}

export function OptionChip({ selected, role = 'radio', ...props }: OptionChipProps): ReactNode {
  return (
    <Chip role={role} aria-checked={selected} tone={selected ? 'primary' : 'neutral'} {...props} />
  );
}
