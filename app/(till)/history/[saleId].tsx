export { SaleDetailScreen as default } from '@/components/history/SaleDetailScreen';
