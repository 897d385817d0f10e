import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme, type Accent } from '@/theme';
import { Icon, type IconName } from './Icon';

interface Props {
  icon: IconName;
  accent?: Accent;
  size?: number;
}

export function IconTile({ icon, accent = 'blue', size = 42 }: Props): ReactElement {
  const { tint, mark } = useTheme().accent[accent];
  return (
    <View style={[styles.tile, { width: size, height: size, borderRadius: size / 3, backgroundColor: tint }]}>
      <Icon name={icon} size={Math.round(size * 0.48)} color={mark} />
    </View>
  );
}

const styles = StyleSheet.create({ tile: { alignItems: 'center', justifyContent: 'center' } });
