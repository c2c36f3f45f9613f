import { useArtSync } from '@/lib/art/queries';
import { usePendingLinkNavigation } from '@/lib/navigation/pending-link';
import { usePushListeners, usePushRegistration } from '@/lib/notifications/push';
import { useUserRefresh } from '@/lib/profile/queries';
import { useRecordingEffects } from '@/lib/recording/use-recording-effects';
import { useRunSync } from '@/lib/runs/queries';
import { useTetherEffects } from '@/lib/tether/hooks';
import { useTrainingSync } from '@/lib/training/queries';
import { useUploadRefresh } from '@/lib/uploads/queries';

/** The work that runs on every screen while a user is signed in. */
export function AccountEffects(): null {
  useArtSync();
  usePendingLinkNavigation();
  usePushListeners();
  usePushRegistration();
  useTetherEffects();
  useUploadRefresh();
  useUserRefresh();
  useRecordingEffects();
  useRunSync();
  useTrainingSync();
  return null;
}
