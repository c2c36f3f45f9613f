export interface KeepAwakeService {
  /** Keeps the screen on for the feature named `tag`, until the returned function is called. */
  keepScreenOn(tag: string): () => void;
}
