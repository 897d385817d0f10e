import type { ReactElement } from 'react';
import { View } from 'react-native';
import { makeStyles, radius, space, TARGET, useTheme } from '@/theme';
import type { ChoiceProps } from './choice';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** One choice among two to four, all in view. */
export function SegmentBar<Value>({
  label,
  options,
  value,
  onChange,
  testID,
}: ChoiceProps<Value>): ReactElement {
  const styles = useStyles();
  const { color } = useTheme();
  return (
    <View role="radiogroup" aria-label={label} style={styles.bar} testID={testID}>
      {options.map((option) => {
        const current = option.value === value;
        return (
          <Touchable
            key={String(option.value)}
            role="radio"
            aria-checked={current}
            onPress={() => onChange(option.value)}
            style={[styles.segment, current && styles.current]}
          >
            {option.icon && <Icon name={option.icon} size={17} color={current ? color.brand : color.muted} />}
            <Text variant="label" align="center" tone={current ? 'blue' : 'muted'} style={styles.label}>
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = makeStyles(({ color }) => ({
  bar: {
    flexDirection: 'row',
    gap: 2,
    padding: 3,
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: color.hairline,
    backgroundColor: color.card,
  },
  segment: {
    flexGrow: 1,
    flexShrink: 1,
    minHeight: TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: space.sm,
    borderRadius: radius.small,
    borderWidth: 1,
    borderColor: 'transparent',
  },
  current: { backgroundColor: color.brandPale, borderColor: color.brand },
  label: { flexShrink: 1 },
}));
