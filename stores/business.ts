import { getCalendars } from 'expo-localization';
import { create } from 'zustand';

interface BusinessState {
  currency: string;
  timeZone: string;
}

export const useBusiness = create<BusinessState>(() => ({
  currency: 'TRY',
  timeZone: getCalendars()[0]?.timeZone ?? 'Europe/Istanbul',
}));
