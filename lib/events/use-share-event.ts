import { useServices } from '@/contexts/RuntimeContext';
import { showErrorBanner } from '@/lib/feedback/banners';
import type { RaceEvent } from './queries';

/** Shares a web link, since messaging apps do not make an app's own URL scheme tappable. */
export function useShareEvent(): (event: RaceEvent) => void {
  const { apiUrl, system } = useServices();
  return ({ id, name }) => {
    system
      .shareText(`Find your photos from ${name}: ${apiUrl}/links/events/${id}`)
      .catch(showErrorBanner);
  };
}
