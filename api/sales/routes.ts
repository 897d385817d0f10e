import { route } from '@/api/http/route';
import { salesApi } from '@/domain/contract/sales';
import { createSale } from './create';

export const saleRoutes = [
  route(salesApi.create, ({ database, actor, body }) => database.write((tx) => createSale(tx, actor, body))),
];
