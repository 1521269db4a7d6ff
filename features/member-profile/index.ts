export { MemberProfileScreen } from './MemberProfileScreen';
