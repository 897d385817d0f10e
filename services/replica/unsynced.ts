import type { OpenRegister } from '@/domain/contract/sync';
import { fromDecimalText } from '@/domain/fixed-point';
import { MONEY_PLACES, type Minor } from '@/domain/money';
import { QUANTITY_PLACES, type Milli } from '@/domain/quantity';
import { customerIdIn } from '@/services/queue/contents';
import type { QueueItem } from '@/services/queue/item';

interface WireSale {
  customerId?: string | null;
  lines: { productId: string; quantity: string }[];
  payments: { method: string; amount: string }[];
}

function add(totals: Map<string, number>, id: string, amount: number): void {
  const total = (totals.get(id) ?? 0) + amount;
  if (total === 0) totals.delete(id);
  else totals.set(id, total);
}

/** This till's writes that the replica's figures do not include yet, and what they add to those figures. */
export class Unsynced {
  readonly stock = new Map<string, Milli>();
  readonly balances = new Map<string, Minor>();
  private readonly counted = new Map<string, QueueItem>();
  /** Stored by the server, but after the last fetch began. */
  private readonly acknowledged = new Map<string, QueueItem>();
  /** In the figures already, though their replies have not arrived. */
  private included = new Set<string>();

  constructor(private readonly storeId: string | undefined) {}

  get includedRefs(): string[] {
    return [...this.included];
  }

  get opening(): OpenRegister | null {
    for (const { kind, storeId, ref, makerId, at, amount } of this.counted.values()) {
      if (kind === 'register' && storeId === this.storeId) {
        return { id: ref, openedBy: makerId, openedAt: at, openingFloat: amount };
      }
    }
    return null;
  }

  acknowledge(item: QueueItem): void {
    this.acknowledged.set(item.ref, item);
  }

  /** A fetch that begins now will include these. */
  acknowledgedRefs(): string[] {
    return [...this.acknowledged.keys()];
  }

  include(refs: readonly string[]): void {
    for (const ref of refs) this.included.add(ref);
  }

  /** Brings the totals in line with the queue, and says whether they moved. */
  reconcile(waiting: readonly QueueItem[]): boolean {
    const wanted = new Map<string, QueueItem>();
    const stillIncluded = new Set<string>();
    for (const item of waiting) {
      if (this.included.has(item.ref)) stillIncluded.add(item.ref);
      else wanted.set(item.ref, item);
    }
    for (const [ref, item] of this.acknowledged) {
      if (this.included.has(ref)) this.acknowledged.delete(ref);
      else wanted.set(ref, item);
    }
    this.included = stillIncluded;

    let moved = false;
    for (const [ref, item] of this.counted) if (!wanted.has(ref)) moved = this.count(item, -1);
    for (const [ref, item] of wanted) if (!this.counted.has(ref)) moved = this.count(item, 1);
    return moved;
  }

  private count(item: QueueItem, sign: 1 | -1): true {
    if (sign === 1) this.counted.set(item.ref, item);
    else this.counted.delete(item.ref);

    if (item.kind === 'collection') add(this.balances, customerIdIn(item) ?? '', -sign * item.amount);
    if (item.kind !== 'sale') return true;
    const { customerId, lines, payments } = item.body as unknown as WireSale;
    for (const { productId, quantity } of item.storeId === this.storeId ? lines : []) {
      add(this.stock, productId, -sign * fromDecimalText(quantity, QUANTITY_PLACES));
    }
    for (const { method, amount } of payments) {
      if (method === 'credit' && customerId)
        add(this.balances, customerId, sign * fromDecimalText(amount, MONEY_PLACES));
    }
    return true;
  }
}
