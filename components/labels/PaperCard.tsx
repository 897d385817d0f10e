import { useState, type ReactElement } from 'react';
import { Card } from '@/components/ui/Card';
import { Row } from '@/components/ui/Flex';
import { IconButton } from '@/components/ui/IconButton';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { Select } from '@/components/ui/Select';
import { Text } from '@/components/ui/Text';
import { paginate, type LabelRun } from '@/domain/labels/document';
import { isRoll, LABEL_PAPERS, labelsPerPage, type LabelPaperId } from '@/domain/labels/papers';
import { useStrings } from '@/hooks/useStrings';
import { labelStrings } from '@/locales/labels';
import { chooseLabelPaper } from '@/stores/labels';
import { useLanguage } from '@/stores/preferences';
import { PagePreview } from './PagePreview';

/** The choice of paper, and the job's pages one at a time. */
export function PaperCard({
  paperId,
  runs,
}: {
  paperId: LabelPaperId;
  runs: readonly LabelRun[];
}): ReactElement {
  const t = useStrings(labelStrings);
  const decimalMark = useLanguage() === 'tr' ? ',' : '.';
  const [wanted, turnTo] = useState(1);
  const pages = paginate(runs, LABEL_PAPERS[paperId]);
  const page = Math.min(wanted, pages.length);
  const position = t('page', { page, pages: pages.length });

  const options = Object.entries(LABEL_PAPERS).map(([id, paper]) => ({
    value: id as LabelPaperId,
    label: t(isRoll(paper) ? 'roll' : 'sheet', {
      each: labelsPerPage(paper),
      size: `${paper.label.width} × ${paper.label.height}`.replaceAll('.', decimalMark),
    }),
  }));
  return (
    <Card>
      <Select
        label={t('paper')}
        hint={t('scaleHint')}
        options={options}
        value={paperId}
        onChange={chooseLabelPaper}
      />
      {page > 0 && (
        <>
          <SectionTitle
            title={t('preview')}
            trailing={
              <Row gap="xs">
                <IconButton
                  icon="chevron-back"
                  label={t('previousPage')}
                  disabled={page === 1}
                  onPress={() => turnTo(page - 1)}
                />
                <Text variant="label" tone="muted" numeric>
                  {position}
                </Text>
                <IconButton
                  icon="chevron-forward"
                  label={t('nextPage')}
                  disabled={page === pages.length}
                  onPress={() => turnTo(page + 1)}
                />
              </Row>
            }
          />
          <PagePreview paper={LABEL_PAPERS[paperId]} labels={pages[page - 1] ?? []} name={position} />
        </>
      )}
    </Card>
  );
}
