import type { RaceEvent } from '@/lib/events/queries';
import { playHaptic } from '@/lib/feedback/haptics';
import { useEventPurchases } from '@/lib/purchases/queries';
import { useAddToCart, useCartItems, useRemoveFromCart } from './queries';

/** A selected photo is one that is in the cart. */
export interface PhotoSelection {
  selectedCount: number;
  getState(photoId: string): 'owned' | 'selected' | 'unselected';
  /** Selects those of `photoIds` that are not owned, or deselects them if all are selected. */
  togglePhotos(photoIds: string[]): void;
}

export function usePhotoSelection(event: RaceEvent): PhotoSelection {
  const addToCart = useAddToCart(event);
  const removeFromCart = useRemoveFromCart();
  const ownedIds = new Set(useEventPurchases(event.id).data?.map(({ photo }) => photo.id));
  const selectedIds = new Set(
    useCartItems()
      .data?.filter((item) => item.eventId === event.id && !ownedIds.has(item.photoId))
      .map((item) => item.photoId),
  );

  const getState: PhotoSelection['getState'] = (photoId) => {
    if (ownedIds.has(photoId)) return 'owned';
    return selectedIds.has(photoId) ? 'selected' : 'unselected';
  };

  return {
    selectedCount: selectedIds.size,
    getState,
    togglePhotos(photoIds) {
      playHaptic('selection');
      const unselectedIds = photoIds.filter((photoId) => getState(photoId) === 'unselected');
      if (unselectedIds.length > 0) addToCart.mutate(unselectedIds);
      else removeFromCart.mutate(photoIds);
    },
  };
}
