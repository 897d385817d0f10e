import type { FlashListRef } from '@shopify/flash-list';
import { createContext, use, type ReactElement, type RefObject } from 'react';
import { View, type ViewProps } from 'react-native';

export const ListOfCell = createContext<RefObject<Pick<FlashListRef<unknown>, 'getLayout'> | null>>({
  current: null,
});

/** A row's size can arrive after the list has shrunk past it, and FlashList then throws (Shopify/flash-list#2291). */
export function VirtualListCell({ index, onLayout, ...rest }: ViewProps & { index: number }): ReactElement {
  const list = use(ListOfCell);
  return <View {...rest} onLayout={(event) => list.current?.getLayout(index) && onLayout?.(event)} />;
}
