export { ClipMakerScreen as default } from '@/features/clips';
