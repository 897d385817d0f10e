export { ImportScreen as default } from '@/components/product-import/ImportScreen';
