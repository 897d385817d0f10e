import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { ChoiceProps } from '@/components/ui/choice';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { makeStyles, radius, space, TARGET, useTheme } from '@/theme';

/** A device preference. Without `worded` it shows only the icons. */
export function PillSwitch<Value extends string>({
  label,
  options,
  value,
  onChange,
  worded,
}: ChoiceProps<Value> & { worded?: boolean }): ReactElement {
  const styles = useStyles();
  const { color } = useTheme();
  return (
    <View role="radiogroup" aria-label={label} style={styles.pill}>
      {options.map((option) => {
        const current = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-label={option.label}
            aria-checked={current}
            onPress={() => onChange(option.value)}
            style={[styles.choice, worded && styles.worded, current && styles.current]}
          >
            {option.icon && <Icon name={option.icon} size={17} color={current ? color.brand : color.muted} />}
            {worded && (
              <Text variant="label" tone={current ? 'blue' : 'muted'} maxFontSizeMultiplier={1.2}>
                {option.label}
              </Text>
            )}
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = makeStyles(({ color }) => ({
  pill: { flexDirection: 'row', borderRadius: radius.round, backgroundColor: color.inset },
  choice: {
    minWidth: TARGET,
    height: TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    borderRadius: radius.round,
    borderWidth: 3,
    borderColor: color.inset,
  },
  worded: { flexGrow: 1, paddingHorizontal: space.md },
  current: { backgroundColor: color.card },
}));
