export { DividendsScreen as default } from '@/components/dividends/DividendsScreen';
