export { AssetDetailScreen as default } from '@/features/asset-detail';
