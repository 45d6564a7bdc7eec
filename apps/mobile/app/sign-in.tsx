export { SignInScreen as default } from '@/components/sign-in/SignInScreen';
