import { audit } from '@/api/audit/record';
import { route } from '@/api/http/route';
import { businessApi } from '@/domain/contract/business';
import { loadBusiness, settingsChanged } from './business';

export const businessRoutes = [
  route(businessApi.get, ({ database }) => database.read(loadBusiness)),

  route(businessApi.update, ({ database, actor, body }) =>
    database.write(async (tx) => {
      const before = await loadBusiness(tx.db);
      const scalePrefixes = [...new Set(body.scalePrefixes ?? before.scalePrefixes)].sort();
      const after = { ...before, ...body, scalePrefixes };
      await tx.db
        .updateTable('business')
        .set({ ...body, scalePrefixes: JSON.stringify(scalePrefixes) })
        .execute();
      await audit(tx, actor.id, {
        entity: 'settings',
        entityId: after.id,
        label: after.name,
        action: 'update',
        before,
        after,
      });
      await settingsChanged(tx);
      return after;
    }),
  ),
];
