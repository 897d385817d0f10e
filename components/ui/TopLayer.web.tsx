import type { ReactElement, ReactNode } from 'react';
import { createPortal } from 'react-dom';
import { space } from '@/theme';

/** Dialogs are drawn outside the app's root element, so what must cover them is too. */
export function TopLayer({ left, children }: { left: number; children: ReactNode }): ReactElement {
  return createPortal(
    <div
      style={{
        position: 'fixed',
        inset: `0 ${space.sm}px auto ${left}px`,
        margin: 'auto',
        maxWidth: 480,
        zIndex: 10_000,
      }}
    >
      {children}
    </div>,
    document.body,
  );
}
