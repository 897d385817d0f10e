import { memo, useDeferredValue, useEffect, useRef, useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, type NativeScrollEvent } from 'react-native';
import { Empty } from '@/components/ui/Placeholders';
import { useFormat } from '@/hooks/useFormat';
import { useStrings } from '@/hooks/useStrings';
import { saleStrings } from '@/locales/sale';
import { useCarts } from '@/stores/cart';
import { useSelling, useStep } from '@/stores/selling';
import { space, TARGET } from '@/theme';
import { CartLineRow } from './CartLineRow';

const LEAST_ROW_HEIGHT = TARGET + 2 * space.sm;
const MORE_ROWS = 20;

/** The newest line is on top, so a scan draws one row and needs no measuring. Far rows are drawn on the way down. */
export const CartLines = memo(function CartLines(): ReactElement {
  const lines = useCarts(({ cart }) => cart.lines);
  const turn = lines[0]?.turn;
  const [further, setFurther] = useState(0);
  const drawn = Math.ceil(useWindowDimensions().height / LEAST_ROW_HEIGHT) + 1 + further;
  const list = useRef<ScrollView>(null);
  const scrolled = useRef(false);
  // The rows go once Payment has been painted, so that Confirm neither updates nor removes them.
  const hidden = useStep() !== 'cart';
  const settled = useDeferredValue(hidden);
  const selling = useCarts(({ checkout }) => checkout !== undefined);
  const shown = selling || (hidden && settled) ? [] : lines.slice(0, drawn);

  useEffect(() => {
    if (scrolled.current) list.current?.scrollTo({ y: 0, animated: false });
  }, [turn]);

  const onScroll = ({ contentOffset, contentSize, layoutMeasurement }: NativeScrollEvent) => {
    scrolled.current = contentOffset.y > 0;
    const nearEnd = contentOffset.y + 3 * layoutMeasurement.height > contentSize.height;
    if (!scrolled.current) setFurther(0);
    else if (nearEnd && drawn < lines.length) setFurther(further + MORE_ROWS);
  };
  return (
    <ScrollView
      ref={list}
      keyboardShouldPersistTaps="handled"
      scrollEventThrottle={50}
      onScroll={({ nativeEvent }) => onScroll(nativeEvent)}
      contentContainerStyle={lines.length === 0 && styles.centred}
    >
      {shown.map((line) => (
        // A line rung up again is drawn anew on top, which is cheaper than moving every row past it.
        <CartLineRow key={`${line.turn}:${line.key}`} line={line} latest={line.turn === turn} />
      ))}
      {lines.length === 0 && <NoLines />}
    </ScrollView>
  );
});

function NoLines(): ReactElement {
  const t = useStrings(saleStrings);
  const { money } = useFormat();
  const change = useSelling((selling) => selling.lastChange);
  const message = change > 0 ? t('lastChange', { amount: money(change) }) : t('cartEmptyHint');
  return <Empty compact icon="cart-outline" title={t('cartEmpty')} message={message} />;
}

const styles = StyleSheet.create({ centred: { flexGrow: 1, justifyContent: 'center' } });
