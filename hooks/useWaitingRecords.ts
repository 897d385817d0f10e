import { useMemo } from 'react';
import type { HistoryFilter, HistoryItem } from '@/domain/contract/history';
import { recordMatches } from '@/domain/records';
import { recordIn } from '@/services/queue/records';
import { useCan, useUser } from '@/stores/account';
import { useBusiness } from '@/stores/business';
import { useQueue } from '@/stores/queue';
import { useReplica } from '@/stores/replica';

export type ListedRecord = HistoryItem & { waiting?: true };

const identityOf = ({ kind, userId, at, amount, receiptNo }: HistoryItem): string =>
  [kind, userId, amount, receiptNo ?? at].join();

/** This till's waiting records that fit the filter, newest first, less any that `stored` has after a lost reply. */
export function useWaitingRecords(
  filter: HistoryFilter,
  stored: readonly HistoryItem[] | undefined,
): ListedRecord[] {
  const waiting = useQueue((queue) => queue.waiting);
  const customers = useReplica((replica) => replica.customers);
  const timeZone = useBusiness((business) => business.timeZone);
  const user = useUser();
  const seesOthers = useCan('viewOthersRecords');
  const records = useMemo(() => waiting.flatMap((item) => recordIn(item) ?? []).reverse(), [waiting]);

  const known = new Set(stored?.map(identityOf));
  const allowed = seesOthers ? filter : { ...filter, cashierId: user.id };
  return records
    .filter((record) => recordMatches(record, allowed, timeZone) && !known.has(identityOf(record)))
    .map((record) => ({
      ...record,
      waiting: true,
      customerName: customers.get(record.customerId ?? '')?.name ?? null,
    }));
}
