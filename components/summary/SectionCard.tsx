import { Fragment, useState, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Badge, Dot } from '@/components/ui/Badge';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { BarChart } from '@/components/ui/charts/BarChart';
import { ShareBar } from '@/components/ui/charts/ShareBar';
import { FactRow } from '@/components/ui/FactRow';
import { Column, Row, Rule } from '@/components/ui/Flex';
import { METHOD_LOOK } from '@/components/ui/meanings';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { cellText, isZero, totalBehind, type Line, type Section } from '@/domain/summary/section';
import { space, TARGET } from '@/theme';
import type { CellAddress } from './RecordsSheet';
import { useWording } from './useWording';

const CHARACTER_WIDTH = 9.5;
const LEAST_LABEL_WIDTH = 130;

interface Props {
  section: Section;
  onOpen: (cell: CellAddress) => void;
}

const amountOf = ({ cells: [cell] }: Line): number =>
  typeof cell?.value === 'object' && 'money' in cell.value ? cell.value.money : 0;

/** A table where the columns fit, and otherwise each further column on a line of its own. */
export function Lines({ section, onOpen }: Props): ReactElement {
  const { t, format } = useWording();
  const { fontScale } = useWindowDimensions();
  const [width, setWidth] = useState(0);
  const { columns = [], lines } = section;
  const widths = columns.map((name, column) => {
    const texts = lines.map(({ cells }) => (cells[column] ? cellText(cells[column], format) : ''));
    return Math.max(name.length * 0.8, ...texts.map((text) => text.length)) * CHARACTER_WIDTH * fontScale;
  });
  const asTable =
    columns.length > 0 && widths.reduce((sum, one) => sum + one + space.sm, LEAST_LABEL_WIDTH) <= width;
  const idOf = (line: Line, column: number) => `${section.key}-${line.key}${column > 0 ? `-${column}` : ''}`;
  const opener = (line: Line, column: number) =>
    totalBehind(line.cells[column]) && (() => onOpen({ section: section.key, line: line.key, column }));

  const stacked = (line: Line) =>
    line.cells.map((cell, column) => {
      const shared = {
        value: cellText(cell, format),
        onPress: opener(line, column),
        testID: idOf(line, column),
      };
      if (column > 0) {
        return isZero(cell) ? null : (
          <View key={column} style={styles.indented}>
            <FactRow label={columns[column] ?? ''} tone="muted" {...shared} />
          </View>
        );
      }
      const dot = line.method && METHOD_LOOK[line.method].accent;
      return (
        <View key={column} style={styles.line}>
          <FactRow
            label={line.label}
            hint={line.hint}
            strong={line.total || Boolean(line.mood)}
            tone={line.mood}
            dot={dot}
            {...shared}
          />
        </View>
      );
    });

  const tabled = (line: Line) => (
    <Row style={styles.line}>
      {line.method && <Dot accent={METHOD_LOOK[line.method].accent} size={9} />}
      <Column gap="none" grow>
        <Text numberOfLines={2}>{line.label}</Text>
        {line.hint ? (
          <Text variant="caption" tone="muted">
            {line.hint}
          </Text>
        ) : null}
      </Column>
      {line.cells.map((cell, column) => {
        const value = cellText(cell, format);
        const onPress = opener(line, column);
        const style = [styles.line, { minWidth: widths[column] }];
        const text = (
          <Text numeric align="right" variant={column === 0 ? 'strong' : 'body'} testID={idOf(line, column)}>
            {column > 0 && isZero(cell) ? '—' : value}
          </Text>
        );
        const label = t('showRecords', { label: `${line.label}, ${columns[column]}`, value });
        return onPress ? (
          <Touchable key={column} aria-label={label} onPress={onPress} style={style}>
            {text}
          </Touchable>
        ) : (
          <View key={column} style={style}>
            {text}
          </View>
        );
      })}
    </Row>
  );

  return (
    <View onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}>
      {asTable && (
        <Row justify="flex-end">
          {columns.map((name, column) => (
            <Text
              key={name}
              variant="caption"
              tone="muted"
              align="right"
              style={{ minWidth: widths[column] }}
            >
              {name}
            </Text>
          ))}
        </Row>
      )}
      {lines.map((line) => (
        <Fragment key={line.key}>
          {line.total && <Rule />}
          {asTable && line.cells.length > 1 ? tabled(line) : stacked(line)}
        </Fragment>
      ))}
    </View>
  );
}

export function SectionCard({ section, onOpen }: Props): ReactElement {
  const { title, notes, verdict, lines } = section;
  const shares = lines.flatMap((line) =>
    line.method ? [{ value: amountOf(line), accent: METHOD_LOOK[line.method].accent }] : [],
  );
  return (
    <Card testID={`summary-${section.key}`}>
      <SectionTitle
        title={title}
        hint={notes?.join('\n')}
        trailing={verdict && <Badge label={verdict.label} accent={verdict.mood} />}
      />
      {shares.length > 1 && <ShareBar parts={shares} />}
      <Lines section={section} onOpen={onOpen} />
    </Card>
  );
}

export function HoursCard({ section, onOpen }: Props): ReactElement {
  const { t, format } = useWording();
  const [listed, setListed] = useState(false);
  const points = section.lines.map((line) => ({
    label: line.label.slice(0, 2),
    title: `${line.label} · ${line.hint}`,
    value: amountOf(line),
  }));
  const toggle = (
    <Button
      look="text"
      size="small"
      label={t(listed ? 'hideList' : 'showList')}
      onPress={() => setListed(!listed)}
    />
  );
  return (
    <Card testID="summary-hours">
      <SectionTitle title={section.title} trailing={toggle} />
      <BarChart
        label={section.title}
        points={points}
        formatValue={format.money}
        onOpen={(index) => onOpen({ section: section.key, line: section.lines[index]!.key, column: 0 })}
      />
      {listed && <Lines section={section} onOpen={onOpen} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  line: { minHeight: TARGET, justifyContent: 'center' },
  indented: { paddingLeft: space.lg },
});
