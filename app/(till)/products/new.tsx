export { NewProductScreen as default } from '@/components/products/NewProductScreen';
