export { NewLinkScreen as default } from '@/components/brokers/NewLinkScreen';
