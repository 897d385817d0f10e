import { expect, test } from 'vitest';
import * as z from 'zod';
import * as field from '@/domain/contract/fields';
import { encoderOf } from './encode';

const schema = z.object({
  id: z.string(),
  code: z.string().max(3),
  unit: z.enum(['kg', 'piece']),
  rate: z.number(),
  late: z.boolean(),
  cost: field.money.optional(),
  at: field.instant.nullable(),
  lines: z.array(z.object({ quantity: field.positiveQuantity })),
  flows: z.record(z.string(), field.money),
});
const row = {
  id: 'a"]',
  code: 'abc',
  unit: 'kg' as const,
  rate: 18,
  late: false,
  cost: -1250,
  at: 1_700_000_000_000,
  lines: [{ quantity: 1500, secret: 1 }],
  flows: { cash: 5 },
  passwordHash: 'secret',
};
const encode = encoderOf(schema);

test.each([{}, { cost: undefined }, { at: null }, { lines: [] }])(
  'writes what Zod writes, with %j',
  (change) => {
    const json = JSON.stringify(encode({ ...row, ...change }));
    expect(json).toBe(JSON.stringify(schema.encode({ ...row, ...change })));
    expect(json).not.toContain('secret');
  },
);

test.each([
  { id: undefined },
  { code: 'long' },
  { unit: 'ton' },
  { rate: NaN },
  { late: 0 },
  { cost: null },
  { at: undefined },
  { lines: null },
  { lines: [null] },
  { lines: [{ quantity: 0 }] },
  { flows: { cash: '5' } },
])('fails on a misfit: %o', (change) => {
  expect(() => encode({ ...row, ...change })).toThrow('The reply does not fit its schema');
});
