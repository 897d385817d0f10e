import { useMemo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { fold, matchesWords, searchWords } from '@/domain/search';
import { useStrings } from '@/hooks/useStrings';
import { kitStrings } from '@/locales/kit';
import { radius, space, useLayout, useTheme } from '@/theme';
import { Chip } from './Chip';
import type { Choice, ChoiceProps } from './choice';
import { Sheet } from './Dialog';
import { Field, useFieldStyles, type FieldProps } from './Field';
import { Icon, type IconName } from './Icon';
import { Empty } from './Placeholders';
import { SearchBox } from './SearchBox';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { VirtualList } from './VirtualList';

const SEARCH_FROM = 9;

export interface SelectProps<Value> extends ChoiceProps<Value>, FieldProps {
  icon?: IconName;
  /** A chip for a row of filters, instead of a form field. */
  chip?: boolean;
  disabled?: boolean;
}

/** One choice among many, picked in a sheet. */
export function Select<Value>({
  options,
  value,
  onChange,
  icon,
  chip,
  disabled,
  testID,
  ...field
}: SelectProps<Value>): ReactElement {
  const t = useStrings(kitStrings);
  const frame = useFieldStyles();
  const { color } = useTheme();
  const [open, setOpen] = useState(false);
  const chosen = options.find((option) => option.value === value);
  const shown = chosen?.label ?? (chip ? field.label : t('choose'));
  const spokenLabel = `${field.label}: ${shown}`;
  const opener = { onPress: () => setOpen(true), disabled, testID };
  return (
    <>
      {chip ? (
        <Chip label={shown} spokenLabel={spokenLabel} icon={icon} menu {...opener} />
      ) : (
        <Field {...field}>
          <Touchable
            aria-label={spokenLabel}
            style={[frame.box, Boolean(field.error) && frame.invalid]}
            {...opener}
          >
            {icon && <Icon name={icon} color={color.muted} />}
            <Text tone={chosen ? 'main' : 'muted'} numberOfLines={1} style={frame.value}>
              {shown}
            </Text>
            <Icon name="chevron-down" size={17} color={color.muted} />
          </Touchable>
        </Field>
      )}
      {open && (
        <ChoiceSheet label={field.label} {...{ options, value, onChange }} onClose={() => setOpen(false)} />
      )}
    </>
  );
}

/** The sheet alone, for a choice opened from elsewhere. Render it only while it is open. */
export function ChoiceSheet<Value>({
  label,
  options,
  value,
  onChange,
  onClose,
}: ChoiceProps<Value> & { onClose: () => void }): ReactElement {
  const t = useStrings(kitStrings);
  const { wide } = useLayout();
  const { color } = useTheme();
  const [query, setQuery] = useState('');
  const folded = useMemo(() => options.map(({ label, hint }) => fold(`${label} ${hint ?? ''}`)), [options]);
  const words = searchWords(query);
  const matches = options.filter((_, index) => matchesWords(folded[index] ?? '', words));

  const keyOf = (option: Choice<Value>) => String(option.value);
  const renderRow = (option: Choice<Value>) => {
    const current = option.value === value;
    const pick = () => {
      onClose();
      onChange(option.value);
    };
    return (
      <Touchable
        role="radio"
        aria-checked={current}
        onPress={pick}
        style={[styles.option, { backgroundColor: current ? color.brandPale : color.card }]}
      >
        {option.icon && <Icon name={option.icon} color={current ? color.brand : color.muted} />}
        <View style={styles.words}>
          <Text variant={current ? 'strong' : 'body'} tone={current ? 'blue' : 'main'} numberOfLines={2}>
            {option.label}
          </Text>
          {option.hint ? (
            <Text variant="caption" tone="muted" numberOfLines={1}>
              {option.hint}
            </Text>
          ) : null}
        </View>
        {current && <Icon name="checkmark" color={color.brand} />}
      </Touchable>
    );
  };

  if (options.length < SEARCH_FROM) {
    return (
      <Sheet title={label} onClose={onClose}>
        <View role="radiogroup" aria-label={label}>
          {options.map((option) => (
            <View key={keyOf(option)}>{renderRow(option)}</View>
          ))}
        </View>
      </Sheet>
    );
  }
  return (
    <Sheet title={label} onClose={onClose} scroll={false}>
      <View style={styles.searchable}>
        <SearchBox label={t('searchChoices')} value={query} onChangeText={setQuery} autoFocus={wide} />
        <VirtualList
          bare
          items={matches}
          keyOf={keyOf}
          renderRow={renderRow}
          empty={<Empty compact icon="search" title={t('noMatch')} message={t('noMatchHint')} />}
        />
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  option: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.md,
    paddingVertical: space.xs,
    borderRadius: radius.control,
  },
  words: { flex: 1 },
  searchable: { flex: 1, gap: space.sm, paddingHorizontal: space.lg },
});
