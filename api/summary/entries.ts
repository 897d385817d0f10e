import type { Db } from '@/api/db/tables';
import type { DailySummary } from '@/domain/contract/summary';
import { sumOf } from '@/domain/fixed-point';
import type { Minor } from '@/domain/money';
import { kindOfEntry, type EntryKind } from '@/domain/records';
import { categoryKey } from '@/domain/search';
import { entriesIn, summed, type Scope } from './sources';

type EntryFigures = Pick<
  DailySummary,
  'income' | 'incomeByCategory' | 'expenses' | 'expensesByCategory' | 'toSafe' | 'fromSafe'
>;
type CategoryTotal = { category: string; total: Minor };

/** One line for all the spellings of a category, named by the first of them. */
function byCategory(spellings: CategoryTotal[]): CategoryTotal[] {
  const lines = new Map<string, CategoryTotal>();
  for (const { category, total } of spellings) {
    const line = lines.get(categoryKey(category));
    if (line) line.total += total;
    else lines.set(categoryKey(category), { category, total });
  }
  return [...lines.values()].sort((a, b) => b.total - a.total);
}

export async function entryFigures(db: Db, scope: Scope): Promise<EntryFigures> {
  const rows = await entriesIn(db, scope)
    .select(['type', 'category', summed('amount').as('total')])
    .groupBy(['type', 'category'])
    .orderBy('category')
    .execute();
  const ofKind = (kind: EntryKind) => rows.filter((row) => kindOfEntry(row) === kind);
  const totalOf = (kind: EntryKind): Minor => sumOf(ofKind(kind), (row) => row.total);
  return {
    income: totalOf('income'),
    incomeByCategory: byCategory(ofKind('income')),
    expenses: totalOf('expense'),
    expensesByCategory: byCategory(ofKind('expense')),
    toSafe: totalOf('toSafe'),
    fromSafe: totalOf('fromSafe'),
  };
}

/** The category as given, and every other way in which the scope's entries spell it. */
export async function spellingsIn(db: Db, scope: Scope, name: string): Promise<string[]> {
  const used = await entriesIn(db, scope).select('category').distinct().execute();
  return [
    name,
    ...used.map((row) => row.category).filter((other) => categoryKey(other) === categoryKey(name)),
  ];
}
