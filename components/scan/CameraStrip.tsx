import { useIsFocused } from 'expo-router';
import { memo, useEffect, type ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { announceScan } from '@/services/scanner/hub';
import { countCameraStrip, foldCamera, useCameraStrip } from '@/stores/camera';
import { useLayout } from '@/theme';
import { CameraPane } from './CameraPane';

/**
 * The camera beside a `ScanField`. Its reads go to the screen's `useScanner`, once for an item held in view.
 * It takes no room where there is no camera, or once folded; the scan field then has the button that unfolds it.
 */
export const CameraStrip = memo(function CameraStrip({
  style,
}: {
  style?: StyleProp<ViewStyle>;
}): ReactElement | null {
  const inFront = useIsFocused();
  const folded = useCameraStrip((strip) => strip.folded);
  const { phone } = useLayout();
  useEffect(() => (inFront ? countCameraStrip() : undefined), [inFront]);
  if (folded || !inFront) return null;
  return (
    <CameraPane
      height={phone ? 116 : 150}
      onScan={announceScan}
      onFold={() => foldCamera(true)}
      style={style}
    />
  );
});
