export { BrokersScreen as default } from '@/components/brokers/BrokersScreen';
