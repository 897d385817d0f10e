export { StorePickerScreen as default } from '@/components/entry/StorePickerScreen';
