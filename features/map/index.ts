export { LocationPickerScreen } from './LocationPickerScreen';
export { MapAssetsScreen } from './MapAssetsScreen';
export { MapScreen } from './MapScreen';
export { MiniMap } from './MiniMap';
export { watchStream } from './navigation';
export { describePresence, useLiveMembers } from './useLiveMembers';
