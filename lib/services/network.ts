export interface NetworkService {
  sendRequest(request: Request, signal: AbortSignal): Promise<Response>;
  /** Reports the current state and each change, until the returned function is called. */
  watchConnection(listener: (isOnline: boolean) => void): () => void;
}
