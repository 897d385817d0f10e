import type { ReactElement } from 'react';
import { Linking } from 'react-native';
import { Button } from '@/components/ui/Button';
import { useStrings } from '@/hooks/useStrings';
import { scanStrings } from '@/locales/scan';

/** The camera starts by itself when the user comes back with access allowed. */
export function CameraSettingsButton(_props: { onRetry: () => void }): ReactElement {
  const t = useStrings(scanStrings);
  return (
    <Button look="pale" size="small" label={t('openSettings')} onPress={() => void Linking.openSettings()} />
  );
}
