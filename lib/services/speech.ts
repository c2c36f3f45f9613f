export interface SpeechService {
  /** Speaks after any earlier text, over other audio, and on a locked or muted phone. */
  speakText(text: string): void;
}
