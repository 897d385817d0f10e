import { useEffect, useRef } from 'react';
import type { Scan } from '@/domain/scan/scan';
import { useScanner } from '@/hooks/useScanner';
import { till } from '@/services/device';
import { signalScan } from '@/services/scanner/signal';
import { carts } from '@/stores/cart';
import { takeScan } from './ring-up';

function isBusy(): boolean {
  const { loaded, checkout } = carts.state.getState();
  return !loaded || Boolean(checkout) || !till.replica.state.getState().ready;
}

function release(held: Scan[]): void {
  if (held.length === 0 || isBusy()) return;
  for (const scan of held.splice(0)) {
    if (till.replica.openRegister()) takeScan(scan);
    else signalScan('miss');
  }
}

/** Scans that come while the till is loading, or confirming the last sale, wait their turn. */
export function useSaleScans(): void {
  const held = useRef<Scan[]>([]);
  useScanner((scan) => {
    held.current.push(scan);
    release(held.current);
  });
  useEffect(() => {
    // After the change that woke it has been dealt with in full.
    const wake = () => void (held.current.length > 0 && setTimeout(() => release(held.current)));
    const stops = [carts.state.subscribe(wake), till.replica.state.subscribe(wake)];
    return () => stops.forEach((stop) => stop());
  }, []);
}
