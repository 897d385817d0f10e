import { useState, type ReactElement } from 'react';
import { Button } from '@/components/ui/Button';
import { Dialog } from '@/components/ui/Dialog';
import { Text } from '@/components/ui/Text';
import { useStrings } from '@/hooks/useStrings';
import { commonStrings } from '@/locales/common';
import { scanStrings } from '@/locales/scan';

/** A page cannot open the browser's settings, so this says where they are. */
export function CameraSettingsButton({ onRetry }: { onRetry: () => void }): ReactElement {
  const t = useStrings(scanStrings);
  const common = useStrings(commonStrings);
  const [open, setOpen] = useState(false);
  return (
    <>
      <Button look="pale" size="small" label={t('openSettings')} onPress={() => setOpen(true)} />
      <Dialog
        open={open}
        icon="camera-outline"
        title={t('allowTitle')}
        onClose={() => setOpen(false)}
        footer={<Button grow label={common('retry')} onPress={onRetry} />}
      >
        <Text>{t('allowSteps')}</Text>
      </Dialog>
    </>
  );
}
