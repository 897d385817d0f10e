import { TONE_VOLUME, TONES, type ScanOutcome } from './tones';

let speaker: AudioContext | undefined;

export async function playSound(outcome: ScanOutcome): Promise<void> {
  speaker ??= new AudioContext();
  // A browser is silent until the first tap or key. Tones queued before that would all sound at once.
  if (navigator.userActivation?.hasBeenActive === false) return;
  await speaker.resume();
  const volume = new GainNode(speaker, { gain: TONE_VOLUME });
  volume.connect(speaker.destination);
  for (const { hertz, startMs, lengthMs } of TONES[outcome]) {
    const wave = new OscillatorNode(speaker, { type: 'square', frequency: hertz });
    wave.connect(volume);
    wave.start(speaker.currentTime + startMs / 1000);
    wave.stop(speaker.currentTime + (startMs + lengthMs) / 1000);
  }
}
