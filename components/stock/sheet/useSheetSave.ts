import { useRef, useState } from 'react';
import { goBack } from '@/components/layout/ScreenHeader';
import { toast } from '@/components/ui/Toast';
import { explain } from '@/domain/refusal';
import { useStrings } from '@/hooks/useStrings';
import { sheetStrings } from '@/locales/stock-sheet';
import { currentLanguage } from '@/stores/preferences';
import { currentSheet, sendSheet, type SheetSlot } from '@/stores/stock-sheets';

export interface SheetSaver {
  save(): Promise<void>;
  saving: boolean;
  failure: string | undefined;
}

export function useSheetSave(slot: SheetSlot): SheetSaver {
  const t = useStrings(sheetStrings);
  const [saving, setSaving] = useState(false);
  const [failure, setFailure] = useState<string>();
  const underWay = useRef(false);

  async function save(): Promise<void> {
    if (underWay.current) return;
    underWay.current = true;
    const count = currentSheet(slot).lines.length;
    setSaving(true);
    setFailure(undefined);
    try {
      await sendSheet(slot);
      toast.success(t(`saved.${slot.kind}`, { count }));
      goBack('/stock');
    } catch (error) {
      setFailure(explain(error, currentLanguage()));
    } finally {
      underWay.current = false;
      setSaving(false);
    }
  }
  return { save, saving, failure };
}
