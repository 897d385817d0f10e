import { router, useLocalSearchParams } from 'expo-router';
import { useEffect } from 'react';
import { followCatalogue } from '@/domain/cart';
import { isKnownCode } from '@/services/scanner/look-up';
import { useCarts } from '@/stores/cart';
import { useReplica, useTillProduct } from '@/stores/replica';
import { useSelling } from '@/stores/selling';
import { editCart } from './actions';
import { ringUp } from './ring-up';

/** Keeps the screen in step with the products. Prices follow only while `inCart`, never during Payment. */
export function useCatalogueLink(inCart: boolean): void {
  const catalogue = useReplica((replica) => replica.catalogue);
  const revision = useReplica((replica) => replica.productsRevision);
  // It changes when a parked cart is resumed.
  const parked = useCarts((state) => state.parked);
  useEffect(() => {
    if (!inCart) return;
    editCart((cart) => followCatalogue(cart, catalogue.products));
    const { unknownCodes } = useSelling.getState();
    if (unknownCodes.some(isKnownCode))
      useSelling.setState({ unknownCodes: unknownCodes.filter((code) => !isKnownCode(code)) });
  }, [inCart, catalogue, revision, parked]);

  // In small steps, so that neither a scan nor the first search waits for it.
  useEffect(() => {
    let timer = setTimeout(function step() {
      if (catalogue.prepareSearch()) timer = setTimeout(step, 0);
    }, 300);
    return () => clearTimeout(timer);
  }, [catalogue]);

  // Product edit comes back with the product that was made from an unknown code.
  const { add } = useLocalSearchParams<{ add?: string }>();
  const addedId = useTillProduct(add ?? '')?.id;
  useEffect(() => {
    const product = inCart && catalogue.products.get(addedId ?? '');
    if (!product) return;
    router.setParams({ add: undefined });
    ringUp({ product });
  }, [inCart, catalogue, addedId]);
}
