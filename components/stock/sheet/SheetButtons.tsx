import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { Button } from '@/components/ui/Button';
import type { SheetKind } from '@/domain/stock-sheet';
import { useStrings } from '@/hooks/useStrings';
import { sheetStrings } from '@/locales/stock-sheet';
import { useSheet } from '@/stores/stock-sheets';

export const SHEET_ICONS = { delivery: 'download-outline', count: 'clipboard-outline' } as const;
const ROUTES = { delivery: '/stock/receive', count: '/stock/count' };

function SheetButton({ kind, grow }: { kind: SheetKind; grow?: boolean }): ReactElement {
  const t = useStrings(sheetStrings);
  const unsaved = useSheet(kind).sheet?.lines.length;
  return (
    <Button
      size="small"
      grow={grow}
      look={kind === 'delivery' ? 'solid' : 'pale'}
      icon={SHEET_ICONS[kind]}
      label={unsaved ? t('resume', { action: t(`open.${kind}`), count: unsaved }) : t(`open.${kind}`)}
      onPress={() => router.push(ROUTES[kind])}
    />
  );
}

/** Opens the two sheets, and shows how many lines each still has to save. */
export function SheetButtons({ grow }: { grow?: boolean }): ReactElement {
  return (
    <>
      <SheetButton kind="count" grow={grow} />
      <SheetButton kind="delivery" grow={grow} />
    </>
  );
}
