import { expect, test, vi } from 'vitest';
import { strings } from './strings';
import { translator } from './translate';

const text = strings({
  en: { items_one: '{{count}} item', items_other: '{{count}} items', 'sold.out': '{{name}} is out' },
  tr: { items_one: '{{count}} kayıt', items_other: '{{count}} kayıt', 'sold.out': '{{name}} tükendi' },
});

test('plurals need no Intl.PluralRules', () => {
  vi.stubGlobal('Intl', {});
  const words = [0, 1, 2].map((count) => translator(text, 'en')('items', { count }));
  const turkish = translator(text, 'tr')('items', { count: 2 });
  vi.unstubAllGlobals();
  expect([...words, turkish]).toEqual(['0 items', '1 item', '2 items', '2 kayıt']);
});

test.each(['<M&M>', '$t(items_one)', '{{count}}', "$& $'"])('the name %s is shown as typed', (name) => {
  expect(translator(text, 'en')('sold.out', { name })).toBe(`${name} is out`);
});
