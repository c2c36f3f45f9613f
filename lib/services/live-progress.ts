export interface LiveProgress {
  title: string;
  statusText: string;
  onSaleCount: number;
  totalCount: number;
  needsAttention: boolean;
  /** Selects the type of Android's foreground service. */
  usesCamera: boolean;
}

/** A Live Activity on iOS. On Android, a foreground service with an ongoing notification. */
export interface LiveProgressService {
  /** The system can refuse this while the app is in the background. */
  startProgress(progress: LiveProgress): Promise<void>;
  updateProgress(progress: LiveProgress): Promise<void>;
  /** Leaves `progress` on display as the outcome, which the user can dismiss. */
  endProgress(progress: LiveProgress): Promise<void>;
}
