import type { ReactElement, ReactNode } from 'react';
import { createPortal } from 'react-dom';

/** Dialogs are drawn outside the app's root element, so what must cover them is too. */
export function TopLayer({ children }: { children: ReactNode }): ReactElement {
  return createPortal(
    <div
      style={{
        position: 'fixed',
        inset: '0 0 auto',
        margin: 'auto',
        width: 'min(90%, 480px)',
        zIndex: 10_000,
      }}
    >
      {children}
    </div>,
    document.body,
  );
}
