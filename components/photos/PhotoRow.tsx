import { clamp, sumBy } from 'es-toolkit';
import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { Column, Row } from '@/components/ui/Flex';
import { Skeleton } from '@/components/ui/Skeleton';
import { gaps, gutters, radii } from '@/constants/layout';
import { createThemedStyles } from '@/contexts/ThemeContext';

interface PhotoSize {
  id: string;
  width: number;
  height: number;
}

/** Keeps a single portrait photo from filling the screen. */
const MAX_ROW_HEIGHT = 280;

/** A panorama is cropped, so that its neighbour stays large enough to tap. */
function getAspectRatio({ width, height }: PhotoSize): number {
  return clamp(width / height, 0.6, 1.8);
}

/** Photos side by side at one height and in their own proportions, across a list's width. */
export function PhotoRow<Photo extends PhotoSize>({
  photos,
  renderPhoto,
}: {
  photos: Photo[];
  renderPhoto: (photo: Photo) => ReactNode;
}): ReactNode {
  const styles = useStyles();
  const availableWidth =
    useWindowDimensions().width - 2 * gutters.list - (photos.length - 1) * gaps.row;
  const height = Math.min(availableWidth / sumBy(photos, getAspectRatio), MAX_ROW_HEIGHT);
  return (
    <Row gap={gaps.row}>
      {photos.map((photo) => (
        <View
          key={photo.id}
          style={[
            styles.cell,
            { height, width: height * getAspectRatio(photo), flexGrow: photos.length - 1 },
          ]}
        >
          {renderPhoto(photo)}
        </View>
      ))}
    </Row>
  );
}

export function PhotoRowSkeletons(): ReactNode {
  return (
    <Column gap={gaps.row}>
      {[2, 1, 0.5].map((flex) => (
        <Row key={flex} gap={gaps.row}>
          <Skeleton flex={flex} height={160} borderRadius={radii.row} />
          <Skeleton flex={1} height={160} borderRadius={radii.row} />
        </Row>
      ))}
    </Column>
  );
}

const useStyles = createThemedStyles((colors) => ({
  cell: { borderRadius: radii.row, overflow: 'hidden', backgroundColor: colors.card },
}));
