import type { ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { Text, type TextVariant } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useTheme } from '@/theme';
import type { Section } from './sections';

export interface MenuProps {
  sections: readonly Section[];
  current: Section | undefined;
  onOpen: (section: Section) => void;
}

interface Props {
  section: Section;
  label: string;
  current: boolean;
  onOpen: MenuProps['onOpen'];
  variant: TextVariant;
  iconSize: number;
  style: StyleProp<ViewStyle>;
}

export function SectionLink({
  section,
  label,
  current,
  onOpen,
  variant,
  iconSize,
  style,
}: Props): ReactElement {
  const { color } = useTheme();
  return (
    <Touchable
      {...(current && { 'aria-current': 'page' })}
      accessibilityState={{ selected: current }}
      onPress={() => onOpen(section)}
      style={style}
      testID={`nav-${section.key}`}
    >
      <Icon
        name={current ? section.icon : `${section.icon}-outline`}
        size={iconSize}
        color={current ? color.brand : color.muted}
      />
      <Text variant={variant} tone={current ? 'blue' : 'muted'} numberOfLines={1} maxFontSizeMultiplier={1.2}>
        {label}
      </Text>
    </Touchable>
  );
}
