import { useEffect, useEffectEvent, useRef, useState, type ReactElement } from 'react';
import { readFrames } from '@/services/scanner/frames';
import { hasTorch, openWebcam, setTorch, watchCameraPermission } from '@/services/scanner/webcam';
import type { ViewfinderProps } from './viewfinder-props';

/** expo-camera's web view decodes on the main thread, where it would hold up the cart. This one uses a worker. */
export function Viewfinder({ torch, onSighting, onStatus }: ViewfinderProps): ReactElement {
  const video = useRef<HTMLVideoElement>(null);
  const [stream, setStream] = useState<MediaStream>();
  const [attempt, setAttempt] = useState(0);
  const sight = useEffectEvent(onSighting);
  const report = useEffectEvent(onStatus);

  useEffect(() => watchCameraPermission(() => setAttempt((count) => count + 1)), []);

  useEffect(() => {
    const running = new AbortController();
    const { signal } = running;
    const run = async (screen: HTMLVideoElement) => {
      const opened = await openWebcam(signal);
      if (signal.aborted) return;
      if (typeof opened === 'string') return report({ state: opened });
      screen.srcObject = opened;
      setStream(opened);
      report({ state: 'live', hasTorch: hasTorch(opened) });
      await screen.play();
      await readFrames(screen, (code, seenAt) => sight(code, seenAt), signal);
    };
    run(video.current!).catch(() => {
      if (!signal.aborted) report({ state: 'failed' });
      running.abort();
    });
    return () => running.abort();
  }, [attempt]);

  useEffect(() => {
    if (stream && hasTorch(stream)) setTorch(stream, torch);
  }, [stream, torch]);

  return (
    <video
      ref={video}
      aria-hidden
      muted
      playsInline
      disablePictureInPicture
      style={{ position: 'absolute', width: '100%', height: '100%', objectFit: 'cover' }}
    />
  );
}
