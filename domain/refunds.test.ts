import fc from 'fast-check';
import { expect, it } from 'vitest';
import { apportion, sumOf } from './fixed-point';
import { METHODS, paidBy } from './payments';
import { everythingLeft, planRefund, quantityLeft } from './refunds';

const line = fc.record({
  quantity: fc.integer({ min: 1, max: 9000 }),
  netTotal: fc.oneof(fc.nat(20), fc.nat(9_999_999_999)),
});
const split = fc.array(
  fc.record({ method: fc.constantFrom(...METHODS), weight: fc.integer({ min: 1, max: 50 }) }),
  { minLength: 1, maxLength: 6 },
);
const returns = fc.array(fc.array(fc.tuple(fc.nat(), fc.nat()), { minLength: 1, maxLength: 3 }), {
  maxLength: 12,
});

function saleOf(lines, parts) {
  const amounts = apportion(
    sumOf(lines, (sold) => sold.netTotal),
    parts.map((part) => part.weight),
  );
  return {
    lines: lines.map((sold, id) => ({
      ...sold,
      id: String(id),
      nameSnapshot: 'Rice',
      unit: 'kg',
      returnedQuantity: 0,
    })),
    payments: parts.map(({ method }, index) => ({ method, amount: amounts[index] })),
    refunds: [],
  };
}

it('never refunds more than a method paid, and in the end refunds exactly that', () => {
  fc.assert(
    fc.property(fc.array(line, { minLength: 1, maxLength: 5 }), split, returns, (lines, parts, requests) => {
      const sale = saleOf(lines, parts);
      const refunded = (method) =>
        paidBy(
          method,
          sale.refunds.flatMap((refund) => refund.payments),
        );

      function refund(wanted) {
        const plan = planRefund(sale, wanted);
        const left = (method) => paidBy(method, sale.payments) - refunded(method);
        expect(sumOf(plan.payments, (payment) => payment.amount)).toBe(plan.total);
        for (const method of plan.total > 0 ? METHODS : []) {
          const fair = (plan.total * left(method)) / sumOf(METHODS, left);
          expect(Math.abs(paidBy(method, plan.payments) - fair)).toBeLessThan(1.001);
          expect(paidBy(method, plan.payments)).toBeLessThanOrEqual(left(method));
        }
        for (const part of plan.lines) {
          expect(part.amount).toBeGreaterThanOrEqual(0);
          part.line.returnedQuantity += part.quantity;
        }
        sale.refunds.push(plan);
      }

      for (const picks of requests) {
        const open = sale.lines.filter((sold) => quantityLeft(sold) > 0);
        if (open.length === 0) break;
        const chosen = new Map(picks.map(([pick, amount]) => [open[pick % open.length], amount]));
        refund(
          [...chosen].map(([sold, amount]) => ({
            lineId: sold.id,
            quantity: 1 + (amount % quantityLeft(sold)),
          })),
        );
      }
      if (everythingLeft(sale.lines).length > 0) refund(everythingLeft(sale.lines));

      for (const method of METHODS) expect(refunded(method)).toBe(paidBy(method, sale.payments));
      const returned = sale.refunds.flatMap((plan) => plan.lines);
      for (const sold of sale.lines) {
        expect(sumOf(returned, (part) => (part.line === sold ? part.amount : 0))).toBe(sold.netTotal);
      }
    }),
    { seed: 12, numRuns: 500 },
  );
});
