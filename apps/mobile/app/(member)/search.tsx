export { SearchScreen as default } from '@/components/market/SearchScreen';
