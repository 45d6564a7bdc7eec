export { ConsentScreen as default } from '@/components/consent/ConsentScreen';
