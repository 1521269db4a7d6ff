import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { Button, Chip, Sheet } from '@/components';
import type { AssetFilter } from '@/lib/library/assetFilter';

import { DateRangeSection, SortSection } from './FilterSections';
import { hasDefaultOrder } from './sortOrder';
import type { FilterControls } from './useAssetFilter';

const SHORTCUTS = {
  dates: {
    icon: 'calendar-outline',
    Options: DateRangeSection,
    isDefault: ({ from, to }: AssetFilter): boolean => from === null && to === null,
  },
  order: { icon: 'swap-vertical', Options: SortSection, isDefault: hasDefaultOrder },
} as const;

interface FilterShortcutChipProps {
  name: keyof typeof SHORTCUTS;
  controls: FilterControls;
}

/** Opens one section of the filter. Once that is set, its chip in `FilterChips` replaces this one. */
export function FilterShortcutChip({
  name,
  controls: { filter, changeFilter },
}: FilterShortcutChipProps): ReactNode {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const { icon, Options, isDefault } = SHORTCUTS[name];

  function openSheet(): void {
    Keyboard.dismiss();
    setIsOpen(true);
  }

  return (
    <>
      {isDefault(filter) && (
        <Chip icon={icon} label={t(`tags.shortcuts.${name}.label`)} onPress={openSheet} />
      )}
      {isOpen && (
        <Sheet title={t(`tags.shortcuts.${name}.title`)} onClose={() => setIsOpen(false)}>
          <Options filter={filter} onChange={changeFilter} />
          <Button label={t('common.done')} onPress={() => setIsOpen(false)} />
        </Sheet>
      )}
    </>
  );
}
