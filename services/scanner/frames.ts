import { Asset } from 'expo-asset';
import decoderFile from 'zxing-wasm/reader/zxing_reader.wasm';
import type { DecodeReply, DecodeRequest } from './decoder.worker';

const REST_MS = 90;
/** A busy machine looks at fewer frames. Time in which it saw nothing must not make a held item count again. */
const LONGEST_TICK_MS = 300;

let decoder: Worker | undefined;

function decode(frame: ImageBitmap): Promise<string[]> {
  // Metro bundles the worker as a file of its own, which is fetched only once a camera runs.
  const worker = (decoder ??= new Worker(new URL('./decoder.worker', window.location.href)));
  const { port1: replies, port2: replyTo } = new MessageChannel();
  return new Promise((resolve, reject) => {
    const fail = (): void => {
      worker.terminate();
      decoder = undefined;
      reject(new Error('The barcode decoder did not load'));
    };
    worker.onerror = fail;
    replies.onmessage = ({ data }: MessageEvent<DecodeReply>) => {
      replies.close();
      if (data) resolve(data);
      else fail();
    };
    const request: DecodeRequest = { frame, wasmAddress: Asset.fromModule(decoderFile).uri };
    worker.postMessage(request, [frame, replyTo]);
  });
}

/** Reports the codes in a browser's video, frame after frame, until `signal` aborts or the camera stops. */
export async function readFrames(
  video: HTMLVideoElement,
  onSighting: (code: string, seenAt: number) => void,
  signal: AbortSignal,
): Promise<void> {
  let watchedMs = 0;
  while (!signal.aborted) {
    const startedAt = performance.now();
    if (!(video.srcObject as MediaStream).active) throw new Error('The camera stopped');
    if (!document.hidden && video.readyState >= video.HAVE_CURRENT_DATA) {
      const codes = await decode(await createImageBitmap(video));
      if (!signal.aborted) for (const code of codes) onSighting(code, watchedMs);
    }
    await new Promise((resolve) => setTimeout(resolve, REST_MS));
    if (!document.hidden) watchedMs += Math.min(performance.now() - startedAt, LONGEST_TICK_MS);
  }
}
