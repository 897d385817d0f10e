import { scale } from '@/domain/fixed-point';
import type { Minor } from '@/domain/money';

export function averageBasketOf({
  grossSales,
  salesCount,
}: {
  grossSales: Minor;
  salesCount: number;
}): Minor {
  return salesCount === 0 ? 0 : scale(grossSales, 1, salesCount);
}
