import Ionicons from '@expo/vector-icons/Ionicons';
import { memo, type ReactElement } from 'react';
import { useTheme } from '@/theme';

export type IconName = keyof typeof Ionicons.glyphMap;

interface Props {
  name: IconName;
  size?: number;
  color?: string;
}

/** Decoration only: the control around it carries the name. */
export const Icon = memo(function Icon({ name, size = 20, color }: Props): ReactElement {
  const theme = useTheme();
  return <Ionicons aria-hidden name={name} size={size} color={color ?? theme.color.text} />;
});
