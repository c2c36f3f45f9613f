import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { CheckCircle } from '@/components/ui/CheckCircle';
import { PhotoLabel } from '@/components/ui/PhotoLabel';
import { Touchable } from '@/components/ui/Touchable';
import { radii } from '@/constants/layout';
import { createThemedStyles } from '@/contexts/ThemeContext';
import type { PhotoSelection } from '@/lib/cart/use-photo-selection';

interface SelectionMarkProps {
  selection: PhotoSelection;
  photoId: string;
  accessibilityLabel: string;
}

/** Overlays a photo with its checkbox and outline, or with a label if the user owns it. */
export function SelectionMark({
  selection,
  photoId,
  accessibilityLabel,
}: SelectionMarkProps): ReactNode {
  const styles = useStyles();
  const state = selection.getState(photoId);
  if (state === 'owned')
    return <PhotoLabel icon="bag-check" text="Owned" style={styles.ownedLabel} />;
  return (
    <>
      {state === 'selected' && <View style={[StyleSheet.absoluteFill, styles.outline]} />}
      <Touchable
        role="checkbox"
        aria-label={accessibilityLabel}
        aria-checked={state === 'selected'}
        onPress={() => selection.togglePhotos([photoId])}
        style={styles.checkbox}
      >
        <CheckCircle isChecked={state === 'selected'} isOnPhoto />
      </Touchable>
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  outline: {
    borderWidth: 3,
    borderColor: colors.buttonFill,
    borderRadius: radii.row,
    boxShadow: `inset 0 0 0 2px ${colors.page}`,
    pointerEvents: 'none',
  },
  ownedLabel: { position: 'absolute', top: 6, right: 6, pointerEvents: 'none' },
  checkbox: {
    position: 'absolute',
    top: 0,
    right: 0,
    padding: 7,
    paddingLeft: 13,
    paddingBottom: 13,
  },
}));
