import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { makeStyles, space, useLayout, useTheme, type Accent } from '@/theme';
import { Icon, type IconName } from './Icon';
import { IconTile } from './IconTile';
import { Text, type Tone } from './Text';
import { Touchable } from './Touchable';

export interface ListRowProps {
  title: string;
  subtitle?: string;
  /** A note or an explanation, which is never cut short. */
  remark?: string;
  icon?: IconName;
  accent?: Accent;
  /** An amount or quantity at the far end. */
  value?: string;
  valueTone?: Tone;
  /** Under the value: a line of text, or a badge. */
  detail?: ReactNode;
  /** Buttons of their own, beside the part that is pressed. */
  trailing?: ReactNode;
  chevron?: boolean;
  selected?: boolean;
  onPress?: () => void;
  testID?: string;
}

/** A ruled row, for a flush Card or a VirtualList. */
export function ListRow({
  title,
  subtitle,
  remark,
  icon,
  accent,
  value,
  valueTone,
  detail,
  trailing,
  chevron,
  selected,
  onPress,
  testID,
}: ListRowProps): ReactElement {
  const styles = useStyles();
  const { color } = useTheme();
  const { narrow } = useLayout();
  const content = (
    <>
      {icon && !narrow && <IconTile icon={icon} accent={accent} />}
      <View style={styles.words}>
        <Text variant="strong" numberOfLines={2}>
          {title}
        </Text>
        {subtitle ? (
          <Text variant="caption" tone="muted" numberOfLines={2}>
            {subtitle}
          </Text>
        ) : null}
        {remark ? <Text variant="caption">{remark}</Text> : null}
      </View>
      {value || detail ? (
        <View style={styles.figures}>
          {value ? (
            <Text variant="strong" numeric tone={valueTone}>
              {value}
            </Text>
          ) : null}
          {typeof detail === 'string' ? (
            <Text variant="caption" tone="muted" numeric>
              {detail}
            </Text>
          ) : (
            detail
          )}
        </View>
      ) : null}
      {chevron && <Icon name="chevron-forward" size={17} color={color.muted} />}
    </>
  );
  return (
    <View style={[styles.row, selected && styles.selected]} testID={testID}>
      {onPress ? (
        <Touchable
          onPress={onPress}
          style={styles.main}
          hoverStyle={!trailing && !selected && styles.hovered}
        >
          {content}
        </Touchable>
      ) : (
        <View style={styles.main}>{content}</View>
      )}
      {trailing ? <View style={styles.trailing}>{trailing}</View> : null}
      <View style={styles.rule} />
    </View>
  );
}

const useStyles = makeStyles(({ color }) => ({
  row: { flexDirection: 'row', alignItems: 'center', paddingTop: 1 },
  // Drawn just below the row, so that a card clips the last one instead of doubling its own border.
  rule: { position: 'absolute', left: 0, right: 0, bottom: -1, height: 1, backgroundColor: color.hairline },
  main: {
    flex: 1,
    minHeight: 60,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingVertical: 10,
  },
  words: { flex: 1 },
  figures: { alignItems: 'flex-end', gap: 2 },
  trailing: { flexDirection: 'row', alignItems: 'center', gap: space.xs, paddingRight: space.md },
  selected: {
    backgroundColor: color.brandPale,
    borderTopWidth: 1,
    borderTopColor: color.hairline,
    paddingTop: 0,
  },
  hovered: { backgroundColor: color.inset },
}));
