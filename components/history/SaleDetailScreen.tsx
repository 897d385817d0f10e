import { router, useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { RegisterNeeded } from '@/components/cash/RegisterNeeded';
import { Screen } from '@/components/layout/Screen';
import { PrintReceipt } from '@/components/receipt/PrintReceipt';
import { BigFigure } from '@/components/ui/BigFigure';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { FactRow } from '@/components/ui/FactRow';
import { Column, Row } from '@/components/ui/Flex';
import { Pending } from '@/components/ui/Placeholders';
import { StaleMarker } from '@/components/ui/StaleMarker';
import type { Refund, SaleDetail } from '@/domain/contract/history';
import { everythingLeft } from '@/domain/refunds';
import { joinWords } from '@/domain/words';
import { useFormat } from '@/hooks/useFormat';
import { useServerData } from '@/hooks/useServerData';
import { useStrings } from '@/hooks/useStrings';
import { commonStrings } from '@/locales/common';
import { historyStrings } from '@/locales/history';
import { refundStrings } from '@/locales/refunds';
import { fetchSale } from '@/repositories/history';
import { useCan, useStoreId } from '@/stores/account';
import { useOpenRegister, useReplica } from '@/stores/replica';
import { RecordFlags } from './RecordFlags';
import { RefundSheet } from './RefundSheet';
import { RefundCard, SaleLinesCard } from './SaleCards';

function SaleFacts({ sale }: { sale: SaleDetail }): ReactElement {
  const t = useStrings(historyStrings);
  const common = useStrings(commonStrings);
  const format = useFormat();
  return (
    <Card>
      <BigFigure variant="display">{format.money(sale.total)}</BigFigure>
      <RecordFlags record={sale} />
      <Column gap="none">
        <FactRow label={common('date')} value={format.dateTime(sale.createdAt)} />
        <FactRow label={t('cashier')} value={sale.cashierName} />
        {sale.customerName !== null && (
          <FactRow
            label={common('customer')}
            value={sale.customerName}
            onPress={() => router.push(`/customers/${sale.customerId}`)}
          />
        )}
      </Column>
      <PrintReceipt copy receipt={sale} cashierName={sale.cashierName} />
    </Card>
  );
}

function RefundButtons({
  sale,
  onChoose,
}: {
  sale: SaleDetail;
  onChoose: (kind: Refund['kind']) => void;
}): ReactElement {
  const t = useStrings(refundStrings);
  const ready = useReplica((replica) => replica.ready);
  const [register, storeId] = [useOpenRegister(), useStoreId()];
  // Another store's register is not known here, so the server answers for it.
  const closed = ready && !register && sale.storeId === storeId;
  return (
    <>
      {closed && <RegisterNeeded message={t('needsRegister')} />}
      <Row>
        <Button
          grow
          look="pale"
          icon="arrow-undo-outline"
          label={t('action.return')}
          disabled={closed}
          onPress={() => onChoose('return')}
        />
        <Button
          grow
          look="outline"
          icon="close-circle-outline"
          label={t('action.void')}
          disabled={closed}
          onPress={() => onChoose('void')}
        />
      </Row>
    </>
  );
}

export function SaleDetailScreen(): ReactElement {
  const t = useStrings(historyStrings);
  const { saleId } = useLocalSearchParams<{ saleId: string }>();
  const { data: sale, error, staleSince, refresh } = useServerData(['sale', saleId], () => fetchSale(saleId));
  const [refunding, setRefunding] = useState<Refund['kind']>();
  const refundable = useCan('refund') && sale && everythingLeft(sale.lines).length > 0;

  return (
    <Screen
      title={joinWords(t('kind.sale'), sale?.receiptNo)}
      subtitle={sale?.storeName}
      back="/history"
      width="form"
      onRefresh={refresh}
      footer={refundable && <RefundButtons sale={sale} onChoose={setRefunding} />}
    >
      <StaleMarker since={staleSince} onRetry={refresh} />
      {!sale && <Pending error={error} onRetry={refresh} />}
      {sale && (
        <>
          <SaleFacts sale={sale} />
          <SaleLinesCard sale={sale} />
          {sale.refunds.map((refund) => (
            <RefundCard key={refund.id} sale={sale} refund={refund} />
          ))}
          {refunding && <RefundSheet sale={sale} kind={refunding} onClose={() => setRefunding(undefined)} />}
        </>
      )}
    </Screen>
  );
}
