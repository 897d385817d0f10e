export { ProductStockScreen as default } from '@/components/stock/ProductStockScreen';
