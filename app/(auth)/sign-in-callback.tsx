export { SignInCallbackScreen as default } from '@/features/auth';
