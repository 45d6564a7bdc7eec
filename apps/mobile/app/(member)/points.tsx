export { PointsScreen as default } from '@/components/garden/PointsScreen';
