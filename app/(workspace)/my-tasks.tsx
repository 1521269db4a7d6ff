export { MyTasksScreen as default } from '@/features/plan';
