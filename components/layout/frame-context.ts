import { createContext, type ReactNode } from 'react';

/** What the frame adds to every Screen inside it. */
export interface FrameExtras {
  storeName?: string;
  /** Left out when the user has only one store. */
  onSwitchStore?: () => void;
  /** A strip under the header, such as the offline notice. */
  banner?: ReactNode;
}

export const FrameContext = createContext<FrameExtras & { sidebar?: boolean; tabs?: boolean }>({});
