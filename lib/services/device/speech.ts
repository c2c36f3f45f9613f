import {
  createAudioPlayer,
  setAudioModeAsync,
  setIsAudioActiveAsync,
  type AudioPlayer,
} from 'expo-audio';
import { speak } from 'expo-speech';
import { Platform } from 'react-native';
import type { SpeechService } from '../speech';

let latestCueId = 0;

/**
 * On Android expo-speech takes no audio focus, and expo-audio takes it only for a playback. The
 * silence does not loop, so other audio recovers even if the speech engine never reports an end.
 */
function playSilence(): AudioPlayer {
  const player = createAudioPlayer(require('../../../assets/silence-20s.wav'));
  player.play();
  return player;
}

function playUtterance(text: string): Promise<void> {
  let silencePlayer: AudioPlayer | undefined;
  return new Promise<void>((resolve, reject) =>
    speak(text, {
      language: 'en',
      onStart() {
        if (Platform.OS === 'android') silencePlayer = playSilence();
      },
      onDone: resolve,
      onStopped: resolve,
      onError: reject,
    }),
  ).finally(() => {
    silencePlayer?.remove();
    silencePlayer?.release();
  });
}

/** expo-speech sets no audio category, so without a session it is silent on a locked iPhone. */
async function speakInAudioSession(text: string): Promise<void> {
  const cueId = ++latestCueId;
  await setAudioModeAsync({
    playsInSilentMode: true,
    shouldPlayInBackground: true,
    interruptionMode: 'duckOthers',
  });
  await setIsAudioActiveAsync(true);
  try {
    await playUtterance(text);
  } finally {
    // Other audio stays ducked until the session is released. A queued cue still needs it.
    if (cueId === latestCueId) await setIsAudioActiveAsync(false);
  }
}

export const deviceSpeech: SpeechService = {
  speakText(text) {
    // A phone call denies the session. The cue is then skipped, because it would be stale later.
    speakInAudioSession(text).catch((error: unknown) =>
      console.warn('A voice cue was not spoken', error),
    );
  },
};
