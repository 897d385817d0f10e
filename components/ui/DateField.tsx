import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';
import { useState, type ReactElement } from 'react';
import { Platform } from 'react-native';
import type { Day } from '@/domain/day';
import { useFormat } from '@/hooks/useFormat';
import { useTheme } from '@/theme';
import { Sheet } from './Dialog';
import { Field, useFieldStyles, type FieldProps } from './Field';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface DateFieldProps extends FieldProps {
  value: Day;
  onChange: (day: Day) => void;
  min?: Day;
  max?: Day;
  testID?: string;
}

export function DateField({ value, onChange, min, max, testID, ...field }: DateFieldProps): ReactElement {
  const frame = useFieldStyles();
  const { color, scheme } = useTheme();
  const format = useFormat();
  const [open, setOpen] = useState(false);
  // The picker works in the device's zone, so a day goes in and comes out as a local date.
  const picker = {
    mode: 'date' as const,
    value: parseISO(value),
    minimumDate: min ? parseISO(min) : undefined,
    maximumDate: max ? parseISO(max) : undefined,
    onValueChange: (_: unknown, date: Date) => {
      setOpen(false);
      onChange(lightFormat(date, 'yyyy-MM-dd'));
    },
  };
  const show = () => (Platform.OS === 'android' ? DateTimePickerAndroid.open(picker) : setOpen(true));
  return (
    <Field {...field}>
      <Touchable
        aria-label={`${field.label}: ${format.day(value)}`}
        onPress={show}
        style={[frame.box, Boolean(field.error) && frame.invalid]}
        testID={testID}
      >
        <Text style={frame.value}>{format.day(value)}</Text>
        <Icon name="calendar-outline" color={color.muted} />
      </Touchable>
      <Sheet open={open} title={field.label} onClose={() => setOpen(false)}>
        <DateTimePicker
          {...picker}
          display="inline"
          locale={format.language}
          themeVariant={scheme}
          style={{ alignSelf: 'center' }}
        />
      </Sheet>
    </Field>
  );
}
