import type { ReactElement } from 'react';
import { Select } from '@/components/ui/Select';
import { useStrings } from '@/hooks/useStrings';
import { commonStrings } from '@/locales/common';
import { useReplica } from '@/stores/replica';

/** Stands for every store in an address. */
export const ALL_STORES = 'all';

interface Props {
  /** Undefined for all of them. */
  storeId: string | undefined;
  /** Gets a store's id, or `ALL_STORES`. */
  onChange: (choice: string) => void;
}

/** Chooses which store a screen shows. Someone with only one sees nothing. */
export function StoreChip({ storeId, onChange }: Props): ReactElement | null {
  const common = useStrings(commonStrings);
  const stores = useReplica((replica) => replica.settings?.stores) ?? [];
  if (stores.length < 2) return null;
  const options = [
    { value: ALL_STORES, label: common('allStores') },
    ...stores.map(({ id, name }) => ({ value: id, label: name })),
  ];
  return (
    <Select
      chip
      label={common('store')}
      options={options}
      value={storeId ?? ALL_STORES}
      onChange={onChange}
    />
  );
}
