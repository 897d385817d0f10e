import type { Html } from '@/domain/html';
import type { PrintOutcome } from './print-outcome';

const FRAME_ID = 'print-frame';

/** The frame stays until the next print, because some browsers read it after `print()` has returned. */
export function printPage(page: Html): Promise<PrintOutcome> {
  document.getElementById(FRAME_ID)?.remove();
  const focused = document.activeElement;
  const frame = document.createElement('iframe');
  frame.id = FRAME_ID;
  frame.tabIndex = -1;
  frame.ariaHidden = 'true';
  frame.style.cssText = 'position:fixed;width:0;height:0;border:0';
  frame.srcdoc = page.toString();

  return new Promise((resolve) => {
    const openDialog = (): void => {
      try {
        (frame.contentWindow as Window).print();
        resolve('handed-over');
      } catch {
        resolve('failed');
      }
      // Keys sent to the frame would never reach the scanner's listener.
      window.focus();
      if (focused instanceof HTMLElement) focused.focus();
    };
    // Called within `load`, Chromium prints later by itself, and drops the microtasks that are due meanwhile.
    frame.onload = () => setTimeout(openDialog);
    document.body.append(frame);
  });
}
