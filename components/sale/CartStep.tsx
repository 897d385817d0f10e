import { router } from 'expo-router';
import { memo, useCallback, useRef, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { CameraStrip } from '@/components/scan/CameraStrip';
import { ScanField, type ScanFieldHandle } from '@/components/scan/ScanField';
import { Card } from '@/components/ui/Card';
import { Column, Row } from '@/components/ui/Flex';
import { IconButton } from '@/components/ui/IconButton';
import { Empty } from '@/components/ui/Placeholders';
import { useShortcuts } from '@/components/ui/useShortcuts';
import type { TillProduct } from '@/domain/catalogue';
import { useKeyboardOpen } from '@/hooks/useKeyboardOpen';
import { useStrings } from '@/hooks/useStrings';
import { saleStrings } from '@/locales/sale';
import { haptic } from '@/services/haptics';
import { useCan } from '@/stores/account';
import { useReplica } from '@/stores/replica';
import { openPayment, showDialog, useSelling } from '@/stores/selling';
import { space, useLayout } from '@/theme';
import { cartInHand, parkCart, sellExactly } from './actions';
import { CartLines } from './CartLines';
import { CartPane } from './CartPane';
import { QuickKeys } from './QuickKeys';
import { ringUp } from './ring-up';
import { moveChoice, searchFor } from './search';
import { SearchResults } from './SearchResults';
import { UnknownCodes } from './UnknownCodes';

const SHORTCUTS = {
  F3: () => cartInHand().lines[0] && showDialog({ lineKey: cartInHand().lines[0]!.key }),
  F4: () => openPayment('cash'),
  F6: () => cartInHand().lines[0] && showDialog('discount'),
  F7: parkCart,
  F8: () => sellExactly('cash'),
  F9: () => sellExactly('card'),
};

/** It is hidden rather than removed during Payment, so the camera keeps running and the next sale starts at once. */
export function CartStep({ hidden }: { hidden: boolean }): ReactElement {
  useShortcuts(hidden ? {} : SHORTCUTS);
  return (
    <Pane shown={!hidden}>
      <Counter />
    </Pane>
  );
}

function Pane({ shown, children }: { shown: boolean; children: ReactNode }): ReactElement {
  return <View style={shown ? styles.fill : styles.hidden}>{children}</View>;
}

const Counter = memo(function Counter(): ReactElement {
  const t = useStrings(saleStrings);
  const { wide } = useLayout();
  const field = useRef<ScanFieldHandle>(null);
  const searching = useSelling(({ query }) => query !== '');
  const keysShown = useSelling((selling) => selling.keysShown);
  const noProducts = useReplica(({ catalogue }) => catalogue.products.size === 0);
  const keyboardOpen = useKeyboardOpen();

  const pick = useCallback((product: TillProduct) => {
    haptic('tap');
    if (useSelling.getState().query) useSelling.setState({ keysShown: false });
    ringUp({ product }, field.current?.clear());
  }, []);
  const browsing = { ArrowDown: () => moveChoice(1), ArrowUp: () => moveChoice(-1) };
  useShortcuts(searching ? { ...browsing, Escape: () => field.current?.clear() } : {});

  const scanField = <ScanField ref={field} testID="scan-input" onSearch={searchFor} style={styles.fill} />;
  const keys = noProducts ? <FirstProduct /> : <QuickKeys onPick={pick} />;
  const results = searching && <SearchResults onPick={pick} />;
  if (wide) {
    return (
      <View style={styles.across}>
        <Column grow>
          <Row>{scanField}</Row>
          <CameraStrip />
          <UnknownCodes />
          {results}
          <Pane shown={!searching}>{keys}</Pane>
        </Column>
        <CartPane />
      </View>
    );
  }
  const showsKeys = keysShown || noProducts;
  return (
    <Column grow>
      <CameraStrip style={keyboardOpen && styles.hidden} />
      <Row>
        {scanField}
        <IconButton
          icon={keysShown ? 'cart-outline' : 'keypad-outline'}
          label={t(keysShown ? 'showCart' : 'quickKeys')}
          look={keysShown ? 'pale' : 'inset'}
          size={52}
          onPress={() => useSelling.setState({ keysShown: !keysShown })}
        />
      </Row>
      <UnknownCodes />
      {results}
      <Pane shown={!searching && showsKeys}>{keys}</Pane>
      <Pane shown={!searching && !showsKeys}>
        <Card flush style={styles.fill}>
          <CartLines />
        </Card>
      </Pane>
    </Column>
  );
});

function FirstProduct(): ReactElement {
  const t = useStrings(saleStrings);
  const mayAdd = useCan('editProducts');
  const add = () => router.push('/products/new?then=sale');
  return (
    <Empty
      icon="cube-outline"
      title={t('firstProduct')}
      message={t(mayAdd ? 'firstProductHint' : 'firstProductAsk')}
      action={mayAdd ? { label: t('addProduct'), icon: 'add', onPress: add } : undefined}
    />
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  hidden: { display: 'none' },
  across: { flex: 1, flexDirection: 'row', gap: space.lg },
});
