import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { makeStyles, radius, space, useLayout, useTheme } from '@/theme';
import { BigFigure } from './BigFigure';
import { Column } from './Flex';
import { Text } from './Text';

interface Props {
  /** The small line above. */
  lead?: string;
  /** The large amount or title. A bar holds its place while it is undefined. */
  figure: string | undefined;
  caption?: string;
  /** A button with the `inverse` look: below the text on a phone, beside it otherwise. */
  action?: ReactNode;
  /** Goes on the figure. */
  testID?: string;
}

/** The blue banner. Given to Screen as `hero`, it stays put while the page slides over it. */
export function Hero({ lead, figure, caption, action, testID }: Props): ReactElement {
  const styles = useStyles();
  const { gradient } = useTheme();
  const { phone } = useLayout();
  return (
    <LinearGradient
      colors={gradient.hero}
      start={{ x: 0, y: 0 }}
      end={{ x: 1, y: 1 }}
      style={[styles.hero, !phone && styles.across]}
    >
      <View style={[styles.disc, styles.large]} />
      <View style={[styles.disc, styles.small]} />
      <Column gap="xs" grow={!phone}>
        {lead ? (
          <Text variant="label" tone="onFillMuted" style={styles.line}>
            {lead}
          </Text>
        ) : null}
        <BigFigure variant="display" tone="onFill" testID={testID}>
          {figure}
        </BigFigure>
        {caption ? (
          <Text variant="label" tone="onFillMuted" style={styles.line}>
            {caption}
          </Text>
        ) : null}
      </Column>
      {action}
    </LinearGradient>
  );
}

const useStyles = makeStyles(({ color }) => ({
  hero: { padding: space.xxl, gap: space.lg, borderRadius: radius.dialog, overflow: 'hidden' },
  across: { flexDirection: 'row', alignItems: 'center' },
  line: { fontWeight: '500' },
  disc: { position: 'absolute', borderRadius: radius.round, backgroundColor: color.onFillVeil },
  large: { width: 220, height: 220, top: -130, right: -60 },
  small: { width: 110, height: 110, bottom: -70, right: 110 },
}));
