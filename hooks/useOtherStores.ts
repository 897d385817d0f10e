import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';
import { till } from '@/services/device';
import { useStoreId } from '@/stores/account';

/** Keeps a screen's reads live when it shows another store than the till's, or with no id, all of them. */
export function useOtherStores(shownStoreId: string | undefined): void {
  const elsewhere = useStoreId() !== shownStoreId;
  useFocusEffect(useCallback(() => (elsewhere ? till.replica.hearEveryStore() : undefined), [elsewhere]));
}
