import type { IconName } from '@/components/ui/Icon';
import type { HistoryItem } from '@/domain/contract/history';
import { isSafeMove, type RecordKind } from '@/domain/records';
import { joinWords } from '@/domain/words';
import { useStrings } from '@/hooks/useStrings';
import { commonStrings } from '@/locales/common';
import type { Accent } from '@/theme';

export const KIND_LOOK: Record<RecordKind, { icon: IconName; accent: Accent }> = {
  sale: { icon: 'receipt-outline', accent: 'blue' },
  void: { icon: 'close-circle-outline', accent: 'red' },
  return: { icon: 'arrow-undo-outline', accent: 'violet' },
  collection: { icon: 'wallet-outline', accent: 'teal' },
  payout: { icon: 'wallet-outline', accent: 'amber' },
  income: { icon: 'arrow-down-outline', accent: 'green' },
  expense: { icon: 'arrow-up-outline', accent: 'red' },
  toSafe: { icon: 'lock-closed-outline', accent: 'grey' },
  fromSafe: { icon: 'lock-open-outline', accent: 'grey' },
};

interface RecordWords {
  /** The receipt, customer or category that a record is about. */
  subject: (record: HistoryItem) => string;
  methods: (record: Pick<HistoryItem, 'methods'>) => string;
}

export function useRecordWords(): RecordWords {
  const common = useStrings(commonStrings);
  return {
    subject: (record) =>
      joinWords(record.receiptNo, record.customerName, !isSafeMove(record.kind) && record.category),
    methods: (record) => record.methods.map((method) => common(`method.${method}`)).join(' + '),
  };
}
