export { ReplaceKeyScreen as default } from '@/components/brokers/ReplaceKeyScreen';
