import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import type { IconName } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { Empty, Pending } from '@/components/ui/Placeholders';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { Text } from '@/components/ui/Text';
import type { ListedMovement } from '@/domain/contract/stock';
import type { Unit } from '@/domain/quantity';
import type { MovementOrigin, MovementReason } from '@/domain/stock';
import { useFormat } from '@/hooks/useFormat';
import { useServerList } from '@/hooks/useServerData';
import { useStrings } from '@/hooks/useStrings';
import { useWhen } from '@/hooks/useWhen';
import { productStockStrings } from '@/locales/stock-product';
import { fetchMovements } from '@/repositories/stock';
import type { Accent } from '@/theme';
import { levelTone } from './StockBadge';

type Kind = MovementReason | MovementOrigin | 'sentBack' | 'damageUndone';

const LOOKS: Record<Kind, { icon: IconName; accent: Accent }> = {
  sale: { icon: 'cart-outline', accent: 'blue' },
  return: { icon: 'return-up-back-outline', accent: 'violet' },
  void: { icon: 'close-circle-outline', accent: 'violet' },
  receipt: { icon: 'download-outline', accent: 'green' },
  sentBack: { icon: 'share-outline', accent: 'amber' },
  adjust_damage: { icon: 'trash-outline', accent: 'red' },
  damageUndone: { icon: 'arrow-undo-outline', accent: 'grey' },
  adjust_count: { icon: 'clipboard-outline', accent: 'teal' },
  offset: { icon: 'git-compare-outline', accent: 'teal' },
  opening: { icon: 'flag-outline', accent: 'green' },
};

function kindOf({ origin, reason, delta }: ListedMovement): Kind {
  if (origin) return origin;
  if (reason === 'receipt' && delta < 0) return 'sentBack';
  return reason === 'adjust_damage' && delta > 0 ? 'damageUndone' : reason;
}

function MovementRow({ movement, unit }: { movement: ListedMovement; unit: Unit }): ReactElement {
  const t = useStrings(productStockStrings);
  const format = useFormat();
  const when = useWhen();
  const { sale, delta, counted, note, userName, at } = movement;
  const kind = kindOf(movement);
  const level = movement.levelAfter ?? 0;
  const explanation = () => {
    if (kind === 'offset') return sale ? t('offsetOfSale', { receipt: sale.receiptNo }) : t('offsetOfOther');
    return kind === 'opening' ? t('openingHint') : note;
  };
  return (
    <ListRow
      {...LOOKS[kind]}
      title={t(`kind.${kind}`, {
        receipt: sale?.receiptNo ?? '',
        counted: format.quantity(counted ?? 0, unit),
      })}
      subtitle={`${when(at)} · ${userName}`}
      remark={explanation() ?? undefined}
      value={format.signedQuantity(delta, unit)}
      detail={
        <Text variant="caption" tone={levelTone(level) ?? 'muted'} numeric>
          {t('left', { quantity: format.quantity(level, unit) })}
        </Text>
      }
      onPress={sale ? () => router.push(`/history/${sale.id}`) : undefined}
      testID="movement"
    />
  );
}

export function Movements({
  product,
  storeId,
}: {
  product: { id: string; unit: Unit };
  storeId: string;
}): ReactElement {
  const t = useStrings(productStockStrings);
  const { data, error, refresh, hasMore, loadMore } = useServerList(
    ['stock', 'movements', storeId, product.id],
    (cursor) => fetchMovements(storeId, product.id, cursor),
  );
  return (
    <>
      <SectionTitle title={t('movements')} />
      <Card flush>
        {!data && <Pending error={error} onRetry={refresh} />}
        {data?.length === 0 && (
          <Empty icon="swap-vertical-outline" title={t('noMovements')} message={t('noMovementsHint')} />
        )}
        {data?.map((movement) => (
          <MovementRow key={movement.id} movement={movement} unit={product.unit} />
        ))}
      </Card>
      {hasMore && <Button look="pale" label={t('older')} onPress={loadMore} />}
    </>
  );
}
