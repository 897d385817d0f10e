import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Column, Row } from '@/components/ui/Flex';
import { QuantityField } from '@/components/ui/NumberField';
import { useBinding, type Bound } from '@/components/form/useBinding';
import { Text } from '@/components/ui/Text';
import type { SaleLine } from '@/domain/contract/sales';
import type { Milli } from '@/domain/quantity';
import type { RefundValues } from '@/domain/refund-form';
import { quantityLeft } from '@/domain/refunds';
import { useFormat } from '@/hooks/useFormat';
import { useStrings } from '@/hooks/useStrings';
import { commonStrings } from '@/locales/common';
import { refundStrings } from '@/locales/refunds';

export function ReturnLine({ line, ...bound }: Bound<RefundValues> & { line: SaleLine }): ReactElement {
  const t = useStrings(refundStrings);
  const common = useStrings(commonStrings);
  const format = useFormat();
  const { value, onChange, error, input } = useBinding<Milli | undefined, RefundValues>(bound);
  const name = line.nameSnapshot;
  const left = quantityLeft(line);
  const leftText = format.quantity(left, line.unit);
  return (
    <Row align="flex-start">
      <Column grow gap="none">
        <Text variant="strong">{name}</Text>
        <Text variant="caption" tone="muted">
          {t('left', { quantity: leftText })}
        </Text>
      </Column>
      <QuantityField
        {...input}
        hideLabel
        label={t('quantityOf', { name })}
        placeholder="0"
        unit={line.unit}
        value={value}
        onChange={onChange}
        error={(value ?? 0) > left ? t('atMost', { quantity: leftText }) : error}
        style={styles.quantity}
      />
      <Button
        look="pale"
        label={common('all')}
        spokenLabel={t('allOf', { name })}
        onPress={() => onChange(left)}
        style={styles.all}
      />
    </Row>
  );
}

const styles = StyleSheet.create({ quantity: { width: 116 }, all: { paddingHorizontal: 12 } });
