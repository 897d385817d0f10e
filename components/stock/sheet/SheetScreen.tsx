import { useRef, useState, type ReactElement } from 'react';
import { Screen } from '@/components/layout/Screen';
import { CameraStrip } from '@/components/scan/CameraStrip';
import { ScanField, type ScanFieldHandle } from '@/components/scan/ScanField';
import { Button } from '@/components/ui/Button';
import { confirm } from '@/components/ui/confirm';
import { IconButton } from '@/components/ui/IconButton';
import { Notice } from '@/components/ui/Notice';
import { Pending } from '@/components/ui/Placeholders';
import { explain } from '@/domain/refusal';
import type { SheetKind, StockSheet } from '@/domain/stock-sheet';
import { useStrings } from '@/hooks/useStrings';
import { sheetStrings } from '@/locales/stock-sheet';
import { till } from '@/services/device';
import { useLanguage } from '@/stores/preferences';
import { useOnline, useReplica } from '@/stores/replica';
import { clearSheet, loadSheet, useSheet, type SheetSlot } from '@/stores/stock-sheets';
import { LineDialog } from './LineDialog';
import { ProductMatches } from './ProductMatches';
import { ReviewDialog } from './ReviewDialog';
import { SheetLines } from './SheetLines';
import { useSheetEntry } from './useSheetEntry';
import { useSheetSave } from './useSheetSave';

interface Props {
  slot: SheetSlot;
  sheet: StockSheet;
  /** Why the device could not keep the latest change. */
  failure: unknown;
}

function OpenSheet({ slot, sheet, failure }: Props): ReactElement {
  const t = useStrings(sheetStrings);
  const language = useLanguage();
  const online = useOnline();
  const field = useRef<ScanFieldHandle>(null);
  const [query, setQuery] = useState('');
  const [reviewing, setReviewing] = useState(false);
  const { editing, edit, pick } = useSheetEntry(slot);
  const saver = useSheetSave(slot);
  const { lines, unconfirmed } = sheet;

  const discard = () =>
    confirm({
      title: t('discardTitle'),
      message: unconfirmed ? t('discardUnconfirmed') : t('discardMessage', { count: lines.length }),
      confirmLabel: t('discard'),
      danger: true,
      action: () => clearSheet(slot),
    });
  const footer = unconfirmed ? (
    <>
      {!reviewing && <Notice kind="error" message={saver.failure} />}
      <Button label={t('sendAgain')} busy={saver.saving} onPress={saver.save} />
    </>
  ) : (
    <Button label={t('review', { count: lines.length })} onPress={() => setReviewing(true)} />
  );
  return (
    <Screen
      title={t(`title.${slot.kind}`)}
      back="/stock"
      width="form"
      scroll={false}
      actions={lines.length > 0 && <IconButton icon="trash-outline" label={t('discard')} onPress={discard} />}
      footer={lines.length > 0 && footer}
    >
      {Boolean(failure) && <Notice kind="error" message={explain(failure, language)} />}
      {unconfirmed ? (
        !saver.saving && <Notice kind="warning" message={t('unconfirmed')} testID="unconfirmed" />
      ) : (
        <>
          {!online && <Notice kind="warning" icon="cloud-offline-outline" message={t('offline')} />}
          {!query && <CameraStrip />}
          <ScanField ref={field} onSearch={setQuery} testID="sheet-scan" />
        </>
      )}
      {query && !unconfirmed ? (
        <ProductMatches query={query} onPick={(product) => pick(product, field.current?.clear())} />
      ) : (
        <SheetLines slot={slot} lines={lines} onEdit={unconfirmed ? undefined : edit} />
      )}
      {editing && <LineDialog slot={slot} line={editing} onClose={() => edit(undefined)} />}
      {reviewing && lines.length > 0 && (
        <ReviewDialog {...{ slot, sheet, saver }} onClose={() => setReviewing(false)} />
      )}
    </Screen>
  );
}

export function SheetScreen({ kind }: { kind: SheetKind }): ReactElement {
  const t = useStrings(sheetStrings);
  const { slot, sheet, failure } = useSheet(kind);
  const ready = useReplica((state) => state.ready);
  const catalogueFailure = useReplica((state) => (state.ready ? undefined : state.failure));
  if (sheet && ready) return <OpenSheet key={slot.key} {...{ slot, sheet, failure }} />;

  const error = failure ?? catalogueFailure;
  const retry = () => {
    till.retryNow();
    void loadSheet(slot.key);
  };
  return (
    <Screen title={t(`title.${kind}`)} back="/stock">
      <Pending error={error} onRetry={retry} />
    </Screen>
  );
}
