export { StreamScreen as default } from '@/features/streaming';
