import { router, type Href } from 'expo-router';
import type { ReactNode } from 'react';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import type { PhotoSelection } from '@/lib/cart/use-photo-selection';
import type { RaceEvent } from '@/lib/events/queries';
import { formatMoney } from '@/lib/format/money';
import type { PhotoMatch } from '@/lib/photos/queries';
import { PhotoViewer } from './PhotoViewer';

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
  function openScreen(href: Href): void {
    onClose();
    router.navigate(href);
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
            onPress={() => openScreen(`/purchases/${event.id}`)}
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
      renderHeaderAction={({ id }) => (
        <IconButton
          icon="flag-outline"
          accessibilityLabel="Ask to remove this photo"
          onPress={() => openScreen(`/removal-requests/new?photoId=${id}`)}
        />
      )}
      renderActions={renderCartButton}
      onClose={onClose}
    />
  );
}
