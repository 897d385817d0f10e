import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';
import { commonStrings } from '@/locales/common';
import { namePage } from '@/services/page';
import { useStrings } from './useStrings';

export function usePageTitle(title: string): void {
  const app = useStrings(commonStrings)('appName');
  useFocusEffect(useCallback(() => namePage(`${title} · ${app}`), [title, app]));
}
