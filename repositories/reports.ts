import { reportsApi, type ReportKey, type ReportOf, type ReportQuery } from '@/domain/contract/reports';
import { MINUTE } from '@/domain/day';
import { till } from '@/services/device';

/** Long reports take turns on the server, and giving up early would read as an outage. */
const TIMEOUT_MS = 2 * MINUTE;

export function fetchReport<Key extends ReportKey>(key: Key, query: ReportQuery): Promise<ReportOf<Key>> {
  const report: (typeof reportsApi)[ReportKey] = reportsApi[key];
  return till.client.call(report, { query, timeoutMs: TIMEOUT_MS }) as Promise<ReportOf<Key>>;
}
