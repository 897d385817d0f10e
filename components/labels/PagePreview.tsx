import { memo, useState, type ReactElement } from 'react';
import { View, type ViewStyle } from 'react-native';
import { PatternView } from '@/components/barcode/PatternView';
import { Text } from '@/components/ui/Text';
import { LINE_HEIGHT, type Box, type LabelDesign } from '@/domain/labels/design';
import { labelsPerPage, slotOn, type LabelPaper } from '@/domain/labels/papers';
import { makeStyles } from '@/theme';

const placed = ({ x, y, width, height }: Box, scale: number): ViewStyle => ({
  position: 'absolute',
  left: x * scale,
  top: y * scale,
  width: width * scale,
  height: height * scale,
});

const Label = memo(function Label({ design, scale }: { design: LabelDesign; scale: number }): ReactElement {
  const styles = useStyles();
  const { texts, symbol } = design;
  return (
    <>
      {texts.map((part, index) => (
        <View key={index} style={placed(part, scale)}>
          <Text
            align="center"
            allowFontScaling={false}
            numberOfLines={part.lines}
            style={[
              styles.ink,
              part.bold && styles.bold,
              { fontSize: part.fontSize * scale, lineHeight: part.fontSize * LINE_HEIGHT * scale },
            ]}
          >
            {part.text}
          </Text>
        </View>
      ))}
      <View style={placed(symbol, scale)}>
        <PatternView
          pattern={symbol.pattern}
          width={symbol.width * scale}
          height={symbol.height * scale}
          label={symbol.pattern.format}
        />
      </View>
    </>
  );
});

interface Props {
  paper: LabelPaper;
  labels: readonly LabelDesign[];
  /** Its name for screen readers. */
  name: string;
}

/** One page as it prints, as wide as there is room for, with the labels' edges drawn in. */
export function PagePreview({ paper, labels, name }: Props): ReactElement {
  const styles = useStyles();
  const [width, setWidth] = useState(0);
  const scale = width / paper.page.width;
  return (
    <View
      role="img"
      aria-label={name}
      testID="label-preview"
      style={[styles.page, { aspectRatio: paper.page.width / paper.page.height }]}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
    >
      {width > 0 &&
        Array.from({ length: labelsPerPage(paper) }, (_, index) => (
          <View key={index} style={[placed({ ...slotOn(paper, index), ...paper.label }, scale), styles.slot]}>
            {labels[index] && <Label design={labels[index]} scale={scale} />}
          </View>
        ))}
    </View>
  );
}

const useStyles = makeStyles(({ color }) => ({
  page: { width: '100%', backgroundColor: color.paper, boxShadow: `0 0 0 1px ${color.outline}` },
  slot: { borderRadius: 3, boxShadow: `inset 0 0 0 0.5px ${color.outline}` },
  ink: { color: color.ink },
  bold: { fontWeight: '700' },
}));
