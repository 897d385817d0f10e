import { TONE_VOLUME, type Tone } from './tones';

const SAMPLES_PER_MS = 24;
const HEADER_BYTES = 44;
const SILENCE = 128;

/** Square waves as an 8-bit mono WAV file. */
export function wavOf(tones: readonly Tone[]): Uint8Array {
  const rate = SAMPLES_PER_MS * 1000;
  const samples = Math.max(...tones.map((tone) => tone.startMs + tone.lengthMs)) * SAMPLES_PER_MS;
  const bytes = new Uint8Array(HEADER_BYTES + samples).fill(SILENCE);
  const header = new DataView(bytes.buffer);
  const name = (offset: number, text: string): void => bytes.set(new TextEncoder().encode(text), offset);
  name(0, 'RIFF');
  header.setUint32(4, bytes.length - 8, true);
  name(8, 'WAVEfmt ');
  header.setUint32(16, 16, true); // The format chunk's size
  header.setUint16(20, 1, true); // PCM
  header.setUint16(22, 1, true); // Channels
  header.setUint32(24, rate, true);
  header.setUint32(28, rate, true); // Bytes a second
  header.setUint16(32, 1, true); // Bytes a sample
  header.setUint16(34, 8, true); // Bits a sample
  name(36, 'data');
  header.setUint32(40, samples, true);

  for (const { hertz, startMs, lengthMs } of tones) {
    for (let sample = 0; sample < lengthMs * SAMPLES_PER_MS; sample++) {
      const level = ((sample * hertz) / rate) % 1 < 0.5 ? TONE_VOLUME : -TONE_VOLUME;
      bytes[HEADER_BYTES + startMs * SAMPLES_PER_MS + sample] = SILENCE + Math.round(level * 127);
    }
  }
  return bytes;
}
