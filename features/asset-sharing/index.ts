export { SharedAssetPicker } from './SharedAssetPicker';
