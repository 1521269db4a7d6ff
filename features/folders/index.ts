export { requestClipSourceUpload } from './clipSourcePrompt';
export { describeFolderAudience, formatFolderPath, getFolderIcon } from './folderLabels';
export { FolderPickerSheet } from './FolderPickerSheet';
export { FolderTreeList } from './FolderTreeList';
export { FolderTreeProvider, useFolderTree } from './FolderTreeProvider';
export { StorageTabs } from './StorageTabs';
export { type DestinationOptions, useDestination } from './useDestination';
export { useFolderActions } from './useFolderActions';
export { useFolderSummary } from './useFolderSummary';
