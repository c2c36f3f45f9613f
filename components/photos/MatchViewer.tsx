import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { Button } from '@/components/ui/Button';
import type { PhotoSelection } from '@/lib/cart/use-photo-selection';
import type { RaceEvent } from '@/lib/events/queries';
import { formatMoney } from '@/lib/format/money';
import type { PhotoMatch } from '@/lib/photos/queries';
import { PhotoViewer } from './PhotoViewer';
import { RemovalRequestButton } from './RemovalRequestButton';

interface MatchViewerProps {
  event: RaceEvent;
  matches: PhotoMatch[];
  selection: PhotoSelection;
  initialIndex: number;
  onClose: () => void;
}

export function MatchViewer({
  event,
  matches,
  selection,
  initialIndex,
  onClose,
}: MatchViewerProps): ReactNode {
  function openPurchases(): void {
    onClose();
    router.navigate(`/purchases/${event.id}`);
  }

  function renderCartButton({ id }: PhotoMatch): ReactNode {
    const togglePhoto = (): void => selection.togglePhotos([id]);
    switch (selection.getState(id)) {
      case 'owned':
        return (
          <Button
            label="Open in Purchases"
            icon="bag-check"
            variant="neutral"
            onPress={openPurchases}
          />
        );
      case 'selected':
        return (
          <Button
            label="In your cart"
            accessibilityLabel="Remove from cart"
            icon="checkmark-circle"
            variant="outlined"
            onPress={togglePhoto}
          />
        );
      case 'unselected':
        return (
          <Button
            label={`Add to cart · ${formatMoney(event.pricePerPhotoCents, event.currency)}`}
            icon="cart"
            onPress={togglePhoto}
          />
        );
    }
  }

  return (
    <PhotoViewer
      photos={matches}
      initialIndex={initialIndex}
      timeZone={event.timeZone}
      renderHeaderAction={(match) => <RemovalRequestButton match={match} onRequested={onClose} />}
      renderActions={renderCartButton}
      onClose={onClose}
    />
  );
}
