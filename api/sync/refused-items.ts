import { audit } from '@/api/audit/record';
import { makerOf, requireStore } from '@/api/auth/actor';
import { fetchPage, mapPage } from '@/api/db/paging';
import { insertRows } from '@/api/db/statement';
import { route } from '@/api/http/route';
import { refusedItemsApi, type QueueKind } from '@/domain/contract/refused-items';
import { moneyText } from '@/domain/money';
import { notFound } from '@/domain/refusal';

export const refusedItemRoutes = [
  route(refusedItemsApi.report, async ({ database, actor, body: { path, body, madeBy, ...item } }) => {
    const { clientRef } = item;
    // Tills ask again until it is settled. Answering from a read keeps that from counting as a change.
    const known = await database.read((db) =>
      db.selectFrom('refusedItems').select('settledAt').where('clientRef', '=', clientRef).executeTakeFirst(),
    );
    if (known) return { settled: known.settledAt !== null };

    return database.write(async (tx) => {
      const userId = await makerOf(tx.db, actor, madeBy);
      const isIn = (table: 'clientRefs' | 'refusedItems'): Promise<unknown> =>
        tx.db.selectFrom(table).select('clientRef').where('clientRef', '=', clientRef).executeTakeFirst();
      if (item.errorCode !== 'client_ref_reused' && (await isIn('clientRefs'))) return { settled: true };
      if (await isIn('refusedItems')) return { settled: false };

      const unsettled = { settledAt: null, settledBy: null, outcome: null, reason: null };
      await insertRows(tx.db, 'refusedItems', [
        {
          ...item,
          ...unsettled,
          userId,
          at: Math.min(item.at, tx.now),
          body: JSON.stringify({ path, body }),
        },
      ]);
      tx.nudge(item.storeId);
      return { settled: false };
    });
  }),

  route(refusedItemsApi.list, ({ database, query }) =>
    database.read(async (db) => {
      const unsettled = db
        .selectFrom('refusedItems')
        .innerJoin('staff', 'staff.id', 'refusedItems.userId')
        .selectAll('refusedItems')
        .select('displayName as makerName')
        .where('storeId', '=', query.storeId)
        .where('settledAt', 'is', null);
      return mapPage(await fetchPage(unsettled, query, ['at', 'clientRef']), (row) => {
        const request: { path: string; body: Record<string, unknown> } = JSON.parse(row.body);
        return { ...row, ...request, kind: row.kind as QueueKind, madeBy: row.userId };
      });
    }),
  ),

  route(refusedItemsApi.discard, ({ database, actor, params, body: { reason } }) =>
    database.write(async (tx) => {
      const item = await tx.db
        .selectFrom('refusedItems')
        .selectAll()
        .where('clientRef', '=', params.id)
        .executeTakeFirst();
      if (!item) throw notFound();
      requireStore(actor, item.storeId);
      if (item.settledAt !== null) return null;

      await tx.db
        .updateTable('refusedItems')
        .set({ settledAt: tx.now, settledBy: actor.id, outcome: 'discarded', reason })
        .where('clientRef', '=', params.id)
        .execute();
      await audit(tx, actor.id, {
        entity: 'refusedItem',
        entityId: item.clientRef,
        label: `${moneyText(item.amount)} · ${item.errorMessage}`,
        action: 'delete',
        after: { reason },
      });
      tx.nudge(item.storeId);
      return null;
    }),
  ),
];
