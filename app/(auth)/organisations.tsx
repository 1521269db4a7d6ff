export { OrganisationPickerScreen as default } from '@/features/auth';
