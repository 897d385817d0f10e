import { expect, test } from 'vitest';
import { sumOf } from '@/domain/fixed-point';
import { readMoney } from '@/domain/typed-number';
import { testShop } from '@/tests/support/api';
import { hasRetailDay, replayRetailDay, RETAIL_STOCK } from '@/tests/support/retail-day';

test.skipIf(!hasRetailDay)(
  'a real trading day stores 127 sales of 58,960.79, with every level right',
  { timeout: 180_000 },
  async () => {
    const shop = await testShop();
    const { sales, products } = await replayRetailDay(shop, await shop.openRegister());
    expect(sumOf(sales, (sale) => readMoney(sale.total))).toBe(5_896_079);
    expect(sumOf(sales, (sale) => sale.lines.length)).toBe(3072);
    expect(sumOf(products, (product) => product.sold)).toBe(26_919);

    const rowsOf = (table) => shop.database.read((db) => db.selectFrom(table).selectAll().execute());
    const stored = await rowsOf('sales');
    expect(stored).toHaveLength(127);
    expect(sumOf(stored, (sale) => sale.total)).toBe(5_896_079);
    const levels = await rowsOf('stockLevels');
    expect(new Map(levels.map((level) => [level.productId, level.quantity]))).toEqual(
      new Map(products.map(({ id, sold }) => [id, (RETAIL_STOCK - sold) * 1000])),
    );
  },
);
