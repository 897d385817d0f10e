import type { ReactElement } from 'react';
import { View } from 'react-native';
import { makeStyles, radius, space, TARGET, useTheme } from '@/theme';
import { Column } from './Flex';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface ToggleRowProps {
  label: string;
  hint?: string;
  value: boolean;
  onChange: (value: boolean) => void;
  /** A tick box picks things; a switch turns a setting on. */
  look?: 'tick' | 'switch';
  disabled?: boolean;
  testID?: string;
}

export function ToggleRow({
  label,
  hint,
  value,
  onChange,
  look = 'tick',
  ...rest
}: ToggleRowProps): ReactElement {
  const styles = useStyles();
  const { color } = useTheme();
  return (
    <Touchable
      role={look === 'tick' ? 'checkbox' : 'switch'}
      aria-checked={value}
      onPress={() => onChange(!value)}
      style={styles.row}
      {...rest}
    >
      {look === 'tick' && (
        <View style={[styles.box, value && styles.on]}>
          {value && <Icon name="checkmark" size={17} color={color.onFill} />}
        </View>
      )}
      <Column gap="none" grow>
        <Text>{label}</Text>
        {hint ? (
          <Text variant="caption" tone="muted">
            {hint}
          </Text>
        ) : null}
      </Column>
      {look === 'switch' && (
        <View style={[styles.track, value && styles.on]}>
          <View style={[styles.thumb, value && styles.thumbOn]} />
        </View>
      )}
    </Touchable>
  );
}

const useStyles = makeStyles(({ color }) => ({
  row: {
    minHeight: TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    borderRadius: radius.small,
  },
  box: {
    width: 24,
    height: 24,
    borderRadius: 7,
    borderWidth: 2,
    borderColor: color.outline,
    alignItems: 'center',
    justifyContent: 'center',
  },
  track: { width: 48, padding: 3, borderRadius: radius.round, backgroundColor: color.outline },
  thumb: { width: 22, height: 22, borderRadius: radius.round, backgroundColor: color.onFill },
  thumbOn: { alignSelf: 'flex-end' },
  on: { backgroundColor: color.brandFill, borderColor: color.brandFill },
}));
