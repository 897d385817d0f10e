import { auditRoutes } from './audit/routes';
import { authRoutes } from './auth/routes';
import { businessRoutes } from './business/routes';
import { cashRoutes } from './cash/routes';
import { categoryRoutes } from './categories/routes';
import { customerRoutes } from './customers/routes';
import { historyRoutes } from './history/routes';
import { homeRoutes } from './home/routes';
import type { Route } from './http/route';
import { productImportRoutes } from './product-import/routes';
import { productRoutes } from './products/routes';
import { registerRoutes } from './registers/routes';
import { reportRoutes } from './reports/routes';
import { saleRoutes } from './sales/routes';
import { staffRoutes } from './staff/routes';
import { stockRoutes } from './stock/routes';
import { storeRoutes } from './stores/routes';
import { refusedItemRoutes } from './sync/refused-items';
import { summaryRoutes } from './summary/routes';
import { syncRoutes } from './sync/routes';

export const ROUTES: Route[] = [
  ...auditRoutes,
  ...authRoutes,
  ...businessRoutes,
  ...cashRoutes,
  ...categoryRoutes,
  ...customerRoutes,
  ...historyRoutes,
  ...homeRoutes,
  ...productImportRoutes,
  ...productRoutes,
  ...registerRoutes,
  ...reportRoutes,
  ...saleRoutes,
  ...staffRoutes,
  ...stockRoutes,
  ...storeRoutes,
  ...summaryRoutes,
  ...syncRoutes,
  ...refusedItemRoutes,
];
