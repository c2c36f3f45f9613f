import { createAudioPlayer, setAudioModeAsync, setIsAudioActiveAsync } from 'expo-audio';
import { speak } from 'expo-speech';
import { Platform } from 'react-native';
import type { SpeechService } from '../speech';

let latestCueId = 0;

function playUtterance(text: string): Promise<void> {
  return new Promise((resolve, reject) =>
    speak(text, { language: 'en', onDone: resolve, onStopped: resolve, onError: reject }),
  );
}

/**
 * On Android expo-speech takes no audio focus, and expo-audio holds it only during playback. The
 * silence does not loop, so other audio recovers even if the speech engine never reports an end.
 */
async function playUtteranceOverSilence(text: string): Promise<void> {
  const player = createAudioPlayer(require('../../../assets/silence-20s.wav'));
  try {
    player.play();
    await playUtterance(text);
  } finally {
    player.remove();
    player.release();
  }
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
    await (Platform.OS === 'android' ? playUtteranceOverSilence(text) : playUtterance(text));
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
