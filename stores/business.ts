import { getCalendars } from 'expo-localization';
import { create } from 'zustand';
import { till } from '@/services/device';

interface BusinessState {
  currency: string;
  timeZone: string;
}

/** What formats depend on. Until the store's data is here, it follows the device. */
export const useBusiness = create<BusinessState>(() => ({
  currency: 'TRY',
  timeZone: getCalendars()[0]?.timeZone ?? 'Europe/Istanbul',
}));

function followBusiness(): void {
  const { currency, timeZone } = till.replica.state.getState().settings?.business ?? useBusiness.getState();
  const known = useBusiness.getState();
  if (currency !== known.currency || timeZone !== known.timeZone)
    useBusiness.setState({ currency, timeZone });
}

followBusiness();
till.replica.state.subscribe(followBusiness);
