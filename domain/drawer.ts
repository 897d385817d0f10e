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
