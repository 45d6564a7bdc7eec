export { LinkScreen as default } from '@/components/brokers/LinkScreen';
