import { useState, type ReactElement } from 'react';
import { Column, Row } from '@/components/ui/Flex';
import { Grid } from '@/components/ui/Grid';
import { MoneyField, QuantityField } from '@/components/ui/NumberField';
import { SegmentBar } from '@/components/ui/SegmentBar';
import { Text } from '@/components/ui/Text';
import { denominationsOf } from '@/domain/denominations';
import type { Minor } from '@/domain/money';
import { ONE, type Milli } from '@/domain/quantity';
import { useFormat } from '@/hooks/useFormat';
import { useStrings } from '@/hooks/useStrings';
import { registerCloseStrings } from '@/locales/register-close';

interface Props {
  /** Undefined when blank, and NaN while something typed cannot be read. */
  value: Minor | undefined;
  onChange: (counted: Minor | undefined) => void;
  error?: string;
}

type Pieces = Record<Minor, Milli | undefined>;

function addUp(pieces: Pieces): Minor | undefined {
  const amounts = Object.entries(pieces).flatMap(([face, count]) =>
    count === undefined ? [] : [count < 0 ? NaN : Number(face) * (count / ONE)],
  );
  return amounts.length === 0 ? undefined : amounts.reduce((total, amount) => total + amount);
}

/** Counted cash, typed as one amount or added up from the notes and coins. */
export function CashCounter({ value, onChange, error }: Props): ReactElement {
  const t = useStrings(registerCloseStrings);
  const format = useFormat();
  const [way, setWay] = useState<'byTotal' | 'byPieces'>('byTotal');
  const [pieces, setPieces] = useState<Pieces>({});
  const count = (face: Minor, howMany: Milli | undefined) => {
    const next = { ...pieces, [face]: howMany };
    setPieces(next);
    onChange(addUp(next));
  };
  const options = (['byTotal', 'byPieces'] as const).map((option) => ({ value: option, label: t(option) }));
  return (
    <Column>
      <SegmentBar label={t('way')} options={options} value={way} onChange={setWay} />
      {way === 'byPieces' && (
        <Grid min={140} maxColumns={3}>
          {denominationsOf(format.currency).map((face) => (
            <Row key={face}>
              <Text variant="label" numeric style={{ minWidth: 58 }}>
                {format.money(face)}
              </Text>
              <QuantityField
                hideLabel
                unit="piece"
                keyboardType="number-pad"
                label={t('piecesOf', { amount: format.money(face) })}
                value={pieces[face]}
                onChange={(howMany) => count(face, howMany)}
                style={{ flex: 1 }}
              />
            </Row>
          ))}
        </Grid>
      )}
      <MoneyField
        label={t('counted')}
        value={value}
        onChange={onChange}
        error={error}
        testID="counted-cash"
      />
    </Column>
  );
}
