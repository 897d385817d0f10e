import { auditApi, type AuditedEntity, type AuditEntry } from '@/domain/contract/audit';
import type { Page } from '@/domain/contract/endpoint';
import { till } from '@/services/device';

export function fetchAuditPage(
  entity: AuditedEntity | undefined,
  cursor: string | undefined,
): Promise<Page<AuditEntry>> {
  return till.client.call(auditApi.list, { query: { entity, cursor, limit: 50 } });
}
