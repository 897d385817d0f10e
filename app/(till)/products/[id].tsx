export { EditProductScreen as default } from '@/components/products/EditProductScreen';
