import { actorFor, type Actor } from '@/api/auth/actor';
import { createBusiness } from '@/api/auth/setup';
import { createCategory } from '@/api/categories/save';
import { createCustomer } from '@/api/customers/save';
import type { Tx } from '@/api/db/database';
import { newId } from '@/api/db/ids';
import { insertRows } from '@/api/db/statement';
import { takeInternalCode } from '@/api/products/barcodes';
import { createProduct } from '@/api/products/save';
import { moveStock } from '@/api/stock/move';
import { createStore } from '@/api/stores/save';
import { percentOf } from '@/domain/money';
import type { Role } from '@/domain/permissions';
import { ONE, type Milli } from '@/domain/quantity';
import { AISLES, type Good } from './goods';

export const CRITICAL_LEVEL = 8 * ONE;
const CUSTOMERS = ['Demo café', 'Demo office', 'Demo customer A', 'Demo customer B'];

export type Product = Good & { id: string };

export interface Branch {
  storeId: string;
  cashier: Actor;
  salesADay: number;
  receipts: { prefix: string; count: number };
}

export interface Shop {
  manager: Actor;
  branches: Branch[];
  products: Product[];
  customerIds: string[];
}

export const emailOf = (name: string): string => `${name}@example.com`;

/** What a full shelf holds: more than a week's sales, unless it is meant to run low. */
export const fullLevelOf = ({ demand, unit, ends }: Good): Milli =>
  (ends ? 10 : 20 + (unit ? 6 : 14) * demand) * ONE;

async function addProducts(tx: Tx, userId: string): Promise<Product[]> {
  const products: Product[] = [];
  for (const { category, vatRate, goods } of AISLES) {
    const { id: categoryId } = await createCategory(tx, userId, category);
    for (const good of goods) {
      const { id } = await createProduct(tx, userId, newId(), {
        name: good.name,
        unit: good.unit ?? 'piece',
        barcodes: [await takeInternalCode(tx)],
        salePrice: good.price,
        costPrice: percentOf(good.price, 6600 + (products.length % 5) * 400),
        criticalLevel: CRITICAL_LEVEL,
        categoryId,
        vatRate,
      });
      products.push({ ...good, id });
    }
  }
  return products;
}

/** The business on its first morning, with full shelves. */
export async function setUpShop(tx: Tx, timeZone: string, passwordHash: string): Promise<Shop> {
  const names = { businessName: 'Demo Market', storeName: 'Main Street', displayName: 'Demo admin' };
  const adminId = await createBusiness(tx, { ...names, email: emailOf('admin'), timeZone }, passwordHash);
  const admin = await actorFor(tx.db, adminId);
  const [main, second] = [admin.storeIds[0]!, (await createStore(tx, admin, 'Station Road')).id];

  async function hire(role: Role, storeIds: string[], number = ''): Promise<Actor> {
    const id = newId();
    const person = { id, displayName: `Demo ${role} ${number}`.trim(), email: emailOf(role + number), role };
    await insertRows(tx.db, 'staff', [
      { ...person, storeIds: JSON.stringify(storeIds), active: 1, passwordHash },
    ]);
    return actorFor(tx.db, id);
  }

  const manager = await hire('manager', [main, second]);
  const branches = [
    {
      storeId: main,
      cashier: await hire('cashier', [main]),
      salesADay: 42,
      receipts: { prefix: 'M', count: 0 },
    },
    {
      storeId: second,
      cashier: await hire('cashier', [second], '2'),
      salesADay: 24,
      receipts: { prefix: 'R', count: 0 },
    },
  ];
  const products = await addProducts(tx, adminId);
  for (const { storeId } of branches) {
    const opening = { reason: 'receipt', origin: 'opening', at: tx.now } as const;
    const levels = products.map((product) => ({
      productId: product.id,
      delta: fullLevelOf(product),
      ...opening,
    }));
    await moveStock(tx, { storeId, userId: adminId, refId: null }, levels);
  }
  const customerIds = CUSTOMERS.map(() => newId());
  for (const [index, name] of CUSTOMERS.entries()) {
    await createCustomer(tx, customerIds[index]!, adminId, { name, creditLimit: index < 2 ? 500_000 : null });
  }
  return { manager, branches, products, customerIds };
}
