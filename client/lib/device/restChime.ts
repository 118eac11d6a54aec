import { createAudioPlayer, setAudioModeAsync, type AudioPlayer } from 'expo-audio';

import chime from '../../../assets/rest-over.wav';

let player: AudioPlayer | undefined;

/** Plays over the user's music without pausing it. */
export async function playRestChime(): Promise<void> {
  await setAudioModeAsync({ interruptionMode: 'mixWithOthers', playsInSilentMode: true });
  player ??= createAudioPlayer(chime);
  await player.seekTo(0);
  player.play();
}
