export { ChannelCaptureScreen as default } from '@/features/chat';
