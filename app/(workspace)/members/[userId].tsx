export { MemberProfileScreen as default } from '@/features/member-profile';
