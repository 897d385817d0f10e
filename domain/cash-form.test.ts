import { expect, it } from 'vitest';
import { cashEntryForm, entryFrom } from './cash-form';
import { SAFE_CATEGORY } from './drawer';

const typed = { kind: 'expense', category: 'Rent', amount: 5000, method: 'cash', note: '', inDrawer: true };
const entry = (changes, sessionId) => entryFrom(cashEntryForm.parse({ ...typed, ...changes }), sessionId);

it('keeps an entry out of the drawer when the manager says so, or no register is open', () => {
  expect(entry({}, 'open')).toMatchObject({ type: 'expense', sessionId: 'open' });
  expect(entry({ inDrawer: false }, 'open')).toMatchObject({ outsideDrawer: true });
  expect(entry({}, undefined)).toMatchObject({ outsideDrawer: true });
});

it('makes a safe move cash from the drawer, with no category typed', () => {
  const move = { category: SAFE_CATEGORY, method: 'cash', sessionId: 'open' };
  expect(entry({ kind: 'toSafe', category: '' }, 'open')).toMatchObject({ ...move, type: 'expense' });
  expect(entry({ kind: 'fromSafe', method: 'card' }, 'open')).toMatchObject({ ...move, type: 'income' });
});

it('reports a missing amount and the reserved category together', () => {
  const { error } = cashEntryForm.safeParse({ ...typed, amount: undefined, category: ' Safe ' });
  expect(error.issues.map((issue) => issue.path[0]).sort()).toEqual(['amount', 'category']);
});
