/** An ordered byte stream. Once it has closed, from either end, reads and writes reject. */
export interface ByteChannel {
  /** Resolves with the next bytes that arrive, in chunks of any size. */
  readBytes(): Promise<Uint8Array>;
  writeBytes(bytes: Uint8Array): Promise<void>;
  close(): void;
}

/** iOS owns the USB endpoints and the PTP session, and relays one whole transaction at a time. */
export interface CommandChannel {
  /** `command` and `response` are USB containers. `data` is the payload of the data phase. */
  sendCommand(command: Uint8Array): Promise<{ data: Uint8Array; response: Uint8Array }>;
  close(): void;
}

export type CableConnection =
  | { kind: 'bulk'; channel: ByteChannel }
  | { kind: 'relay'; channel: CommandChannel }
  | { kind: 'noCamera' | 'permissionDenied' };

export interface CameraLinkService {
  /** Opens the attached camera. `onEvent` receives each event container from its interrupt endpoint. */
  openCable(onEvent: (container: Uint8Array) => void): Promise<CableConnection>;
  /** Connects over the local network, without changing the route of any other request. */
  openSocket(host: string, port: number, timeoutS: number): Promise<ByteChannel>;
  /** Returns the router of the joined Wi-Fi network. On a camera's own network, that is the camera. */
  getWifiGateway(): Promise<string | null>;
  /** Returns this phone's own IPv4 address on Wi-Fi and on its hotspot, such as `172.20.10.1/28`. */
  listLocalSubnets(): Promise<string[]>;
  /** Shows the system's prompt, and returns false on failure. An open network has an empty `passphrase`. */
  joinNetwork(ssid: string, passphrase: string): Promise<boolean>;
  /** Undoes `joinNetwork`. A network that the user joined in Settings is not affected. */
  leaveNetwork(): void;
}
