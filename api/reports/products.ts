import { sql } from 'kysely';
import type { Readers } from '@/api/db/engine';
import type { Db, Tables } from '@/api/db/tables';
import { summed } from '@/api/summary/sources';
import type { ProductRow, ReportedProduct, StockRow } from '@/domain/contract/reports';
import { sumOf } from '@/domain/fixed-point';
import { amountFor, type Minor } from '@/domain/money';
import type { Milli } from '@/domain/quantity';
import { Refusal } from '@/domain/refusal';
import { SALE_REASONS } from '@/domain/stock';
import { forEachProduct } from './catalogue';
import type { Findings, ReportScope } from './scope';

const DESCRIPTION = ['products.id', 'name', 'barcodes', 'categoryId', 'unit', 'state'] as const;

type Described = Pick<Tables['products'], 'id' | 'name' | 'barcodes' | 'categoryId' | 'unit' | 'state'>;

async function describer(db: Db): Promise<(found: Described, quantity: Milli) => ReportedProduct> {
  const categories = await db.selectFrom('categories').select(['id', 'name']).execute();
  const categoryNames = new Map<string | null, string>(categories.map(({ id, name }) => [id, name]));
  return (found, quantity) => ({
    productId: found.id,
    name: found.name,
    barcode: (JSON.parse(found.barcodes) as string[])[0] ?? null,
    category: categoryNames.get(found.categoryId) ?? null,
    unit: found.unit,
    archived: found.state !== 'active',
    quantity,
  });
}

const highestFirst =
  <Key extends string>(key: Key) =>
  (a: Record<Key, number> & ReportedProduct, b: typeof a): number =>
    b[key] - a[key] || (a.productId < b.productId ? -1 : 1);

/** Each sale or refund line has a movement with its net amount and cost, and one index holds all of those. */
export async function topProducts(
  readers: Readers,
  { storeIds, span }: ReportScope,
): Promise<Findings<ProductRow, Record<'netSales' | 'costOfGoods' | 'grossProfit', Minor>>> {
  // SQLite keeps the order of a cross join, so each product's movements come together and nothing is sorted.
  const sold = (db: Db) =>
    db
      .selectFrom('products')
      .crossJoin('stockMovements')
      .whereRef('productId', '=', 'products.id')
      .where('storeId', 'in', storeIds)
      .where('at', '>=', span.start)
      .where('at', '<', span.end)
      // Only sales and refunds have revenue, and a number is quicker to test than a text.
      .where((eb) => eb('revenue', '<>', 0).or('reason', 'in', SALE_REASONS))
      .groupBy('products.id')
      .select(DESCRIPTION)
      .select([
        summed('delta').as('moved'),
        summed('revenue').as('netSales'),
        summed('cost').as('costOfGoods'),
      ]);
  const withProfit = ({ netSales, costOfGoods }: { netSales: Minor; costOfGoods: Minor }) => ({
    netSales,
    costOfGoods,
    grossProfit: netSales - costOfGoods,
  });

  const describe = await describer(readers[0]);
  const rows: ProductRow[] = [];
  await forEachProduct(readers, sold, (found) =>
    rows.push(Object.assign(describe(found, 0 - found.moved), withProfit(found))),
  );
  const netSales = sumOf(rows, (row) => row.netSales);
  const costOfGoods = sumOf(rows, (row) => row.costOfGoods);
  return {
    rows: rows.sort(highestFirst('netSales')),
    totals: withProfit({ netSales, costOfGoods }),
  };
}

/** A level and a price may each be within its limit while their product is too large to hold exactly. */
function totalValue(rows: StockRow[], key: 'costValue' | 'saleValue'): Minor {
  const total = rows.reduce((sum, row) => sum + row[key], 0);
  if (Number.isSafeInteger(total)) return total;
  const { name } = rows.reduce((largest, row) => (row[key] > largest[key] ? row : largest));
  throw new Refusal('stock_value_too_large', { name });
}

/** Works back from today's levels. A level below zero is a counting error, so it takes nothing off the value. */
export async function stockValue(
  readers: Readers,
  { storeIds, span }: ReportScope,
): Promise<Findings<StockRow, Record<'costValue' | 'saleValue', Minor>>> {
  const level = sql<Milli>`quantity - (
    select ${summed('delta')} from "stockMovements" as later
    where later."storeId" = "stockLevels"."storeId" and later."productId" = "stockLevels"."productId"
      and later.at >= ${span.end})`;
  const describe = await describer(readers[0]);
  const stocked = new Map<string, StockRow>();
  for (const storeId of storeIds) {
    const shelves = (db: Db) =>
      db
        .selectFrom('products')
        .crossJoin('stockLevels')
        .whereRef('productId', '=', 'products.id')
        .where('storeId', '=', storeId)
        .where('state', '<>', 'deleted')
        .select([...DESCRIPTION, 'costPrice', 'salePrice', level.as('level')]);
    await forEachProduct(readers, shelves, (shelf) => {
      if (shelf.level <= 0) return;
      const { id, costPrice, salePrice } = shelf;
      const quantity = shelf.level + (stocked.get(id)?.quantity ?? 0);
      const [costValue, saleValue] = [amountFor(quantity, costPrice), amountFor(quantity, salePrice)];
      stocked.set(
        id,
        Object.assign(describe(shelf, quantity), { costPrice, salePrice, costValue, saleValue }),
      );
    });
  }
  const rows = [...stocked.values()];
  return {
    rows: rows.sort(highestFirst('costValue')),
    totals: { costValue: totalValue(rows, 'costValue'), saleValue: totalValue(rows, 'saleValue') },
  };
}
