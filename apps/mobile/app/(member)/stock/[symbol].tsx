export { StockDetailScreen as default } from '@/components/stock-detail/StockDetailScreen';
