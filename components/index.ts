export { Avatar } from './Avatar';
export { Badge } from './Badge';
export { Banner } from './Banner';
export { BrandHero } from './Brand';
export { Button } from './Button';
export { Card } from './Card';
export { Chip, ChipGroup } from './Chip';
export { Columns } from './Columns';
export { confirmAction, confirmDeletion, ConfirmDialogHost } from './ConfirmDialog';
export { copyText } from './copyText';
export { DateField, DayField, TimeField } from './DateTimeFields';
export { ElapsedTimeBadge } from './ElapsedTimeBadge';
export { EmptyState, ErrorState, PermissionDeniedState } from './EmptyState';
export { BackButton, Header, TabHeader } from './Header';
export { Icon, type IconName } from './Icon';
export { IconButton, IconCircle, ToolButton } from './IconButton';
export { ChoiceRow, ListRow } from './ListRow';
export { LoadingState } from './LoadingState';
export { MonthCalendar } from './MonthCalendar';
export { goBack, restartNavigation } from './navigation';
export { OptionChip } from './OptionChip';
export { OverlayHeader } from './OverlayHeader';
export { SelectField } from './PickerField';
export { ProfileLayout } from './ProfileLayout';
export { ProgressBar } from './ProgressBar';
export { QueryPlaceholder, type QueryStatus } from './QueryPlaceholder';
export { RenameSheet } from './RenameSheet';
export { Screen, ScreenContent, ScreenFooter, useListPadding } from './Screen';
export { Section, SectionTitle } from './Section';
export { Sheet } from './Sheet';
export { ListSkeleton, Skeleton } from './Skeleton';
export { Slider } from './Slider';
export { SwitchRow } from './SwitchRow';
export { Text } from './Text';
export { FormTextField, TextField } from './TextField';
export { TextTabs } from './TextTabs';
export {
  AlwaysDark,
  createThemedStyles,
  darkTheme,
  LightStatusBar,
  lightTheme,
  useColors,
} from './theme';
export { showErrorToast, showSettingsToast, showToast, ToastHost } from './Toast';
export { Touchable } from './Touchable';
export { type MenuAction, useActionMenu } from './useActionMenu';
export { useDiscardGuard } from './useDiscardGuard';
export { useHardwareBack } from './useHardwareBack';
