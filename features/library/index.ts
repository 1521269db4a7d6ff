export { FolderScreen } from './FolderScreen';
export { FolderTreeScreen } from './FolderTreeScreen';
export { LibraryLayout } from './LibraryLayout';
export { LibraryScreen } from './LibraryScreen';
