import type { Tx } from '@/api/db/database';
import { newId } from '@/api/db/ids';
import { insertRows } from '@/api/db/statement';
import type { Tables } from '@/api/db/tables';
import type { AuditAction, AuditedEntity } from '@/domain/contract/audit';

export interface AuditEvent {
  entity: AuditedEntity;
  entityId: string;
  /** The record's name at the time. */
  label: string;
  action: AuditAction;
  /** Only the fields worth auditing, with money and quantities as integers. */
  before?: object;
  after?: object;
}

/** Logs who changed which fields from what to what. An update that changed nothing leaves no entry. */
export async function audit(tx: Tx, userId: string, ...events: AuditEvent[]): Promise<void> {
  const rows: Tables['auditLog'][] = [];
  for (const { before = {}, after = {}, ...event } of events) {
    const changes = Object.entries(after)
      .map(([field, to]) => ({
        field,
        from: (before as Record<string, unknown>)[field] ?? null,
        to: to ?? null,
      }))
      .filter(({ from, to }) => JSON.stringify(from) !== JSON.stringify(to));
    if (changes.length === 0 && event.action === 'update') continue;
    rows.push({ id: newId(), userId, ...event, changes: JSON.stringify(changes), at: tx.now });
  }
  await insertRows(tx.db, 'auditLog', rows);
}
