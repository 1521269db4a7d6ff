export { LocationPickerScreen as default } from '@/features/map';
