export interface FileBody {
  uri: string;
  /** The body is the file from this byte to its end. */
  offset: number;
  /** Receives the number of body bytes sent so far. */
  onProgress(sentBytes: number): void;
}

export interface NetworkService {
  sendRequest(request: Request, signal: AbortSignal): Promise<Response>;
  /** Sends the PATCH `request` with a file as its body. On iOS it continues while the app is suspended. */
  sendFile(request: Request, body: FileBody, signal: AbortSignal): Promise<Response>;
  /** Reports the current state and each change, until the returned function is called. */
  watchConnection(listener: (isOnline: boolean) => void): () => void;
}
