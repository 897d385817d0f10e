import { prepareZXingModule, readBarcodes, type ReaderOptions } from 'zxing-wasm/reader';

export interface DecodeRequest {
  frame: ImageBitmap;
  /** On our own server. Left to itself, the library fetches its code from a CDN. */
  wasmAddress: string;
}

/** Null when the decoder cannot run. */
export type DecodeReply = string[] | null;

const OPTIONS: ReaderOptions = {
  formats: ['EAN13', 'EAN8', 'UPCA', 'Code128', 'QRCode'],
  textMode: 'Plain',
  maxNumberOfSymbols: 1,
};

/** The middle first: a bright surround makes a dim label look all black to the decoder. */
const FRAME_SHARES = [0.7, 1];

let canvas: OffscreenCanvasRenderingContext2D | undefined;

async function decode({ frame, wasmAddress }: DecodeRequest): Promise<string[]> {
  const { width, height } = frame;
  if (!canvas) prepareZXingModule({ overrides: { locateFile: () => wasmAddress } });
  if (canvas?.canvas.width !== width || canvas.canvas.height !== height)
    canvas = new OffscreenCanvas(width, height).getContext('2d', { willReadFrequently: true })!;
  canvas.drawImage(frame, 0, 0);
  frame.close();
  for (const share of FRAME_SHARES) {
    const [across, down] = [Math.round(width * share), Math.round(height * share)];
    const middle = canvas.getImageData((width - across) >> 1, (height - down) >> 1, across, down);
    const found = await readBarcodes(middle, OPTIONS);
    if (found.length > 0) return found.map(({ text }) => text);
  }
  return [];
}

self.onmessage = async ({ data, ports }: MessageEvent<DecodeRequest>) => {
  const reply: DecodeReply = await decode(data).catch(() => null);
  ports[0]?.postMessage(reply);
};
