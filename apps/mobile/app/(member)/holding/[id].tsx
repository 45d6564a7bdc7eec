export { EditHoldingScreen as default } from '@/components/portfolio/EditHoldingScreen';
