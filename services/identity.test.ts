import { v7 } from 'uuid';
import { expect, it } from 'vitest';
import { nodePlatform } from '@/tests/support/device';
import { nextReceiptNo } from './identity';

it('gives tills that were set up in the same moment their own receipt numbers, before the server has', async () => {
  const tillWith = (byte) =>
    nodePlatform('', {
      newId: () => v7({ msecs: 1_800_000_000_000, random: new Uint8Array(16).fill(byte) }),
    });
  const [first, second] = [tillWith(0x1a), tillWith(0x2b)];

  expect(await nextReceiptNo(first)).toBe('K1A1A-0001');
  expect(await nextReceiptNo(second)).toBe('K2B2B-0001');
  expect(await nextReceiptNo(first)).toBe('K1A1A-0002');
});
