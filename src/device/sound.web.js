import { Asset } from 'expo-asset';
import { ignoreFailure } from './support/deviceError.js';

const SAMPLE_RATE = 44100;

let speaker = null;

async function decode(asset) {
  const response = await fetch(Asset.fromModule(asset).uri);
  // Unlike the speaker's context, this one may be made before the first tap.
  const decoder = new OfflineAudioContext(1, 1, SAMPLE_RATE);
  return decoder.decodeAudioData(await response.arrayBuffer());
}

/** Loads a sound now, so that it plays offline, and returns the function that plays it. */
export function loadSound(asset) {
  const decoded = decode(asset);
  decoded.catch(ignoreFailure);
  return async () => {
    const buffer = await decoded;
    speaker ??= new AudioContext();
    speaker.resume().catch(ignoreFailure);
    const source = new AudioBufferSourceNode(speaker, { buffer });
    source.connect(speaker.destination);
    source.start();
  };
}
