export interface SystemService {
  /** Opens the app's page in the phone's Settings. */
  openSettings(): Promise<void>;
  /** Opens the share sheet. */
  shareText(message: string): Promise<void>;
  shareFile(uri: string): Promise<void>;
}
