import type { ReactElement } from 'react';
import { Card } from '@/components/ui/Card';
import { confirm } from '@/components/ui/confirm';
import { Sheet } from '@/components/ui/Dialog';
import { IconButton } from '@/components/ui/IconButton';
import { ListRow } from '@/components/ui/ListRow';
import { useFormat } from '@/hooks/useFormat';
import { useStrings } from '@/hooks/useStrings';
import { useWhen } from '@/hooks/useWhen';
import { saleStrings } from '@/locales/sale';
import type { ParkedCart } from '@/services/carts';
import { till } from '@/services/device';
import { carts, useCarts } from '@/stores/cart';
import { closeDialog } from '@/stores/selling';

const namesIn = ({ cart }: ParkedCart): string =>
  cart.lines
    .slice(0, 4)
    .map((line) => line.name)
    .join(', ');

export function ParkedSheet(): ReactElement {
  const t = useStrings(saleStrings);
  const format = useFormat();
  const when = useWhen();
  const parked = useCarts((state) => state.parked);

  const resume = ({ clientRef }: ParkedCart) => {
    carts.resume(clientRef, till.now());
    closeDialog();
  };
  const discard = async (entry: ParkedCart) => {
    const question = { title: t('discardTitle'), message: namesIn(entry), confirmLabel: t('discard') };
    if (!(await confirm({ ...question, danger: true }))) return;
    carts.discardParked(entry.clientRef);
    if (parked.length === 1) closeDialog();
  };
  return (
    <Sheet title={t('parkedCarts')} hint={t('parkedHint')} icon="pause-circle-outline" onClose={closeDialog}>
      <Card flush>
        {parked.map((entry) => (
          <ListRow
            key={entry.clientRef}
            title={namesIn(entry)}
            subtitle={`${when(entry.parkedAt)} · ${t('lines', { count: entry.cart.lines.length })}`}
            value={format.money(entry.cart.total)}
            onPress={() => resume(entry)}
            trailing={
              <IconButton
                icon="trash-outline"
                label={t('discardParked', { time: format.time(entry.parkedAt) })}
                onPress={() => void discard(entry)}
              />
            }
            testID="parked-cart"
          />
        ))}
      </Card>
    </Sheet>
  );
}
