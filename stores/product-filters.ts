import { create } from 'zustand';
import { onUserOrStoreChange } from './account';

interface ProductFilters {
  query: string;
  /** Empty for every category. */
  categoryId: string;
  archived: boolean;
}

/** Outside the list, so that it is as it was left after a product has been edited. */
export const useProductFilters = create<ProductFilters>(() => ({
  query: '',
  categoryId: '',
  archived: false,
}));

export function clearProductFilters(): void {
  useProductFilters.setState(useProductFilters.getInitialState());
}

onUserOrStoreChange(clearProductFilters);
