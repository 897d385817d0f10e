import { useMemo, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Dialog';
import { FactRow } from '@/components/ui/FactRow';
import { Column, Rule } from '@/components/ui/Flex';
import { Notice } from '@/components/ui/Notice';
import { Empty, Pending } from '@/components/ui/Placeholders';
import { TextField } from '@/components/ui/TextField';
import { VirtualList } from '@/components/ui/VirtualList';
import { LIMITS } from '@/domain/limits';
import { reviewOf, timeOf, valueOf, type StockSheet } from '@/domain/stock-sheet';
import { useFormat } from '@/hooks/useFormat';
import { useServerData } from '@/hooks/useServerData';
import { useStrings } from '@/hooks/useStrings';
import { commonStrings } from '@/locales/common';
import { sheetStrings } from '@/locales/stock-sheet';
import { fetchStandings } from '@/repositories/stock';
import { till } from '@/services/device';
import { useOnline } from '@/stores/replica';
import { changeSheet, type SheetSlot } from '@/stores/stock-sheets';
import { space } from '@/theme';
import { ReviewRow } from './ReviewRow';
import { SHEET_ICONS } from './SheetButtons';
import type { SheetSaver } from './useSheetSave';

interface Props {
  slot: SheetSlot;
  sheet: StockSheet;
  saver: SheetSaver;
  onClose: () => void;
}

/** What saving the sheet will change, from the server's figures. */
export function ReviewDialog({ slot, sheet, saver, onClose }: Props): ReactElement {
  const t = useStrings(sheetStrings);
  const common = useStrings(commonStrings);
  const format = useFormat();
  const online = useOnline();
  const { kind, storeId } = slot;
  const { lines, unconfirmed } = sheet;
  const [openedAt] = useState(till.now);
  const { data, error, refresh } = useServerData(
    ['stock', 'review', sheet.clientRef, openedAt, lines.length],
    () =>
      fetchStandings(
        storeId,
        lines.map((line) => ({ productId: line.product.id, at: timeOf(line, kind) })),
      ),
    { live: false, enabled: !unconfirmed },
  );
  const review = useMemo(() => data && reviewOf(lines, data, kind), [lines, data, kind]);
  const outcomes = review?.flatMap(({ outcome }) => outcome ?? []) ?? [];
  const value = valueOf(outcomes);
  const differing = outcomes.filter((outcome) => outcome.delta !== 0).length;
  const savable = outcomes.length === lines.length && (online || unconfirmed);

  const placeholder = () => {
    if (!online)
      return (
        <Empty icon="cloud-offline-outline" accent="amber" title={t('needsServer')} message={t('offline')} />
      );
    return <Pending error={error} onRetry={refresh} />;
  };
  return (
    <Sheet
      title={t(`reviewTitle.${kind}`)}
      hint={t(`reviewHint.${kind}`)}
      icon={SHEET_ICONS[kind]}
      scroll={false}
      onClose={onClose}
      testID="sheet-review"
      footer={
        <Button
          grow
          label={t(unconfirmed && !saver.saving ? 'sendAgain' : `save.${kind}`)}
          disabled={!savable}
          busy={saver.saving}
          onPress={saver.save}
        />
      }
    >
      <Rule />
      {review ? (
        <VirtualList
          bare
          items={review}
          keyOf={({ line }) => line.product.id}
          renderRow={(row) => <ReviewRow slot={slot} {...row} />}
        />
      ) : (
        <Column grow>{placeholder()}</Column>
      )}
      <Rule />
      <Column gap="sm" style={styles.totals}>
        {review && value !== undefined && (
          <FactRow
            strong
            label={
              kind === 'count'
                ? t('differing', { count: differing, total: lines.length })
                : t('products', { count: lines.length })
            }
            value={t('atCost', {
              amount: kind === 'count' ? format.signedMoney(value) : format.money(value),
            })}
            testID="sheet-value"
          />
        )}
        <TextField
          hideLabel
          label={common('note')}
          placeholder={t(`note.${kind}`)}
          maxLength={LIMITS.noteLength}
          readOnly={unconfirmed}
          value={sheet.note}
          onChangeText={(note) => void changeSheet(slot, { note })}
        />
        {review && !online && !saver.failure && (
          <Notice kind="warning" icon="cloud-offline-outline" message={t('offline')} />
        )}
        <Notice kind="error" message={saver.failure} />
      </Column>
    </Sheet>
  );
}

const styles = StyleSheet.create({ totals: { paddingHorizontal: space.lg, paddingVertical: space.sm } });
