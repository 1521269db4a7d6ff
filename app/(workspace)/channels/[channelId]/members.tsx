export { GroupScreen as default } from '@/features/chat';
