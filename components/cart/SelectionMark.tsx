import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { CheckCircle } from '@/components/ui/CheckCircle';
import { PhotoLabel } from '@/components/ui/PhotoLabel';
import { Touchable } from '@/components/ui/Touchable';
import type { PhotoSelection } from '@/lib/cart/use-photo-selection';

interface SelectionMarkProps {
  selection: PhotoSelection;
  photoId: string;
  accessibilityLabel: string;
}

/** The top right corner of a photo: its checkbox, or a label if the user owns it. */
export function SelectionMark({
  selection,
  photoId,
  accessibilityLabel,
}: SelectionMarkProps): ReactNode {
  const state = selection.getState(photoId);
  if (state === 'owned')
    return <PhotoLabel icon="bag-check" text="Owned" style={styles.ownedLabel} />;
  return (
    <Touchable
      role="checkbox"
      aria-label={accessibilityLabel}
      aria-checked={state === 'selected'}
      onPress={() => selection.togglePhotos([photoId])}
      style={styles.checkbox}
    >
      <CheckCircle isChecked={state === 'selected'} isOnPhoto />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  ownedLabel: { position: 'absolute', top: 6, right: 6, pointerEvents: 'none' },
  checkbox: {
    position: 'absolute',
    top: 0,
    right: 0,
    padding: 7,
    paddingLeft: 13,
    paddingBottom: 13,
  },
});
