import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import type { LabelPaperId } from '@/domain/labels/papers';
import { onUserOrStoreChange } from './account';

export interface LabelPick {
  productId: string;
  /** Undefined while its field is blank, and NaN while that is unreadable. */
  copies: number | undefined;
}

interface LabelJob {
  /** In the order picked. They outlast a print and a visit to another screen. */
  picks: LabelPick[];
  /** Remembered on this device. */
  paperId: LabelPaperId;
}

export const useLabelJob = create<LabelJob>()(
  persist((): LabelJob => ({ picks: [], paperId: 'a4-24' }), {
    name: 'labels',
    storage: createJSONStorage(() => AsyncStorage),
    partialize: ({ paperId }) => ({ paperId }),
  }),
);

onUserOrStoreChange(() => useLabelJob.setState({ picks: [] }));

const pickOf = (productId: string): LabelPick | undefined =>
  useLabelJob.getState().picks.find((pick) => pick.productId === productId);

export function setLabelCopies(productId: string, copies: number | undefined): void {
  useLabelJob.setState(({ picks }) => ({
    picks: pickOf(productId)
      ? picks.map((pick) => (pick.productId === productId ? { productId, copies } : pick))
      : [...picks, { productId, copies }],
  }));
}

export function addLabels(productId: string, copies: number): void {
  setLabelCopies(productId, (pickOf(productId)?.copies || 0) + copies);
}

/** Leaves the copies alone if it is already picked. */
export function includeInLabels(productId: string): void {
  if (!pickOf(productId)) setLabelCopies(productId, 1);
}

export function dropLabels(productId: string): void {
  useLabelJob.setState(({ picks }) => ({ picks: picks.filter((pick) => pick.productId !== productId) }));
}

export function replaceLabelPicks(picks: LabelPick[]): void {
  useLabelJob.setState({ picks });
}

export function chooseLabelPaper(paperId: LabelPaperId): void {
  useLabelJob.setState({ paperId });
}
