import { sql, type Expression, type SelectQueryBuilder } from 'kysely';
import type { Bit, Db, Tables } from '@/api/db/tables';
import type { Tally } from '@/domain/contract/registers';
import type { FigureQuery, FigureRecord } from '@/domain/contract/summary';
import type { Instant } from '@/domain/day';
import { SAFE_CATEGORY } from '@/domain/drawer';
import type { Minor } from '@/domain/money';
import type { EntryType } from '@/domain/records';
import { entriesIn, paymentsIn, refundsIn, salesIn, summed, unsettledIn, type Scope } from './sources';

/** What one row adds to a total. A record may have several, such as a sale with two lines of one VAT rate. */
export interface Part {
  /** The record's. */
  id: string;
  kind: FigureRecord['kind'];
  at: Instant;
  amount: Minor;
  userId: string;
  late: Bit;
  saleId: string | null;
  customerId: string | null;
  category: string | null;
  note: string | null;
}

export const PART_COLUMNS = [
  'id',
  'kind',
  'at',
  'userId',
  'late',
  'saleId',
  'customerId',
  'category',
  'note',
] as const;

export type Filters = Pick<FigureQuery, 'figure' | 'method' | 'productId' | 'vatRate'> & {
  /** The spellings of one category. */
  categories?: string[];
};
type Parts = SelectQueryBuilder<Tables, never, Part>;
/** A column's name, or an expression. */
type Column = string | Expression<unknown>;

const expressionOf = (column: Column | undefined): Expression<unknown> =>
  typeof column === 'string' ? sql.ref(column) : (column ?? sql`cast(null as text)`);
const negated = (column: Column): Column => sql`0 - (${expressionOf(column)})`;

function partsFrom<From extends keyof Tables>(
  query: SelectQueryBuilder<Tables, From, object>,
  columns: Partial<Record<keyof Part, Column>>,
): Parts {
  const selection = [...PART_COLUMNS, 'amount' as const].map((name) =>
    sql`${expressionOf(columns[name])}`.as(name),
  );
  return query.select(selection) as unknown as Parts;
}

const SALE = {
  id: 'sales.id',
  kind: sql.lit('sale'),
  at: 'sales.createdAt',
  userId: 'sales.cashierId',
  late: 'sales.late',
  saleId: 'sales.id',
  customerId: 'sales.customerId',
};
const REFUND = {
  id: 'refunds.id',
  kind: 'refunds.kind',
  at: 'refunds.at',
  userId: 'refunds.userId',
  late: sql.lit(0),
  saleId: 'refunds.saleId',
  note: 'refunds.note',
};
const PAYMENT = {
  at: 'at',
  amount: 'amount',
  userId: 'userId',
  late: 'late',
  saleId: 'saleId',
  customerId: 'customerId',
};
const SALE_PAYMENT = { ...PAYMENT, id: 'saleId', kind: sql.lit('sale') };
const COLLECTION = {
  ...PAYMENT,
  id: 'id',
  kind: sql`case when (amount > 0) = ("reversesId" is null) then 'collection' else 'payout' end`,
};
const ENTRY = {
  id: 'id',
  kind: sql`case when category <> ${sql.lit(SAFE_CATEGORY)} then type when type = 'income' then 'fromSafe' else 'toSafe' end`,
  at: 'at',
  amount: 'amount',
  userId: 'userId',
  late: 'late',
  category: 'category',
  note: 'note',
};

