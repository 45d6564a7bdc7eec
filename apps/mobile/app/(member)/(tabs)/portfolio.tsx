export { PortfolioScreen as default } from '@/components/portfolio/PortfolioScreen';
