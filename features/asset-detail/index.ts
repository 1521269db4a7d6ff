export { AssetDetailScreen } from './AssetDetailScreen';
