export { SaleScreen as default } from '@/components/sale/SaleScreen';
