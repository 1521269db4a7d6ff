export { GoLiveScreen as default } from '@/features/streaming';
