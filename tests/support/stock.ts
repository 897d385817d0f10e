import { MINUTE } from '@/domain/day';
import { testShop } from './api';

/** A shop on a still clock, with an open register and 10 of Milk, and shorthands for reading its stock. */
export async function stockShop() {
  const shop = await testShop({ now: '2026-03-10T09:00:00Z' });
  const { admin, storeId } = shop;
  const milk = await shop.addProduct({ stock: '10', costPrice: '18.00' });

  async function allPages(path) {
    const rows = [];
    for (let cursor = ''; cursor !== null;) {
      const page = await admin.send('GET', `${path}&cursor=${cursor}`);
      rows.push(...page.data);
      cursor = page.nextCursor;
    }
    return rows;
  }

  return {
    ...shop,
    milk,
    allPages,
    session: await shop.openRegister(),
    /** Moves the clock on a minute, and gives the new time. */
    tick() {
      shop.advance(MINUTE);
      return new Date(shop.clock()).toISOString();
    },
    level: async (product = milk) =>
      (await admin.get(`/stock?storeId=${storeId}&productId=${product.id}`))[0].quantity,
    movements: (product = milk, limit = 100) =>
      allPages(`/stock/movements?storeId=${storeId}&productId=${product.id}&limit=${limit}`),
    adjust: (body, by = admin) => by.post('/stock/adjust', { storeId, productId: milk.id, ...body }),
  };
}
