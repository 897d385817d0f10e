import { router, useFocusEffect } from 'expo-router';
import { useCallback, useEffect, type ReactElement } from 'react';
import { Screen } from '@/components/layout/Screen';
import { Badge } from '@/components/ui/Badge';
import { Chip } from '@/components/ui/Chip';
import { Empty, LoadFailure, Loading } from '@/components/ui/Placeholders';
import { useScreenAwake } from '@/hooks/useScreenAwake';
import { useStrings } from '@/hooks/useStrings';
import { commonStrings } from '@/locales/common';
import { saleStrings } from '@/locales/sale';
import { till } from '@/services/device';
import { takeOverBack } from '@/services/page';
import { useCarts } from '@/stores/cart';
import { useOpenRegister, useReplica } from '@/stores/replica';
import { backToCart, showDialog, useSelling, useStep } from '@/stores/selling';
import { useLayout } from '@/theme';
import { CartFooter } from './CartFooter';
import { CartStep } from './CartStep';
import { PaymentStep } from './PaymentStep';
import { ReceiptStep } from './ReceiptStep';
import { SaleDialogs } from './SaleDialogs';
import { useCatalogueLink } from './useCatalogueLink';
import { useSaleScans } from './useSaleScans';

/** The cart, Payment and the receipt are steps of one screen, so that moving between them loads nothing. */
export function SaleScreen(): ReactElement {
  const t = useStrings(saleStrings);
  const common = useStrings(commonStrings);
  const { wide } = useLayout();
  const step = useStep();
  const loaded = useCarts((state) => state.loaded);
  const ready = useReplica((replica) => replica.ready) && loaded;
  const failure = useReplica((replica) => (replica.ready ? undefined : replica.failure));
  const registerOpen = useOpenRegister() !== null;
  const inCart = step === 'cart';

  useSaleScans();
  useScreenAwake();
  useCatalogueLink(ready && registerOpen && inCart);
  useFocusEffect(useCallback(() => (inCart ? undefined : takeOverBack(backToCart)), [inCart]));
  useEffect(() => leaveScreen, []);

  if (!ready || (!registerOpen && step !== 'receipt')) {
    let body = <Loading label={t('preparing')} />;
    if (failure) body = <LoadFailure error={failure} onRetry={() => void till.replica.pull()} />;
    else if (ready) body = <RegisterClosed />;
    return <Screen title={common('section.sale')}>{body}</Screen>;
  }
  return (
    <Screen
      title={inCart ? common('section.sale') : t(step)}
      back={inCart ? undefined : backToCart}
      scroll={false}
      width="full"
      actions={inCart && <HeaderActions />}
      footer={inCart && !wide && <CartFooter />}
    >
      <CartStep hidden={!inCart} />
      {step === 'payment' && <PaymentStep />}
      {step === 'receipt' && <ReceiptStep />}
      <SaleDialogs />
    </Screen>
  );
}

function leaveScreen(): void {
  backToCart();
  useSelling.setState({ query: '', dialog: undefined });
}

function RegisterClosed(): ReactElement {
  const t = useStrings(saleStrings);
  const open = () => router.push('/register/open');
  const inHand = useCarts(({ cart }) => cart.lines.length > 0);
  return (
    <Empty
      icon="lock-closed-outline"
      accent="amber"
      title={t('registerClosed')}
      message={t(inHand ? 'cartKept' : 'registerClosedHint')}
      action={{ label: t('openRegister'), look: 'solid', size: 'medium', onPress: open }}
    />
  );
}

function HeaderActions(): ReactElement {
  const t = useStrings(saleStrings);
  const count = useCarts((state) => state.parked.length);
  return (
    <>
      {useLayout().wide && <Badge accent="green" label={t('registerIsOpen')} />}
      {count > 0 && (
        <Chip
          icon="pause-circle-outline"
          label={t('parkedCount', { count })}
          onPress={() => showDialog('parked')}
        />
      )}
    </>
  );
}
