import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { DataTable, type TableColumn } from '@/components/ui/DataTable';
import type { ListRowProps } from '@/components/ui/ListRow';
import { Text, type Tone } from '@/components/ui/Text';
import { TitleCell } from '@/components/ui/TitleCell';
import { useFormat } from '@/hooks/useFormat';
import { useStrings } from '@/hooks/useStrings';
import { reportStrings } from '@/locales/reports';
import { columnWidth, space } from '@/theme';

export const ROWS_SHOWN = 100;
const DIGIT_WIDTH = 9.5;
/** Of the window, for each column of figures at the least. */
const FIGURE_SHARE = 0.09;

export interface TableRow extends Pick<ListRowProps, 'title' | 'subtitle'> {
  key: string;
  /** One for each heading after the first. */
  figures: { text: string; tone?: Tone; strong?: boolean }[];
  /** What stands for the figures where there is no room for columns. */
  phone: Partial<ListRowProps>;
}

export interface Table {
  headings: string[];
  rows: TableRow[];
}

function subjectOf({ title, subtitle }: TableRow): ReactElement {
  return <TitleCell title={title} subtitle={subtitle} />;
}

export function ReportTable({ table, rowCount }: { table: Table; rowCount: number }): ReactElement {
  const t = useStrings(reportStrings);
  const format = useFormat();
  const width = Math.min(useWindowDimensions().width, columnWidth.page);
  const { rows } = table;
  const [subject = '', ...headings] = table.headings;
  const figures = headings.map((title, index): TableColumn<TableRow> => ({
    key: title,
    title,
    numeric: true,
    // As wide as its longest figure, so that it is the names that give way.
    width: Math.max(
      width * FIGURE_SHARE,
      ...rows.map((row) => row.figures[index]!.text.length * DIGIT_WIDTH),
    ),
    strong: rows[0]?.figures[index]!.strong,
    tone: (row) => row.figures[index]!.tone,
    cell: (row) => row.figures[index]!.text,
  }));
  return (
    <DataTable<TableRow>
      inline
      items={rows}
      keyOf={(row) => row.key}
      columns={[{ key: 'subject', title: subject, cell: subjectOf }, ...figures]}
      phoneRow={({ title, subtitle, phone }) => ({ title, subtitle, ...phone, testID: 'report-row' })}
      footer={
        rowCount > rows.length ? (
          <Text variant="caption" tone="muted" align="center" style={styles.footer}>
            {t('partOnly', { shown: format.count(rows.length), all: format.count(rowCount) })}
          </Text>
        ) : undefined
      }
    />
  );
}

const styles = StyleSheet.create({ footer: { padding: space.lg } });
