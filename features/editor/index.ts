export { EditButton } from './EditButton';
export { EditorScreen } from './EditorScreen';
export { VersionBadge, VersionsSection } from './VersionsSection';
