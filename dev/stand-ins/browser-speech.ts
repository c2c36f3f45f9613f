import type { SpeechService } from '@/lib/services/speech';

export const browserSpeech: SpeechService = {
  speakText(text) {
    // Playwright flows read the cues from the console.
    console.info(`Voice cue: ${text}`);
    speechSynthesis.cancel();
    speechSynthesis.speak(new SpeechSynthesisUtterance(text));
  },
};
