export { FilterChips } from './FilterChips';
export { FilterShortcutChip } from './FilterShortcutChip';
export { TagEditorSheet } from './TagEditorSheet';
export { TagSection } from './TagSection';
export { ATTRIBUTE_ICONS } from './tagValues';
export { type FilterControls, useAssetFilter } from './useAssetFilter';
export { useCanTag } from './useCanTag';
export { useTagLabels } from './useTagLabels';
