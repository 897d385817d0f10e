import type { ReactElement, ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { makeStyles, radius, space, TARGET, useTheme } from '@/theme';
import type { ChoiceProps } from './choice';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface Props {
  label: string;
  onPress: () => void;
  icon?: IconName;
  /** Leave it out for a chip that is a plain action. */
  selected?: boolean;
  role?: 'radio' | 'checkbox';
  /** Shows that it opens a list. */
  menu?: boolean;
  spokenLabel?: string;
  grow?: boolean;
  disabled?: boolean;
  testID?: string;
}

export function Chip({
  label,
  icon,
  selected,
  role = 'checkbox',
  menu,
  spokenLabel,
  grow,
  ...rest
}: Props): ReactElement {
  const styles = useStyles();
  const { color } = useTheme();
  return (
    <Touchable
      role={selected === undefined ? 'button' : role}
      aria-checked={selected}
      aria-label={spokenLabel}
      style={[styles.chip, selected && styles.selected, grow && styles.grow]}
      {...rest}
    >
      {icon && <Icon name={icon} size={17} color={selected ? color.onFill : color.text} />}
      <Text variant="label" tone={selected ? 'onFill' : 'main'} numberOfLines={1} style={styles.label}>
        {label}
      </Text>
      {menu && <Icon name="chevron-down" size={15} color={color.muted} />}
    </Touchable>
  );
}

interface RowProps<Value> extends ChoiceProps<Value> {
  /** Stretches a few chips across the width. */
  fill?: boolean;
  /** Wraps onto more lines rather than scroll sideways. */
  wrap?: boolean;
}

/** One choice among chips. */
export function ChipRow<Value>({
  label,
  options,
  value,
  onChange,
  fill,
  wrap,
  testID,
}: RowProps<Value>): ReactElement {
  const styles = useStyles();
  const group = (
    <View
      role="radiogroup"
      aria-label={label}
      style={[styles.row, wrap ? styles.wrap : styles.grow]}
      testID={testID}
    >
      {options.map((option) => (
        <Chip
          key={String(option.value)}
          role="radio"
          label={option.label}
          icon={option.icon}
          selected={option.value === value}
          grow={fill}
          onPress={() => onChange(option.value)}
        />
      ))}
    </View>
  );
  return wrap ? group : <ChipStrip>{group}</ChipStrip>;
}

/** One line of chips, which scrolls sideways when they do not fit. */
export function ChipStrip({ children }: { children: ReactNode }): ReactElement {
  const styles = useStyles();
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroller}
      contentContainerStyle={[styles.row, styles.grow]}
    >
      {children}
    </ScrollView>
  );
}

const useStyles = makeStyles(({ color }) => ({
  chip: {
    minHeight: TARGET,
    maxWidth: 280,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: space.lg,
    borderRadius: radius.round,
    borderWidth: 1,
    borderColor: color.hairline,
    backgroundColor: color.card,
  },
  selected: { backgroundColor: color.brandFill, borderColor: color.brandFill },
  label: { flexShrink: 1 },
  grow: { flexGrow: 1 },
  row: { flexDirection: 'row', gap: space.sm },
  wrap: { flexWrap: 'wrap' },
  scroller: { flexGrow: 0, flexShrink: 0, maxWidth: '100%' },
}));
