import { randomUUID } from 'node:crypto';
import { internalCode } from '@/domain/barcodes';
import { HOUR } from '@/domain/day';

const LONG_NAME = 'Geleneksel Taş Baskı Erken Hasat Natürel Sızma Zeytinyağı 5 L Teneke, Hediye Kutulu';
const GOODS = [
  { name: 'Süt 1 L', salePrice: '42.50', costPrice: '31.00', stock: '14', criticalLevel: '8', vatRate: 1 },
  { name: 'Domates', unit: 'kg', salePrice: '39.90', costPrice: '25.00', stock: '18.250', vatRate: 1 },
  { name: 'Ekmek', salePrice: '15.00', stock: '1', vatRate: 1 },
  { name: LONG_NAME, salePrice: '123456.78', costPrice: '98000.00', stock: '12500', vatRate: 20 },
  { name: 'Çay 500 g', salePrice: '135.00', costPrice: '101.00', stock: '60', vatRate: 10 },
];

const post = (client, path, body) => client.post(path, { clientRef: randomUUID(), ...body });
const pay = (amounts) => Object.entries(amounts).map(([method, amount]) => ({ method, amount }));

/**
 * Fills a new shop with a made-up day that gives every screen something to show, long names and large amounts
 * included. The clock is left at that afternoon.
 */
export async function fillShop(shop) {
  const { admin, storeId } = shop;
  shop.setTime('2026-03-09T06:00:00Z');
  await shop.addStore('Organize Sanayi Bölgesi Toptan Satış Mağazası');
  await admin.put('/business', {
    receiptHeader: 'Örnek Cad. 1\nVergi no 0000000000',
    receiptFooter: 'Teşekkürler',
  });
  const cashier = await shop.addStaff('cashier');
  const { inviteCode } = await admin.post('/staff', {
    displayName: 'Test Manager With A Rather Long Double-Barrelled Name',
    email: 'a.rather.long.address.for.a.manager@example.com',
    role: 'manager',
    storeIds: [storeId],
  });
  const category = await admin.post('/categories', { name: 'Kahvaltılık ve Süt Ürünleri' });
  const products = [];
  for (const [index, goods] of GOODS.entries())
    products.push(
      await shop.addProduct({ ...goods, barcodes: [internalCode(index + 1)], categoryId: category.id }),
    );
  const [milk, tomatoes, bread, oil, tea] = products;
  const customer = await admin.post('/customers', {
    name: 'Test Gıda İnşaat Turizm Sanayi ve Ticaret Limited Şirketi',
    phone: '0500 000 00 00',
    creditLimit: '2000000.00',
  });
  await admin.post('/customers', { name: 'Test Customer' });

  const morning = await shop.openRegister('500.00', cashier);
  await shop.sell(morning, [[milk, '4']], { by: cashier, receiptNo: 'K9-0001' });
  shop.advance(2 * HOUR);
  await cashier.post(`/registers/${morning.id}/close`, { countedCash: '660.00' });
  shop.advance(HOUR);

  const session = await shop.openRegister('660.00', cashier);
  const sale = await shop.sell(
    session,
    [
      [oil, '10'],
      [milk, '3', '7.50'],
      [tomatoes, '0.750'],
    ],
    {
      by: cashier,
      receiptNo: 'K9-0002',
      customerId: customer.id,
      cartDiscount: '17.73',
      payments: pay({ credit: '1234000.00', card: '500.00', cash: '200.00' }),
    },
  );
  shop.advance(2 * HOUR);
  await shop.sell(session, [[bread, '2']], { receiptNo: 'K9-0003', payments: pay({ transfer: '30.00' }) });
  const mistake = await shop.sell(session, [[tea]], { receiptNo: 'K9-0004' });
  await post(admin, `/sales/${mistake.id}/void`, {});
  const money = { sessionId: session.id, method: 'cash' };
  await post(cashier, `/customers/${customer.id}/collections`, { ...money, amount: '15000.00' });
  await post(admin, '/cash-entries', {
    ...money,
    storeId,
    type: 'expense',
    category: 'Temizlik',
    amount: '420.00',
  });

  const refused = shop.saleBody(session, [[tea]], {
    receiptNo: 'K9-0005',
    customerId: customer.id,
    payments: pay({ credit: '135.00' }),
  });
  await cashier.post('/refused-items', {
    clientRef: refused.clientRef,
    kind: 'sale',
    storeId,
    madeBy: cashier.user.id,
    at: new Date(shop.clock()).toISOString(),
    amount: '135.00',
    path: '/sales',
    body: refused,
    errorCode: 'credit_limit_exceeded',
    errorMessage: 'Credit limit exceeded',
  });
  return {
    cashier,
    inviteCode,
    codes: products.map(({ barcodes }) => barcodes[0]),
    ids: { products: oil.id, stock: milk.id, customers: customer.id, history: sale.id },
  };
}
