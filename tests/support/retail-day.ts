import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';
import Papa from 'papaparse';

const FILE = path.resolve('../shared/data/retail-day.csv');

/** Tests that replay the day skip themselves when the file is absent. */
export const hasRetailDay = existsSync(FILE);
export const RETAIL_STOCK = 100;

/**
 * Rings up one real trading day in an open register session: a product per stock code and price, and a sale
 * per invoice, paid in cash. Returns the stored sales, and each product with the units that the file sells.
 */
export async function replayRetailDay(shop, session) {
  const rows = Papa.parse<Record<string, string>>(readFileSync(FILE, 'utf8'), {
    header: true,
    skipEmptyLines: true,
  }).data.filter((row) => !row.InvoiceNo.startsWith('C') && +row.Quantity > 0 && +row.UnitPrice > 0);

  const goods = new Map();
  const invoices = new Map();
  for (const row of rows) {
    const key = `${row.StockCode}@${row.UnitPrice}`;
    if (!goods.has(key)) goods.set(key, { name: row.Description, salePrice: row.UnitPrice, sold: 0 });
    goods.get(key).sold += Number(row.Quantity);
    invoices.set(row.InvoiceNo, [...(invoices.get(row.InvoiceNo) ?? []), [goods.get(key), row.Quantity]]);
  }

  await Promise.all(
    [...goods].map(async ([key, good]) => {
      const { name, salePrice } = good;
      good.product = await shop.addProduct({ name, salePrice, barcodes: [key], stock: String(RETAIL_STOCK) });
    }),
  );
  const sales = [];
  for (const lines of invoices.values()) {
    sales.push(
      await shop.sell(
        session,
        lines.map(([good, quantity]) => [good.product, quantity]),
      ),
    );
  }
  return { sales, products: [...goods.values()].map(({ product, sold }) => ({ ...product, sold })) };
}
