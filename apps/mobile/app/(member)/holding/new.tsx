export { AddHoldingScreen as default } from '@/components/portfolio/AddHoldingScreen';
