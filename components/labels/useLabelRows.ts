import { useMemo } from 'react';
import { useShallow } from 'zustand/react/shallow';
import type { TillProduct } from '@/domain/catalogue';
import { designLabel, type LabelDesign } from '@/domain/labels/design';
import type { LabelPaper } from '@/domain/labels/papers';
import { useFormat } from '@/hooks/useFormat';
import { useStrings } from '@/hooks/useStrings';
import { labelStrings } from '@/locales/labels';
import { useLabelJob } from '@/stores/labels';
import { useReplica } from '@/stores/replica';

export interface LabelRow {
  product: TillProduct;
  copies: number | undefined;
  design: LabelDesign | undefined;
  /** Why it cannot be printed. */
  problem: 'noBarcode' | 'tooFine' | 'badCopies' | undefined;
}

function problemOf({ product, design, copies }: Omit<LabelRow, 'problem'>): LabelRow['problem'] {
  if (product.barcodes.length === 0) return 'noBarcode';
  if (!design) return 'tooFine';
  return copies && copies > 0 ? undefined : 'badCopies';
}

/** The picked products as the till has them now, each with its label. */
export function useLabelRows(paper: LabelPaper): LabelRow[] {
  const t = useStrings(labelStrings);
  const { money } = useFormat();
  const picks = useLabelJob((job) => job.picks);
  const products = useReplica(
    useShallow(({ catalogue }) => picks.map((pick) => catalogue.products.get(pick.productId))),
  );

  const designs = useMemo(() => {
    const priceOf = ({ askPrice, unit, salePrice }: TillProduct): string => {
      if (askPrice) return '';
      return unit === 'piece' ? money(salePrice) : t(`per.${unit}`, { price: money(salePrice) });
    };
    return products.map((product) => {
      const code = product?.barcodes[0];
      return code ? designLabel({ name: product.name, price: priceOf(product), code }, paper) : undefined;
    });
  }, [products, paper, money, t]);

  return useMemo(
    () =>
      picks.flatMap(({ copies }, index) => {
        const product = products[index];
        if (!product) return [];
        const row = { product, copies, design: designs[index] };
        return [{ ...row, problem: problemOf(row) }];
      }),
    [picks, products, designs],
  );
}
