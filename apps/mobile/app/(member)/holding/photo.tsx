export { PhotoImportScreen as default } from '@/components/photo/PhotoImportScreen';
