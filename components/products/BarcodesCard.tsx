import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useBinding } from '@/components/form/useBinding';
import { ScanButton } from '@/components/scan/ScanButton';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Column, Row } from '@/components/ui/Flex';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { Text } from '@/components/ui/Text';
import { TextField } from '@/components/ui/TextField';
import { barcodeKey } from '@/domain/barcodes';
import { barcode } from '@/domain/contract/fields';
import { lastingCode, type ProductFormValues } from '@/domain/product-form';
import { explain } from '@/domain/refusal';
import type { Scan } from '@/domain/scan/scan';
import { useScanner } from '@/hooks/useScanner';
import { useStrings } from '@/hooks/useStrings';
import { productStrings } from '@/locales/products';
import { takeInternalCode } from '@/repositories/products';
import { signalScan } from '@/services/scanner/signal';
import { useLanguage } from '@/stores/preferences';
import { useReplica } from '@/stores/replica';
import { useTheme } from '@/theme';
import type { ProductEditor } from './useProductEditor';

export function BarcodesCard({ form, archivedClash }: ProductEditor): ReactElement {
  const t = useStrings(productStrings);
  const language = useLanguage();
  const { color } = useTheme();
  const scalePrefixes = useReplica((state) => state.settings?.business.scalePrefixes);
  const { input, ...list } = useBinding<string[], ProductFormValues>({ form, name: 'barcodes' });
  const typed = useBinding<string, ProductFormValues>({ form, name: 'typedCode' });
  const [generating, setGenerating] = useState(false);

  const refuse = (error: unknown) => form.setError('barcodes', { message: explain(error, language) });
  const add = (text: string): boolean => {
    const { data: code, error } = barcode.safeParse(text);
    const codes = form.getValues('barcodes');
    form.clearErrors('barcodes');
    if (error) refuse(error);
    else if (!codes.map(barcodeKey).includes(barcodeKey(code))) list.onChange([...codes, code]);
    return !error;
  };
  const addTyped = () => {
    if (typed.value.trim() && add(typed.value)) typed.onChange('');
  };
  const onScan = ({ code }: Scan) => {
    const weighed = form.getValues('unit') !== 'piece';
    signalScan(add(lastingCode(code, (weighed && scalePrefixes) || []).code) ? 'hit' : 'miss');
  };
  const generate = async () => {
    setGenerating(true);
    await takeInternalCode().then(add, refuse);
    setGenerating(false);
  };
  useScanner(onScan);

  return (
    <Card>
      <SectionTitle icon="barcode-outline" accent="violet" title={t('barcodes')} hint={t('barcodesHint')} />
      {list.value.length > 0 && (
        <Column gap="none">
          {list.value.map((code) => (
            <Row key={code} testID="product-barcode">
              <Icon name="barcode-outline" color={color.muted} />
              <Text variant="strong" numberOfLines={2} style={styles.code}>
                {code}
              </Text>
              <IconButton
                icon="close"
                label={t('removeCode', { code })}
                onPress={() => list.onChange(list.value.filter((other) => other !== code))}
              />
            </Row>
          ))}
        </Column>
      )}
      <TextField
        // A refusal of the list focuses this box, which brings the message into view.
        {...input}
        label={t('barcode')}
        value={typed.value}
        error={typed.error ?? list.error}
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        onChangeText={(text) => {
          form.clearErrors('barcodes');
          typed.onChange(text);
        }}
        onSubmitEditing={addTyped}
        trailing={
          <>
            {typed.value ? <IconButton icon="add" label={t('addCode')} onPress={addTyped} /> : null}
            <ScanButton onScan={onScan} />
          </>
        }
      />
      <Row wrap>
        {archivedClash && list.error ? (
          <>
            <Button size="small" label={t('takeOver')} onPress={archivedClash.takeOver} />
            <Button size="small" look="outline" label={t('restoreOther')} onPress={archivedClash.restore} />
          </>
        ) : (
          <Button
            size="small"
            look="pale"
            icon="sparkles-outline"
            label={t('generate')}
            busy={generating}
            onPress={generate}
          />
        )}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({ code: { flex: 1 } });
