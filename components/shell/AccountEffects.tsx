import { usePendingLinkNavigation } from '@/lib/navigation/pending-link';
import { useUserRefresh } from '@/lib/profile/queries';

/** The work that runs on every screen while a user is signed in. */
export function AccountEffects(): null {
  usePendingLinkNavigation();
  useUserRefresh();
  return null;
}
