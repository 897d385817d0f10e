import type { ReactElement } from 'react';
import { View } from 'react-native';
import { FormMoney } from '@/components/form/fields';
import { Chip } from '@/components/ui/Chip';
import { Row } from '@/components/ui/Flex';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { IconTile } from '@/components/ui/IconTile';
import { METHOD_LOOK } from '@/components/ui/meanings';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import type { Minor } from '@/domain/money';
import { METHODS, paidBy, type Method } from '@/domain/payments';
import { dueIn, suggestedNotes } from '@/domain/tender';
import { useFormat } from '@/hooks/useFormat';
import { useStrings } from '@/hooks/useStrings';
import { commonStrings } from '@/locales/common';
import { saleStrings } from '@/locales/sale';
import { makeStyles, radius, space, useLayout, useTheme } from '@/theme';
import type { Tender } from './useTender';

export function MethodTiles({ lines, choose }: Pick<Tender, 'lines' | 'choose'>): ReactElement {
  const common = useStrings(commonStrings);
  const styles = useStyles();
  const { color } = useTheme();
  return (
    <Row role="group" aria-label={common('paymentMethod')} align="stretch">
      {METHODS.map((method) => {
        const used = lines.some((line) => line.method === method);
        return (
          <Touchable
            key={method}
            style={[styles.tile, used && styles.used]}
            onPress={() => choose(method)}
            testID={`method-${method}`}
          >
            <Icon name={METHOD_LOOK[method].icon} size={24} color={used ? color.brand : color.text} />
            <Text variant="label" align="center" tone={used ? 'blue' : 'main'}>
              {common(`method.${method}`)}
            </Text>
          </Touchable>
        );
      })}
    </Row>
  );
}

export function PaymentLineRow({ tender, method }: { tender: Tender; method: Method }): ReactElement {
  const t = useStrings(saleStrings);
  const label = useStrings(commonStrings)(`method.${method}`);
  const styles = useStyles();
  return (
    <View style={styles.line}>
      <IconTile {...METHOD_LOOK[method]} />
      <Text aria-hidden variant="strong" style={styles.name}>
        {label}
      </Text>
      <FormMoney
        form={tender.form}
        name={method}
        label={label}
        hideLabel
        style={styles.amount}
        // A phone's keyboard would cover the suggested notes.
        autoFocus={useLayout().wide}
        onSubmitEditing={tender.confirm}
        testID={`amount-${method}`}
      />
      {tender.lines.length > 1 && (
        <IconButton
          icon="close"
          label={t('removeMethod', { method: label })}
          onPress={() => tender.remove(method)}
        />
      )}
    </View>
  );
}

export function SuggestedNotes({ tender, total }: { tender: Tender; total: Minor }): ReactElement | null {
  const t = useStrings(saleStrings);
  const { money } = useFormat();
  const due = dueIn('cash', total, tender.lines);
  if (due === 0 || !tender.lines.some(({ method }) => method === 'cash')) return null;
  return (
    <Row wrap role="radiogroup" aria-label={t('handedOver')}>
      {[due, ...suggestedNotes(due)].map((sum) => (
        <Chip
          key={sum}
          grow
          role="radio"
          label={sum === due ? t('exact') : money(sum).replace(/[.,]00$/, '')}
          selected={paidBy('cash', tender.lines) === sum}
          onPress={() => tender.setAmount('cash', sum)}
        />
      ))}
    </Row>
  );
}

const useStyles = makeStyles(({ color }) => ({
  tile: {
    flex: 1,
    minHeight: 68,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: color.hairline,
    backgroundColor: color.card,
  },
  used: { borderWidth: 2, borderColor: color.brand, backgroundColor: color.brandPale },
  line: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    padding: space.sm,
    paddingLeft: space.lg,
    borderBottomWidth: 1,
    borderColor: color.hairline,
  },
  name: { minWidth: 64 },
  amount: { flex: 1, maxWidth: 240, marginLeft: 'auto' },
}));
