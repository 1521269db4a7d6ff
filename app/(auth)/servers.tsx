export { ServerListScreen as default } from '@/features/servers';
