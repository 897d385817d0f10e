import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Column, Row } from '@/components/ui/Flex';
import { IconButton } from '@/components/ui/IconButton';
import { QuantityField } from '@/components/ui/NumberField';
import { Text } from '@/components/ui/Text';
import { toast } from '@/components/ui/Toast';
import { ONE } from '@/domain/quantity';
import { explain } from '@/domain/refusal';
import { useStrings } from '@/hooks/useStrings';
import { labelStrings } from '@/locales/labels';
import { takeInternalCode, updateProduct } from '@/repositories/products';
import { dropLabels, setLabelCopies } from '@/stores/labels';
import { currentLanguage } from '@/stores/preferences';
import { space } from '@/theme';
import type { LabelRow } from './useLabelRows';

function CreateBarcode({ productId }: { productId: string }): ReactElement {
  const t = useStrings(labelStrings);
  const [busy, setBusy] = useState(false);
  const create = async () => {
    setBusy(true);
    try {
      await updateProduct(productId, { barcodes: [await takeInternalCode()] });
    } catch (error) {
      toast.error(explain(error, currentLanguage()));
    }
    setBusy(false);
  };
  return <Button look="pale" size="small" label={t('createBarcode')} busy={busy} onPress={create} />;
}

export function PickedRow({ row: { product, copies, design, problem } }: { row: LabelRow }): ReactElement {
  const t = useStrings(labelStrings);
  const { id, name, barcodes } = product;
  return (
    <Row style={styles.row} testID="label-pick">
      <Column grow gap="none">
        <Text variant="strong" numberOfLines={2}>
          {name}
        </Text>
        <Text variant="caption" tone={problem ? 'red' : 'muted'} numberOfLines={2}>
          {problem ? t(problem) : `${design?.symbol.pattern.format} · ${barcodes[0]}`}
        </Text>
      </Column>
      {problem === 'noBarcode' ? (
        <CreateBarcode productId={id} />
      ) : (
        <QuantityField
          hideLabel
          unit="piece"
          keyboardType="number-pad"
          label={t('copiesOf', { name })}
          value={copies && copies * ONE}
          onChange={(quantity) => setLabelCopies(id, quantity && quantity / ONE)}
          style={styles.copies}
        />
      )}
      <IconButton icon="trash-outline" label={t('remove', { name })} onPress={() => dropLabels(id)} />
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: space.sm, paddingLeft: space.lg, paddingRight: space.xs },
  copies: { width: 76 },
});
