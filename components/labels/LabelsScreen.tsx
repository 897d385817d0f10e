import { useLocalSearchParams } from 'expo-router';
import { useEffect, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Screen } from '@/components/layout/Screen';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { Pending } from '@/components/ui/Placeholders';
import { toast } from '@/components/ui/Toast';
import { usePrint } from '@/components/ui/usePrint';
import { labelDocument } from '@/domain/labels/document';
import { LABEL_PAPERS } from '@/domain/labels/papers';
import { LIMITS } from '@/domain/limits';
import { useFormat } from '@/hooks/useFormat';
import { useStrings } from '@/hooks/useStrings';
import { commonStrings } from '@/locales/common';
import { labelStrings } from '@/locales/labels';
import { POINTS_PER_MM } from '@/services/print-outcome';
import { includeInLabels, replaceLabelPicks, useLabelJob } from '@/stores/labels';
import { useReplica } from '@/stores/replica';
import { space, useLayout } from '@/theme';
import { PaperCard } from './PaperCard';
import { ProductPicker } from './ProductPicker';
import { useLabelRows, type LabelRow } from './useLabelRows';

export function LabelsScreen(): ReactElement {
  const t = useStrings(labelStrings);
  const common = useStrings(commonStrings);
  const { count } = useFormat();
  const { wide } = useLayout();
  const { productId } = useLocalSearchParams<{ productId?: string }>();
  const ready = useReplica((replica) => replica.ready);
  const failure = useReplica((replica) => replica.failure);
  const paperId = useLabelJob((job) => job.paperId);
  const paper = LABEL_PAPERS[paperId];
  const rows = useLabelRows(paper);
  const { print, printing } = usePrint();
  // The rows that went to a dialog which does not say whether it printed them.
  const [handedOver, setHandedOver] = useState<LabelRow[]>();

  useEffect(() => {
    if (productId) includeInLabels(productId);
  }, [productId]);

  const runs = rows.flatMap(({ design, copies, problem }) =>
    design && copies && !problem ? [{ design, copies }] : [],
  );
  const total = runs.reduce((sum, run) => sum + run.copies, 0);
  const tooMany = total > LIMITS.labelsPerJob;
  const refusal = tooMany
    ? t('tooMany', { limit: count(LIMITS.labelsPerJob), total: count(total) })
    : runs.length < rows.length
      ? t('fixFirst')
      : undefined;

  const send = async () => {
    const outcome = await print(labelDocument(runs, paper, common('section.labels')), {
      width: paper.page.width * POINTS_PER_MM,
      height: paper.page.height * POINTS_PER_MM,
    });
    setHandedOver(outcome === 'handed-over' ? rows : undefined);
  };
  const clear = () => {
    const { picks } = useLabelJob.getState();
    replaceLabelPicks([]);
    toast.info(t('cleared'), { label: common('undo'), onPress: () => replaceLabelPicks(picks) });
  };

  const footer = rows.length > 0 && (
    <>
      <Notice kind="warning" message={refusal} />
      <Notice message={handedOver === rows ? t('handedOver') : undefined} />
      <View style={[styles.buttons, wide && styles.atEnd]}>
        <Button look="outline" label={t('clear')} onPress={clear} />
        <Button
          testID="print-labels"
          icon="print-outline"
          grow={!wide}
          label={refusal ? common('print') : t('print', { count: total })}
          disabled={Boolean(refusal)}
          busy={printing}
          onPress={send}
        />
      </View>
    </>
  );
  return (
    <Screen title={common('section.labels')} footer={footer}>
      {ready ? (
        <View style={[styles.panes, wide && styles.sideBySide]}>
          <View style={wide && styles.pane}>
            <ProductPicker rows={rows} />
          </View>
          <View style={wide && styles.pane}>
            <PaperCard paperId={paperId} runs={tooMany ? [] : runs} />
          </View>
        </View>
      ) : (
        <Pending error={failure} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  panes: { gap: space.md },
  sideBySide: { flexDirection: 'row', gap: space.lg },
  pane: { flex: 1 },
  buttons: { flexDirection: 'row', gap: space.sm },
  atEnd: { justifyContent: 'flex-end' },
});
