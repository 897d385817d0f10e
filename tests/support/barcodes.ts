import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import path from 'node:path';
import { prepareZXingModule, readBarcodes } from 'zxing-wasm/reader';

const wasm = createRequire(path.resolve('package.json')).resolve('zxing-wasm/reader/zxing_reader.wasm');
// Without its code in hand, the library would fetch it from a CDN.
prepareZXingModule({ overrides: { wasmBinary: readFileSync(wasm) } });

/** Every barcode in a PNG, as { format, text }. */
export async function decodePicture(png) {
  return readBarcodes(png, { textMode: 'Plain' });
}

const [WIDTH, HEIGHT] = [640, 480];
const FRAMES_PER_SECOND = 5;

/** A picture on a white ground, as the grey levels of one camera frame. A blank page does the drawing. */
export async function cameraFrame(page, png) {
  const levels = await page.evaluate(
    async ([encoded, width, height]) => {
      const picture = new Image();
      picture.src = `data:image/png;base64,${encoded}`;
      await picture.decode();
      const scale = Math.min(1, width / picture.width, height / picture.height);
      const [across, down] = [picture.width * scale, picture.height * scale];
      const canvas = new OffscreenCanvas(width, height).getContext('2d');
      canvas.fillStyle = 'white';
      canvas.fillRect(0, 0, width, height);
      canvas.drawImage(picture, (width - across) >> 1, (height - down) >> 1, across, down);
      const greens = canvas.getImageData(0, 0, width, height).data.filter((_, index) => index % 4 === 1);
      return btoa(Array.from(greens, (level) => String.fromCharCode(level)).join(''));
    },
    [png.toString('base64'), WIDTH, HEIGHT],
  );
  return Buffer.from(levels, 'base64');
}

/** A video for Chromium's fake camera, which plays it in a loop. Each frame is held for a fifth of a second. */
export function y4mOf(frames) {
  const noColour = Buffer.alloc((WIDTH * HEIGHT) / 2, 128);
  return Buffer.concat([
    Buffer.from(`YUV4MPEG2 W${WIDTH} H${HEIGHT} F${FRAMES_PER_SECOND}:1 Ip A1:1 C420jpeg\n`),
    ...frames.flatMap((frame) => [Buffer.from('FRAME\n'), frame, noColour]),
  ]);
}
