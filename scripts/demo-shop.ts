import { actorFor } from '@/api/auth/actor';
import { createBusiness } from '@/api/auth/setup';
import type { Tx } from '@/api/db/database';
import { newId } from '@/api/db/ids';
import { openDatabase } from '@/api/db/open';
import { insertRows } from '@/api/db/statement';
import { createProduct } from '@/api/products/save';
import { openRegister } from '@/api/registers/open';
import { createSale } from '@/api/sales/create';
import { moveStock } from '@/api/stock/move';
import { internalCode } from '@/domain/barcodes';
import { HOUR } from '@/domain/day';
import type { Minor } from '@/domain/money';
import { ROLES } from '@/domain/permissions';
import { ONE, type Unit } from '@/domain/quantity';
import { priceSale } from '@/domain/totals';

const emailOf = (role: string): string => `${role}@example.com`;
export const DEMO_EMAILS = ROLES.map(emailOf);

const SALES = 60;
const TRADING_TIME = 6 * HOUR;
const GOODS: [name: string, price: Minor, unit?: Unit][] = [
  ['Süt 1 L', 4250],
  ['Çay 500 g', 13500],
  ['Ekmek', 1500],
  ['Simit', 2000],
  ['Su 0.5 L', 1000],
  ['Ayran 300 ml', 1750],
  ['Yumurta 15', 8900],
  ['Zeytin 400 g', 9800],
  ['Makarna 500 g', 2490],
  ['Domates', 3990, 'kg'],
  ['Limon', 4490, 'kg'],
];

async function fill(tx: Tx, passwordHash: string): Promise<void> {
  const { timeZone } = Intl.DateTimeFormat().resolvedOptions();
  const names = { businessName: 'Demo Market', storeName: 'Demo Market', displayName: 'Demo admin' };
  const admin = await actorFor(
    tx.db,
    await createBusiness(tx, { ...names, email: emailOf('admin'), timeZone }, passwordHash),
  );
  const storeId = admin.storeIds[0]!;
  const staff = (['cashier', 'manager'] as const).map((role) => ({
    id: newId(),
    displayName: `Demo ${role}`,
    email: emailOf(role),
    role,
    storeIds: JSON.stringify([storeId]),
    active: 1 as const,
    passwordHash,
  }));
  await insertRows(tx.db, 'staff', staff);

  const openedAt = tx.now - TRADING_TIME;
  const products = [];
  for (const [index, [name, salePrice, unit = 'piece']] of GOODS.entries()) {
    const figures = {
      salePrice,
      costPrice: salePrice - Math.floor(salePrice / 4),
      vatRate: 1,
      criticalLevel: 8 * ONE,
    };
    const product = await createProduct(tx, admin.id, newId(), {
      name,
      unit,
      barcodes: [internalCode(index + 1)],
      ...figures,
    });
    products.push(product);
    await moveStock(tx, { storeId, userId: admin.id, refId: null }, [
      {
        productId: product.id,
        delta: (60 - 4 * index) * ONE,
        reason: 'receipt',
        origin: 'opening',
        at: openedAt,
      },
    ]);
  }

  const session = await openRegister(tx, admin, { storeId, openingFloat: 50_000, openedAt });
  for (let count = 0; count < SALES; count++) {
    const lines = [];
    for (let line = 0; line <= count % 4; line++) {
      const { id, salePrice } = products[(count * 7 + line * 3) % products.length]!;
      lines.push({ productId: id, unitPrice: salePrice, quantity: (1 + (count % 2)) * ONE });
    }
    await createSale(tx, admin, {
      clientRef: newId(),
      receiptNo: `D-${count + 1}`,
      storeId,
      sessionId: session.id,
      madeBy: staff[count % staff.length]!.id,
      createdAt: openedAt + (count * TRADING_TIME) / SALES,
      lines,
      payments: [{ method: count % 3 === 0 ? 'card' : 'cash', amount: priceSale(lines).total }],
    });
  }
}

/** Writes a made-up shop with products, staff and the last few hours' sales, through the server's own rules. */
export async function generateShop(file: string, passwordHash: string): Promise<void> {
  const database = await openDatabase({ file });
  await database.write((tx) => fill(tx, passwordHash)).finally(database.close);
}
