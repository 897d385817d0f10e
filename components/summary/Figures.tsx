import { useMemo, useState, type ReactElement } from 'react';
import { Card } from '@/components/ui/Card';
import { Sheet } from '@/components/ui/Dialog';
import { Grid } from '@/components/ui/Grid';
import { Empty } from '@/components/ui/Placeholders';
import type { DailySummary } from '@/domain/contract/summary';
import { HEADLINE_CASH, headlineSections } from '@/domain/summary/headline';
import type { Section } from '@/domain/summary/section';
import { sectionsOf } from '@/domain/summary/sections';
import { Headline } from './Headline';
import { RecordsSheet, type CellAddress } from './RecordsSheet';
import { HoursCard, Lines, SectionCard } from './SectionCard';
import { useWording } from './useWording';

export function Figures({ summary }: { summary: DailySummary }): ReactElement {
  const words = useWording();
  const [opened, setOpened] = useState<CellAddress>();
  const [cashShown, showCash] = useState(false);
  const sections = useMemo(() => sectionsOf(summary, words), [summary, words]);
  const unlisted = headlineSections(summary, words);
  const cash = cashShown && unlisted.find(({ key }) => key === HEADLINE_CASH);
  const hours = sections.find(({ key }) => key === 'hours');
  const split = hours ? sections.indexOf(hours) : sections.length;
  const cards = (some: Section[]) => (
    <Grid min={340} maxColumns={2}>
      {some.map((section) => (
        <SectionCard key={section.key} section={section} onOpen={setOpened} />
      ))}
    </Grid>
  );
  return (
    <>
      {summary.salesCount === 0 ? (
        <Card>
          <Empty
            compact={sections.length > 0}
            icon="stats-chart-outline"
            title={words.common('noSales')}
            message={words.t('noSalesHint')}
          />
        </Card>
      ) : (
        <Headline summary={summary} onOpen={setOpened} onOpenCash={() => showCash(true)} />
      )}
      {cards(sections.slice(0, split))}
      {hours && <HoursCard section={hours} onOpen={setOpened} />}
      {hours && cards(sections.slice(split + 1))}
      {cash && (
        <Sheet title={cash.title} hint={cash.notes?.[0]} onClose={() => showCash(false)}>
          <Lines
            section={cash}
            onOpen={(cell) => {
              showCash(false);
              setOpened(cell);
            }}
          />
        </Sheet>
      )}
      <RecordsSheet
        sections={[...sections, ...unlisted]}
        address={opened}
        onClose={() => setOpened(undefined)}
      />
    </>
  );
}
