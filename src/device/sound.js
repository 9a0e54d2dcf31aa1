import { createAudioPlayer, setAudioModeAsync } from 'expo-audio';
import { ignoreFailure } from './support/deviceError.js';

// The app has its own sound switch, and beeps over the user's music.
setAudioModeAsync({
  playsInSilentMode: true,
  interruptionMode: 'mixWithOthers',
}).catch(ignoreFailure);

/** Loads a sound now, and returns the function that plays it from its start. */
export function loadSound(asset) {
  // Reactivating iOS's audio session for each beep would delay it.
  const player = createAudioPlayer(asset, { keepAudioSessionActive: true });
  return async () => {
    await player.seekTo(0);
    player.play();
  };
}