function selectParts(
  db: Db,
  scope: Scope,
  { figure, method, categories, productId, vatRate }: Filters,
): Parts[] {
  const byPayment = method !== undefined || scope.sessionIds !== undefined;
  const payments = (kind: Tables['payments']['kind']) =>
    paymentsIn(db, scope, kind).$if(method !== undefined, (query) => query.where('method', '=', method!));
  const entries = entriesIn(db, scope).$if(method !== undefined, (query) =>
    query.where(sql.ref('method'), '=', method),
  );

  const ofType = (type: EntryType, safe: boolean): Parts =>
    partsFrom(
      entries
        .where('type', '=', type)
        .where('category', safe ? '=' : '<>', SAFE_CATEGORY)
        .$if(categories !== undefined, (query) => query.where('category', 'in', categories!)),
      ENTRY,
    );

  function lines(sold: Column, refunded: Column): Parts[] {
    const chosen = sql<boolean>`${productId ? sql`"productId" = ${productId}` : sql`1 = 1`}
      and ${vatRate === undefined ? sql`1 = 1` : sql`"vatRate" = ${vatRate}`}`;
    return [
      partsFrom(salesIn(db, scope).innerJoin('saleLines', 'saleLines.saleId', 'sales.id').where(chosen), {
        ...SALE,
        amount: sold,
      }),
      partsFrom(refundsIn(db, scope).innerJoin('refundLines', 'refundId', 'refunds.id').where(chosen), {
        ...REFUND,
        amount: negated(refunded),
      }),
    ];
  }

  function late(inNoDrawer: boolean): Parts[] {
    const isLate = sql<boolean>`late = 1 ${inNoDrawer ? sql`and "sessionId" is null` : sql``}`;
    return [
      partsFrom(payments('sale').where(isLate), SALE_PAYMENT),
      partsFrom(payments('collection').where(isLate), COLLECTION),
      partsFrom(entries.where(isLate), {
        ...ENTRY,
        amount: sql`case when type = 'income' then amount else -amount end`,
      }),
    ];
  }

  switch (figure) {
    case 'sales':
      if (byPayment) return [partsFrom(payments('sale'), SALE_PAYMENT)];
      return [partsFrom(salesIn(db, scope), { ...SALE, amount: 'total' })];
    case 'discounts':
      return [
        partsFrom(salesIn(db, scope).where('discountTotal', '>', 0), { ...SALE, amount: 'discountTotal' }),
      ];
    case 'refunds':
      if (!byPayment) return [partsFrom(refundsIn(db, scope), { ...REFUND, amount: 'refunds.total' })];
      return [
        partsFrom(payments('refund').innerJoin('refunds', 'refunds.id', 'refundId'), {
          ...REFUND,
          amount: 'amount',
        }),
      ];
    case 'voids':
    case 'returns': {
      const refunds = refundsIn(db, scope).where('kind', '=', figure === 'voids' ? 'void' : 'return');
      return [partsFrom(refunds, { ...REFUND, amount: 'refunds.total' })];
    }
    case 'netSales':
      return lines('netTotal', 'amount');
    case 'costOfGoods':
      return lines('saleLines.cost', 'refundLines.cost');
    case 'grossProfit':
      return lines(sql`"netTotal" - "saleLines".cost`, sql`amount - "refundLines".cost`);
    case 'collections':
      return [partsFrom(payments('collection'), COLLECTION)];
    case 'income':
    case 'fromSafe':
      return [ofType('income', figure === 'fromSafe')];
    case 'expenses':
    case 'toSafe':
      return [ofType('expense', figure === 'toSafe')];
    case 'late':
    case 'takenAfterClosing':
      return late(figure === 'takenAfterClosing');
    case 'unsettled':
      return [
        partsFrom(unsettledIn(db, scope), {
          id: 'clientRef',
          kind: 'kind',
          at: 'at',
          amount: 'amount',
          userId: 'userId',
          late: sql.lit(0),
          note: 'errorMessage',
        }),
      ];
  }
}

export function partsOf(db: Db, scope: Scope, filters: Filters): Parts {
  return selectParts(db, scope, filters).reduce((all, more) => all.unionAll(more));
}

/** How many records a total has, and their sum. */
export function tallyOf(db: Db, scope: Scope, filters: Filters): Promise<Tally> {
  return db
    .selectFrom(partsOf(db, scope, filters).as('parts'))
    .select([sql<number>`count(distinct id)`.as('count'), summed('amount').as('total')])
    .executeTakeFirstOrThrow();
}
