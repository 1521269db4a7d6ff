export { AddServerScreen as default } from '@/features/servers';
