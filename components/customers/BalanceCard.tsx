import { useState, type ReactElement } from 'react';
import { RegisterNeeded } from '@/components/cash/RegisterNeeded';
import { Badge } from '@/components/ui/Badge';
import { BigFigure } from '@/components/ui/BigFigure';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Column, Row } from '@/components/ui/Flex';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { Text } from '@/components/ui/Text';
import type { Minor } from '@/domain/money';
import { useFormat } from '@/hooks/useFormat';
import { useStrings } from '@/hooks/useStrings';
import { customerStrings } from '@/locales/customers';
import type { TillCustomer } from '@/services/replica/state';
import { useCan } from '@/stores/account';
import { useOpenRegister, useReplica } from '@/stores/replica';
import { AdjustBalanceSheet, MoneySheet } from './AccountSheets';
import { STANDING_ACCENT, standingOf } from './standing';

function LimitBar({ balance, limit }: { balance: Minor; limit: Minor }): ReactElement {
  const t = useStrings(customerStrings);
  const format = useFormat();
  const over = balance > limit;
  return (
    <Column gap="xs">
      <ProgressBar label={t('creditLimit')} value={balance} max={limit} accent={over ? 'red' : 'amber'} />
      <Row wrap justify="space-between">
        <Text variant="caption" tone={over ? 'red' : 'muted'}>
          {t(over ? 'overLimit' : 'creditLeft', { amount: format.money(Math.abs(limit - balance)) })}
        </Text>
        <Text variant="caption" tone="muted">
          {t('limitOf', { amount: format.money(limit) })}
        </Text>
      </Row>
    </Column>
  );
}

export function BalanceCard({ customer }: { customer: TillCustomer }): ReactElement {
  const t = useStrings(customerStrings);
  const format = useFormat();
  const register = useOpenRegister();
  const ready = useReplica((replica) => replica.ready);
  const mayAdjust = useCan('editCustomers');
  const mayPayOut = useCan('manageCash') && customer.balance < 0;
  const [action, setAction] = useState<'collect' | 'payOut' | 'adjust'>();
  const close = () => setAction(undefined);
  const { balance, creditLimit } = customer;
  const standing = standingOf(balance);

  return (
    <Card>
      <SectionTitle
        title={t('balance')}
        icon="wallet-outline"
        trailing={<Badge label={t(standing)} accent={STANDING_ACCENT[standing]} />}
      />
      <BigFigure variant="display" tone={STANDING_ACCENT[standing]} testID="customer-balance">
        {format.money(balance)}
      </BigFigure>
      {creditLimit === null ? (
        <Text variant="caption" tone="muted">
          {t('noCreditLimit')}
        </Text>
      ) : (
        <LimitBar balance={balance} limit={creditLimit} />
      )}
      {ready && !register && <RegisterNeeded message={t('needsRegister')} />}
      <Button
        icon="cash-outline"
        label={t('collect')}
        disabled={!register}
        onPress={() => setAction('collect')}
      />
      {mayAdjust && (
        <Row>
          <Button grow size="small" look="outline" label={t('adjust')} onPress={() => setAction('adjust')} />
          {mayPayOut && (
            <Button
              grow
              size="small"
              look="outline"
              label={t('payOut')}
              disabled={!register}
              onPress={() => setAction('payOut')}
            />
          )}
        </Row>
      )}
      {action === 'adjust' && <AdjustBalanceSheet customer={customer} onClose={close} />}
      {action && action !== 'adjust' && <MoneySheet way={action} customer={customer} onClose={close} />}
    </Card>
  );
}
