import { useState, type ReactElement } from 'react';
import { Dialog } from '@/components/ui/Dialog';
import { IconButton } from '@/components/ui/IconButton';
import type { Scan } from '@/domain/scan/scan';
import { useScanner } from '@/hooks/useScanner';
import { useStrings } from '@/hooks/useStrings';
import { scanStrings } from '@/locales/scan';
import { CameraPane } from './CameraPane';

interface Props {
  /** The same handler as the screen's `useScanner` will do. It makes no sound by itself. */
  onScan: (scan: Scan) => void;
}

/** An icon button that opens the camera in a dialog for one code. It fits a field's `trailing`. */
export function ScanButton({ onScan }: Props): ReactElement {
  const t = useStrings(scanStrings);
  const [open, setOpen] = useState(false);
  const finish = (scan: Scan) => {
    setOpen(false);
    onScan(scan);
  };
  useScanner(finish, { enabled: open });
  return (
    <>
      <IconButton icon="scan-outline" label={t('scanWithCamera')} onPress={() => setOpen(true)} />
      <Dialog
        open={open}
        icon="scan-outline"
        title={t('scanWithCamera')}
        hint={t('aim')}
        onClose={() => setOpen(false)}
      >
        <CameraPane height={280} onScan={finish} />
      </Dialog>
    </>
  );
}
