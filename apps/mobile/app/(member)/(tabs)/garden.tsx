export { GardenScreen as default } from '@/components/garden/GardenScreen';
