export { NewBroadcastScreen as default } from '@/features/chat';
