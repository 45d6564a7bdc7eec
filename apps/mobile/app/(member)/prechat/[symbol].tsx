export { PrechatScreen as default } from '@/components/prechat/PrechatScreen';
