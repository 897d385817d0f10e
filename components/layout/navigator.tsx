import { router, Stack } from 'expo-router';
import type { ReactElement } from 'react';
import { useTheme } from '@/theme';
import { MORE, SECTIONS } from './sections';

const TAB_ROUTES = new Set([...SECTIONS.filter(({ tab }) => tab), MORE].map(({ route }) => route));

const pathOf = (routeName: string): string => `/${routeName.replace(/\/?index$/, '')}`;

/** Screens below the current one stay mounted on a phone, so listeners must check `useIsFocused()`. */
export function Screens(): ReactElement {
  const { color } = useTheme();
  return (
    <Stack
      screenOptions={({ route }) => ({
        headerShown: false,
        contentStyle: { backgroundColor: color.page },
        animation: TAB_ROUTES.has(pathOf(route.name)) ? 'none' : 'default',
      })}
    />
  );
}

/** Keeps the stack from growing as the user moves among sections. */
export function showSection(route: string): void {
  if (router.canDismiss()) router.dismissAll();
  router.navigate(route);
}
