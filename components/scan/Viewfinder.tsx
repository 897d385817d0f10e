import { Camera, CameraView, type BarcodeSettings } from 'expo-camera';
import { useEffect, useEffectEvent, useLayoutEffect, useRef, useState, type ReactElement } from 'react';
import { AppState, StyleSheet } from 'react-native';
import type { ViewfinderProps } from './viewfinder-props';

const FORMATS: BarcodeSettings = { barcodeTypes: ['ean13', 'ean8', 'upc_a', 'code128', 'qr'] };

export function Viewfinder({ torch, onSighting, onStatus }: ViewfinderProps): ReactElement | null {
  const [allowed, setAllowed] = useState(false);
  const onPermission = useEffectEvent(({ granted }: { granted: boolean }) => {
    setAllowed(granted);
    if (!granted) onStatus({ state: 'denied' });
    else if (!allowed) onStatus({ state: 'starting' });
  });
  useEffect(() => {
    const askOnce = async () => {
      const permission = await Camera.getCameraPermissionsAsync();
      onPermission(
        permission.status === 'undetermined' ? await Camera.requestCameraPermissionsAsync() : permission,
      );
    };
    void askOnce();
    // The user may be back from the settings.
    const watcher = AppState.addEventListener('change', async (state) => {
      if (state === 'active') onPermission(await Camera.getCameraPermissionsAsync());
    });
    return () => watcher.remove();
  }, []);

  // The camera view keeps the first handler that it is given.
  const latest = useRef(onSighting);
  useLayoutEffect(() => {
    latest.current = onSighting;
  });

  if (!allowed) return null;
  return (
    <CameraView
      style={StyleSheet.absoluteFill}
      facing="back"
      enableTorch={torch}
      barcodeScannerSettings={FORMATS}
      onBarcodeScanned={({ data }) => latest.current(data, performance.now())}
      onCameraReady={() => onStatus({ state: 'live', hasTorch: true })}
      onMountError={() => onStatus({ state: 'failed' })}
    />
  );
}
