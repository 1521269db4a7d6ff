export { MapAssetsScreen as default } from '@/features/map';
