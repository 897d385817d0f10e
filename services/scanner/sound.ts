import { createAudioPlayer, setAudioModeAsync, type AudioPlayer } from 'expo-audio';
import { File, Paths } from 'expo-file-system';
import { TONES, type ScanOutcome } from './tones';
import { wavOf } from './wav';

const players = new Map<ScanOutcome, AudioPlayer>();

async function playerFor(outcome: ScanOutcome): Promise<AudioPlayer> {
  const file = new File(Paths.cache, `scan-${outcome}.wav`);
  file.write(wavOf(TONES[outcome]));
  const player = createAudioPlayer(file.uri);
  players.set(outcome, player);
  // The shop's music goes on playing.
  await setAudioModeAsync({ interruptionMode: 'mixWithOthers' });
  return player;
}

export async function playSound(outcome: ScanOutcome): Promise<void> {
  const player = players.get(outcome) ?? (await playerFor(outcome));
  await player.seekTo(0);
  player.play();
}
