export { LocationPickerScreen } from './LocationPickerScreen';
export { MapScreen } from './MapScreen';
export { MiniMap } from './MiniMap';
export { watchStream } from './navigation';
export { describePresence, useLiveMembers } from './useLiveMembers';
export { useMapPrefetch } from './useMapAssets';
