import { sql, type SelectQueryBuilder } from 'kysely';
import { fetchPage } from '@/api/db/paging';
import type { Db, Tables } from '@/api/db/tables';
import { summed } from '@/api/summary/sources';
import type { ProductRow, ReportedProduct, StockRow } from '@/domain/contract/reports';
import { sumOf } from '@/domain/fixed-point';
import { amountFor, type Minor } from '@/domain/money';
import type { Milli } from '@/domain/quantity';
import { Refusal } from '@/domain/refusal';
import { SALE_REASONS } from '@/domain/stock';
import type { Findings, ReportScope } from './scope';

const PRODUCTS_A_QUERY = 1000;

type Described = Pick<Tables['products'], 'id' | 'name' | 'barcodes' | 'categoryId' | 'unit' | 'state'> & {
  quantity: Milli;
};

/** SQLite keeps the order of a cross join, so each product's rows come together and nothing is sorted. */
const eachProduct = (db: Db) =>
  db
    .selectFrom('products')
    .select(['products.id', 'name', 'barcodes', 'categoryId', 'unit', 'state'])
    .groupBy('products.id');

/** Reads a page at a time, so that sales are served between pages. */
async function collect<From extends keyof Tables, Found extends Described, Figures>(
  db: Db,
  query: SelectQueryBuilder<Tables, From, Found>,
  figuresOf: (found: Found) => Figures,
): Promise<(ReportedProduct & Figures)[]> {
  const categories = await db.selectFrom('categories').select(['id', 'name']).execute();
  const categoryNames = new Map<string | null, string>(categories.map(({ id, name }) => [id, name]));
  const rows: (ReportedProduct & Figures)[] = [];
  let cursor: string | undefined;
  do {
    const page = await fetchPage(query, { limit: PRODUCTS_A_QUERY, cursor }, ['products.id']);
    for (const found of page.data) {
      rows.push({
        productId: found.id,
        name: found.name,
        barcode: (JSON.parse(found.barcodes) as string[])[0] ?? null,
        category: categoryNames.get(found.categoryId) ?? null,
        unit: found.unit,
        archived: found.state !== 'active',
        quantity: found.quantity,
        ...figuresOf(found),
      });
    }
    cursor = page.nextCursor ?? undefined;
  } while (cursor);
  return rows;
}

/** Each sale or refund line has a movement with its net amount and cost, and one index holds all of those. */
export async function topProducts(
  db: Db,
  { storeIds, span }: ReportScope,
): Promise<Findings<ProductRow, Record<'netSales' | 'costOfGoods' | 'grossProfit', Minor>>> {
  const sold = eachProduct(db)
    .crossJoin('stockMovements')
    .whereRef('productId', '=', 'products.id')
    .where('storeId', 'in', storeIds)
    .where('at', '>=', span.start)
    .where('at', '<', span.end)
    .where(
      sql<boolean>`(${sql.join(
        SALE_REASONS.map((reason) => sql`reason = ${sql.lit(reason)}`),
        sql` or `,
      )})`,
    )
    .select([
      sql<Milli>`0 - ${summed('delta')}`.as('quantity'),
      summed('revenue').as('netSales'),
      summed('cost').as('costOfGoods'),
    ]);
  const withProfit = ({ netSales, costOfGoods }: { netSales: Minor; costOfGoods: Minor }) => ({
    netSales,
    costOfGoods,
    grossProfit: netSales - costOfGoods,
  });
  const rows = await collect(db, sold, withProfit);
  return {
    rows: rows.sort((a, b) => b.netSales - a.netSales),
    totals: withProfit({
      netSales: sumOf(rows, (row) => row.netSales),
      costOfGoods: sumOf(rows, (row) => row.costOfGoods),
    }),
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
  db: Db,
  { storeIds, span }: ReportScope,
): Promise<Findings<StockRow, Record<'costValue' | 'saleValue', Minor>>> {
  const level = sql<Milli>`quantity - (
    select ${summed('delta')} from "stockMovements" as later
    where later."storeId" = "stockLevels"."storeId" and later."productId" = "stockLevels"."productId"
      and later.at >= ${span.end})`;
  const stocked = eachProduct(db)
    .crossJoin('stockLevels')
    .whereRef('productId', '=', 'products.id')
    .where('storeId', 'in', storeIds)
    .where('state', '<>', 'deleted')
    .where(level, '>', 0)
    .select(['costPrice', 'salePrice', summed(level).as('quantity')]);
  const rows = await collect(db, stocked, ({ quantity, costPrice, salePrice }) => ({
    costPrice,
    salePrice,
    costValue: amountFor(quantity, costPrice),
    saleValue: amountFor(quantity, salePrice),
  }));
  return {
    rows: rows.sort((a, b) => b.costValue - a.costValue),
    totals: { costValue: totalValue(rows, 'costValue'), saleValue: totalValue(rows, 'saleValue') },
  };
}
