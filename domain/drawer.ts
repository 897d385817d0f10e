import { sumOf } from './fixed-point';
import type { Minor } from './money';

/** The reserved cash-entry category. An expense moves cash to the safe, and income brings it back. */
export const SAFE_CATEGORY = 'safe';

/** Which way each kind of cash flow moves the drawer, in the order that the sum is shown. */
export const CASH_FLOW_SIGNS = {
  cashSales: 1,
  cashRefunds: -1,
  cashCollections: 1,
  cashIncome: 1,
  cashExpenses: -1,
  fromSafe: 1,
  toSafe: -1,
} as const;

export type CashFlow = keyof typeof CASH_FLOW_SIGNS;
export type CashFlows = Record<CashFlow, Minor>;
export const CASH_FLOWS = Object.keys(CASH_FLOW_SIGNS) as CashFlow[];

export function noCashFlows(): CashFlows {
  return Object.fromEntries(CASH_FLOWS.map((flow) => [flow, 0])) as CashFlows;
}

export function expectedCashOf(openingFloat: Minor, flows: CashFlows): Minor {
  return CASH_FLOWS.reduce((cash, flow) => cash + CASH_FLOW_SIGNS[flow] * flows[flow], openingFloat);
}

interface SessionCash {
  storeId: string;
  openingFloat: Minor;
  flows: CashFlows;
  countedCash: Minor | null;
}

export interface DayCash {
  openingCash: Minor;
  cashFlows: CashFlows;
  addedBetweenSessions: Minor;
  removedBetweenSessions: Minor;
  expectedCash: Minor;
  countedCash: Minor | null;
  difference: Minor | null;
}

/** Follows each store's drawer through its register sessions, given in the order that they opened. */
export function followDrawers(sessions: readonly SessionCash[]): DayCash {
  const cashFlows = noCashFlows();
  const lastCounts = new Map<string, Minor | null>();
  let [openingCash, added, removed] = [0, 0, 0];
  for (const { storeId, openingFloat, flows, countedCash } of sessions) {
    const left = lastCounts.get(storeId) ?? null;
    if (left === null) openingCash += openingFloat;
    else if (openingFloat > left) added += openingFloat - left;
    else removed += left - openingFloat;
    for (const flow of CASH_FLOWS) cashFlows[flow] += flows[flow];
    lastCounts.set(storeId, countedCash);
  }
  const counts = [...lastCounts.values()];
  const expectedCash = expectedCashOf(openingCash + added - removed, cashFlows);
  const countedCash =
    counts.length === 0 || counts.includes(null) ? null : sumOf(counts, (count) => count ?? 0);
  return {
    openingCash,
    cashFlows,
    addedBetweenSessions: added,
    removedBetweenSessions: removed,
    expectedCash,
    countedCash,
    difference: countedCash === null ? null : countedCash - expectedCash,
  };
}
