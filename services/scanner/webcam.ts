// The browser's camera. Phones use expo-camera instead.

const REAR_CAMERA = { facingMode: 'environment', width: { ideal: 1280 }, height: { ideal: 720 } };

/** Older browsers cannot be asked about the camera. */
async function cameraPermission(): Promise<PermissionStatus | undefined> {
  return navigator.permissions?.query({ name: 'camera' }).catch(() => undefined);
}

/** The stream runs until `signal` aborts. */
export async function openWebcam(
  signal: AbortSignal,
): Promise<MediaStream | 'denied' | 'insecure' | 'absent' | 'unseen'> {
  if (!window.isSecureContext) return 'insecure';
  const permission = (await cameraPermission())?.state;
  if (permission === 'denied') return 'denied';
  try {
    const stream = await navigator.mediaDevices.getUserMedia({ video: REAR_CAMERA });
    const stop = (): void => stream.getTracks().forEach((track) => track.stop());
    if (signal.aborted) stop();
    else signal.addEventListener('abort', stop);
    return stream;
  } catch (error) {
    const { name } = error as DOMException;
    // A camera that the system keeps from the browser looks like none, until access has been given.
    if (name === 'NotFoundError') return permission === 'granted' ? 'absent' : 'unseen';
    if (name === 'NotAllowedError') return 'denied';
    throw error;
  }
}

/** Calls back when the user changes the permission in the browser's settings. */
export function watchCameraPermission(onChange: () => void): () => void {
  const watching = new AbortController();
  void cameraPermission().then((permission) => {
    let before = permission?.state;
    const compare = (): void => {
      // An answer to the browser's own prompt reaches the request that is waiting for it.
      if (before !== 'prompt') onChange();
      before = permission?.state;
    };
    permission?.addEventListener('change', compare, { signal: watching.signal });
  });
  return () => watching.abort();
}

export function hasTorch(stream: MediaStream): boolean {
  const capabilities = stream.getVideoTracks()[0]?.getCapabilities?.() as { torch?: boolean } | undefined;
  return Boolean(capabilities?.torch);
}

export function setTorch(stream: MediaStream, torch: boolean): void {
  // It fails only when the camera has just stopped.
  stream
    .getVideoTracks()[0]
    ?.applyConstraints({ advanced: [{ torch } as MediaTrackConstraintSet] })
    .catch(() => undefined);
}
