export { AssetPlayer } from './AssetPlayer';
