import AsyncStorage from '@react-native-async-storage/async-storage';
import { useEffect } from 'react';
import { create } from 'zustand';
import {
  countBody,
  deliveryBody,
  withLine,
  withoutLine,
  type SheetKind,
  type SheetLine,
  type StockSheet,
} from '@/domain/stock-sheet';
import { saveCount, saveDelivery } from '@/repositories/stock';
import { till } from '@/services/device';
import { isRefused } from '@/services/http/failure';
import { watchOtherTabs } from '@/services/storage/other-tabs';
import { refuseUnsaved } from '@/services/storage/types';
import { useStoreId, useUser } from './account';

/** Each user has one sheet of each kind in each store. */
export interface SheetSlot {
  kind: SheetKind;
  storeId: string;
  key: string;
}

interface Held {
  /** Undefined until it has been read from the device. */
  sheet?: StockSheet;
  /** Why the device could not read or keep it. */
  failure?: unknown;
}

const useSheets = create<Record<string, Held>>(() => ({}));
const hold = (key: string, held: Held): void => useSheets.setState({ [key]: held });

const blankSheet = (): StockSheet => ({ clientRef: till.newId(), lines: [], note: '', unconfirmed: false });
const sheetFrom = (saved: string | null): StockSheet => (saved ? JSON.parse(saved) : blankSheet());

watchOtherTabs((key, saved) => key in useSheets.getState() && hold(key, { sheet: sheetFrom(saved) }));

export async function loadSheet(key: string): Promise<void> {
  try {
    const sheet = sheetFrom(await AsyncStorage.getItem(key));
    if (!useSheets.getState()[key]?.sheet) hold(key, { sheet });
  } catch (failure) {
    hold(key, { failure });
  }
}

export function useSheet(kind: SheetKind): Held & { slot: SheetSlot } {
  const storeId = useStoreId();
  const key = `sheet.${kind}.${storeId}.${useUser().id}`;
  useEffect(() => void loadSheet(key), [key]);
  return { ...useSheets((sheets) => sheets[key]), slot: { kind, storeId, key } };
}

/** Scans can come faster than renders, so each change starts from this. */
export function currentSheet({ key }: SheetSlot): StockSheet {
  return useSheets.getState()[key]!.sheet!;
}

/** Shows the change at once. If the device cannot keep it, the sheet lives on in memory and says so. */
export async function changeSheet(slot: SheetSlot, change: Partial<StockSheet>): Promise<void> {
  const { key } = slot;
  const sheet = { ...currentSheet(slot), ...change };
  hold(key, { sheet });
  try {
    await AsyncStorage.setItem(key, JSON.stringify(sheet)).catch(refuseUnsaved);
  } catch (failure) {
    hold(key, { sheet: currentSheet(slot), failure });
  }
}

/** Throws a refusal if the sheet cannot take the line. */
export function putLine(slot: SheetSlot, line: SheetLine): void {
  void changeSheet(slot, { lines: withLine(currentSheet(slot).lines, line, slot.kind) });
}

export function removeLine(slot: SheetSlot, productId: string): void {
  void changeSheet(slot, { lines: withoutLine(currentSheet(slot).lines, productId) });
}

export function clearSheet(slot: SheetSlot): Promise<void> {
  return changeSheet(slot, blankSheet());
}

export async function sendSheet(slot: SheetSlot): Promise<void> {
  await changeSheet(slot, { unconfirmed: true });
  const sheet = currentSheet(slot);
  try {
    await (slot.kind === 'count'
      ? saveCount(countBody(sheet, slot.storeId))
      : saveDelivery(deliveryBody(sheet, slot.storeId)));
  } catch (error) {
    if (isRefused(error)) await changeSheet(slot, { unconfirmed: false });
    throw error;
  }
  // Another tab may have finished this sheet and begun the next.
  if (currentSheet(slot).clientRef === sheet.clientRef) await clearSheet(slot);
}
