export { ActivityScreen } from './ActivityScreen';
export { AssetHistorySection } from './AssetHistorySection';
