export { PickerScreen as default } from '@/components/stocks/PickerScreen';
