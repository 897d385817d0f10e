import type { ReactNode } from 'react';
import { create } from 'zustand';

interface Overlays {
  /** Ids of the open dialogs and sheets, the topmost last. */
  open: string[];
  /** The pending confirm(). iOS shows a modal over another only if it is nested, so the topmost draws it. */
  question: ReactNode;
}

export const useOverlays = create<Overlays>(() => ({ open: [], question: null }));

/** Lets a screen's keyboard shortcuts stand down while something covers it. */
export function isOverlayOpen(): boolean {
  const { open, question } = useOverlays.getState();
  return open.length > 0 || question !== null;
}
