import { useState, type ReactElement } from 'react';
import { Button } from '@/components/ui/Button';
import { DateField } from '@/components/ui/DateField';
import { Sheet } from '@/components/ui/Dialog';
import { Row } from '@/components/ui/Flex';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { shiftDay, type Day } from '@/domain/day';
import { makeStyles, radius, TARGET } from '@/theme';
import { useWording } from './useWording';

interface Props {
  day: Day;
  today: Day;
  onChange: (day: Day) => void;
}

export function DayStepper({ day, today, onChange }: Props): ReactElement {
  const { t, common, format } = useWording();
  const styles = useStyles();
  const [draft, setDraft] = useState<Day>();
  const shown =
    day === today
      ? common('today')
      : format.day(day, day.slice(0, 4) === today.slice(0, 4) ? 'short' : 'medium');
  const choose = (chosen: Day) => {
    setDraft(undefined);
    onChange(chosen);
  };
  return (
    <Row gap="none" style={styles.pill}>
      <IconButton icon="chevron-back" label={t('previousDay')} onPress={() => onChange(shiftDay(day, -1))} />
      <Touchable aria-label={t('chosenDay', { day: shown })} onPress={() => setDraft(day)} style={styles.day}>
        <Text variant="label">{shown}</Text>
      </Touchable>
      <IconButton
        icon="chevron-forward"
        label={t('nextDay')}
        disabled={day >= today}
        onPress={() => onChange(shiftDay(day, 1))}
      />
      {draft && (
        <Sheet
          title={t('chooseDay')}
          onClose={() => setDraft(undefined)}
          footer={
            <>
              <Button grow look="outline" label={common('today')} onPress={() => choose(today)} />
              <Button grow label={common('done')} onPress={() => choose(draft)} />
            </>
          }
        >
          <DateField label={common('date')} value={draft} max={today} onChange={setDraft} />
        </Sheet>
      )}
    </Row>
  );
}

const useStyles = makeStyles(({ color }) => ({
  pill: { borderRadius: radius.round, borderWidth: 1, borderColor: color.hairline },
  day: { minHeight: TARGET, minWidth: TARGET, alignItems: 'center', justifyContent: 'center' },
}));
