import { randomBytes, randomUUID } from 'node:crypto';
import { sql, type CreateTableBuilder } from 'kysely';
import type { Engine } from '@/api/db/engine';
import type { Db } from '@/api/db/tables';

interface Table {
  key?: string;
  /** Column names. A trailing ? allows null. */
  text: string;
  integers?: string;
  indexes?: string[];
  unique?: string[];
  clustered?: true;
  appendOnly?: true;
}

const TABLES: Record<string, Table> = {
  serverState: {
    key: 'id',
    text: 'epoch tokenSecret setupCode',
    integers: 'id version settingsVersion internalCodeCounter',
  },
  business: {
    key: 'id',
    text: 'id name currency timeZone scalePrefixes receiptHeader receiptFooter',
    integers: 'createdAt',
  },
  stores: { key: 'id', text: 'id name', integers: 'active' },
  staff: {
    key: 'id',
    text: 'id displayName email role storeIds passwordHash?',
    integers: 'active',
    unique: ['email'],
  },
  invitations: { key: 'codeHash', text: 'codeHash userId', integers: 'expiresAt' },
  refreshTokens: {
    key: 'tokenHash',
    text: 'tokenHash userId familyId parentHash?',
    integers: 'expiresAt',
    indexes: ['userId'],
  },
  tills: { key: 'id', text: 'id', integers: 'number', unique: ['number'] },
  clientRefs: {
    key: 'clientRef',
    text: 'clientRef kind recordId userId storeId? tillId?',
    integers: 'version',
    indexes: ['tillId version'],
  },
  categories: { key: 'id', text: 'id name nameKey', unique: ['nameKey'] },
  products: {
    key: 'id',
    text: 'id categoryId? name searchText barcodes unit state',
    integers: 'salePrice costPrice vatRate criticalLevel askPrice updatedAt version',
    indexes: ['version', 'searchText id', 'categoryId'],
  },
  barcodes: { key: 'key', text: 'key productId', indexes: ['productId'], clustered: true },
  formerPrices: { text: 'productId', integers: 'price? replacedAt', indexes: ['productId replacedAt'] },
  formerProducts: {
    text: 'productId name unit',
    integers: 'costPrice vatRate replacedAt version',
    indexes: ['productId replacedAt version'],
  },
  stockLevels: {
    key: 'storeId productId',
    text: 'storeId productId',
    integers: 'quantity lastCountAt? updatedAt version',
    clustered: true,
  },
  levelChanges: {
    key: 'version storeId productId',
    text: 'storeId productId',
    integers: 'version',
    clustered: true,
  },
  stockMovements: {
    key: 'id',
    text: 'id storeId productId reason origin? refId? note? userId',
    integers: 'delta counted? revenue cost at',
    indexes: ['storeId productId at reason delta revenue cost'],
    appendOnly: true,
  },
  registerSessions: {
    key: 'id',
    text: 'id storeId status openedBy closedBy? note',
    integers: 'openedAt openingFloat closedAt? countedCash? expectedAtClose?',
    indexes: ['storeId openedAt'],
  },
  registerOpenings: { key: 'id', text: 'id sessionId', integers: 'openedAt' },
  sales: {
    key: 'id',
    text: 'id clientRef receiptNo storeId sessionId? cashierId customerId?',
    integers: 'subtotal cartDiscount discountTotal total cost change createdAt receivedAt late stalePrice',
    indexes: ['storeId createdAt cashierId total discountTotal cost', 'receiptNo'],
    appendOnly: true,
  },
  saleLines: {
    key: 'saleId position',
    text: 'saleId id productId nameSnapshot unit',
    integers: 'position quantity unitPrice lineDiscount lineTotal netTotal cost vatRate',
    clustered: true,
    appendOnly: true,
  },
  refunds: {
    key: 'id',
    text: 'id saleId kind storeId sessionId userId note',
    integers: 'total at',
    indexes: ['saleId', 'storeId at'],
    appendOnly: true,
  },
  refundLines: {
    key: 'refundId position',
    text: 'refundId productId',
    integers: 'position quantity amount cost vatRate',
    clustered: true,
    appendOnly: true,
  },
  payments: {
    key: 'id',
    text: 'id kind storeId sessionId? saleId? refundId? customerId? method reversesId? userId',
    integers: 'amount at late',
    indexes: ['saleId', 'sessionId method kind amount', 'storeId kind at method amount'],
    appendOnly: true,
  },
  customers: {
    key: 'id',
    text: 'id name searchText phone taxNo note',
    integers: 'creditLimit? balance version',
    indexes: ['version', 'searchText id'],
  },
  ledgerEntries: {
    key: 'id',
    text: 'id customerId type refId? note userId',
    integers: 'amount at',
    indexes: ['customerId at'],
    appendOnly: true,
  },
  cashEntries: {
    key: 'id',
    text: 'id storeId sessionId? type category method note reversesId? userId',
    integers: 'amount at late',
    indexes: ['sessionId', 'storeId at'],
    appendOnly: true,
  },
  refusedItems: {
    key: 'clientRef',
    text: 'clientRef kind storeId userId body errorCode errorMessage settledBy? outcome? reason?',
    integers: 'amount at settledAt?',
    indexes: ['storeId at'],
  },
  auditLog: {
    key: 'id',
    text: 'id userId entity entityId label action changes',
    integers: 'at',
    indexes: ['entity id'],
    appendOnly: true,
  },
};

const namesIn = (list = ''): string[] => list.split(' ').filter(Boolean);

async function createTable(db: Db, schema: Engine['schema'], name: string, table: Table): Promise<void> {
  let builder: CreateTableBuilder<string, string> = db.schema.createTable(name);
  for (const [list, type] of [
    [table.text, schema.text],
    [table.integers, 'bigint'],
  ] as const) {
    for (const column of namesIn(list)) {
      builder = builder.addColumn(column.replace('?', ''), type, (c) =>
        column.endsWith('?') ? c : c.notNull(),
      );
    }
  }
  if (table.key) builder = builder.addPrimaryKeyConstraint(`${name}_key`, namesIn(table.key));
  for (const list of table.unique ?? [])
    builder = builder.addUniqueConstraint(`${name}_${list}`, namesIn(list));
  await (table.clustered ? schema.clustered(builder) : builder).execute();

  for (const columns of (table.indexes ?? []).map(namesIn)) {
    const index = [name, ...columns.slice(0, 3)].join('_');
    await db.schema.createIndex(index).on(name).columns(columns).execute();
  }
  if (table.appendOnly) await schema.appendOnly(db, name);
}

export async function createInitialSchema(db: Db, schema: Engine['schema']): Promise<void> {
  for (const [name, table] of Object.entries(TABLES)) await createTable(db, schema, name, table);

  await sql`create unique index "one_open_register" on "registerSessions" ("storeId") where status = 'open'`.execute(
    db,
  );
  for (const table of ['payments', 'cashEntries']) {
    await sql`create unique index ${sql.id(`${table}_reversed_once`)} on ${sql.id(table)} ("reversesId")
      where "reversesId" is not null`.execute(db);
  }

  await db
    .insertInto('serverState')
    .values({
      id: 1,
      version: 0,
      settingsVersion: 0,
      epoch: randomUUID(),
      tokenSecret: randomBytes(32).toString('base64url'),
      setupCode: randomBytes(6).toString('hex').toUpperCase(),
      internalCodeCounter: 0,
    })
    .execute();
}
