import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { Day } from '@/domain/day';
import { PERIOD_PRESETS, periodOf, type Period } from '@/domain/periods';
import { useStrings } from '@/hooks/useStrings';
import { kitStrings } from '@/locales/kit';
import { ChipRow } from './Chip';
import { DateField } from './DateField';
import { Column, Row } from './Flex';

interface Props {
  value: Period;
  onChange: (period: Period) => void;
  /** In the business's time zone. */
  today: Day;
}

export function PeriodChips({ value, onChange, today }: Props): ReactElement {
  const t = useStrings(kitStrings);
  const options = [...PERIOD_PRESETS, 'custom' as const].map((preset) => ({
    value: preset,
    label: t(`period.${preset}`),
  }));
  // Moving one end past the other takes the other along.
  const setFrom = (from: Day) => onChange({ ...value, from, to: from > value.to ? from : value.to });
  const setTo = (to: Day) => onChange({ ...value, to, from: to < value.from ? to : value.from });
  return (
    <Column>
      <ChipRow
        label={t('period')}
        options={options}
        value={value.preset}
        onChange={(preset) => onChange(preset === 'custom' ? { ...value, preset } : periodOf(preset, today))}
      />
      {value.preset === 'custom' && (
        <Row>
          <DateField
            label={t('from')}
            value={value.from}
            max={today}
            onChange={setFrom}
            style={styles.date}
          />
          <DateField label={t('to')} value={value.to} max={today} onChange={setTo} style={styles.date} />
        </Row>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({ date: { flex: 1, maxWidth: 220 } });
