import { findDifferences } from '@/api/check';
import { moneyText } from '@/domain/money';
import { quantityText } from '@/domain/quantity';
import { withDatabase } from './data';
import type { Settings } from './settings';

/** Quoting keeps control characters in a name from reaching the terminal. */
const quoted = JSON.stringify;

export async function checkCommand(settings: Settings): Promise<void> {
  const { levels, balances } = await withDatabase(settings, findDifferences);
  const lines = [
    ...levels.map(
      ({ productName, storeName, stored, recomputed }) =>
        `Stock of ${quoted(productName)} in ${quoted(storeName)} is ${quantityText(stored)}, ` +
        `but its movements add up to ${quantityText(recomputed)}.`,
    ),
    ...balances.map(
      ({ customerName, stored, recomputed }) =>
        `The balance of ${quoted(customerName)} is ${moneyText(stored)}, ` +
        `but the ledger adds up to ${moneyText(recomputed)}.`,
    ),
  ];
  console.log(lines.join('\n') || 'Every stock level matches its movements, and every balance its ledger.');
  if (lines.length > 0) process.exitCode = 1;
}
