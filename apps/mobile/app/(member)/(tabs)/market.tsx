export { MarketScreen as default } from '@/components/market/MarketScreen';
