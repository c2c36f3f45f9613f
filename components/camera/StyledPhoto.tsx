import { useId, type ReactNode } from 'react';
import { Platform } from 'react-native';
import Svg, { Defs, FeColorMatrix, Filter, G, Image } from 'react-native-svg';
import type { Size } from '@/components/ui/MeasuredView';
import { buildColorMatrix, type CameraStyle, type ColorSpace } from '@/lib/camera/styles';
import type { Tile } from '@/lib/camera/tiles';
import type { LocalImage } from '@/lib/services/files';

/** Android's `ColorMatrix` works on encoded values, and iOS's Core Image on linear light. */
const FILTER_COLOR_SPACE: ColorSpace = Platform.OS === 'android' ? 'sRGB' : 'linearRGB';

interface StyledPhotoProps extends Size {
  photo: LocalImage;
  /** The parts of a photo that is too large to draw as one image. */
  tiles?: Tile[];
  cameraStyle: CameraStyle;
  intensity?: number;
  onTileLoad?: (uri: string) => void;
}

/** Covers the given size with `photo`. Thumbnails, the preview and the export all draw this. */
export function StyledPhoto({
  photo,
  tiles = [{ ...photo, originX: 0, originY: 0 }],
  cameraStyle,
  intensity = 1,
  onTileLoad,
  width,
  height,
}: StyledPhotoProps): ReactNode {
  const filterId = useId();
  return (
    // `Svg` drops the fraction of a size, which would leave a blank edge on the export.
    <Svg
      width={Math.ceil(width)}
      height={Math.ceil(height)}
      viewBox={`0 0 ${photo.width} ${photo.height}`}
      preserveAspectRatio="xMidYMid slice"
    >
      <Defs>
        {/* Android reads this region in points, and iOS in the units of `viewBox`. */}
        <Filter
          id={filterId}
          filterUnits="userSpaceOnUse"
          x={0}
          y={0}
          width={Math.max(photo.width, width)}
          height={Math.max(photo.height, height)}
        >
          <FeColorMatrix
            type="matrix"
            values={buildColorMatrix(cameraStyle, intensity, FILTER_COLOR_SPACE)}
          />
        </Filter>
      </Defs>
      <G filter={`url(#${filterId})`}>
        {tiles.map((tile) => (
          <Image
            key={tile.uri}
            href={{ uri: tile.uri }}
            x={tile.originX}
            y={tile.originY}
            width={tile.width}
            height={tile.height}
            onLoad={() => onTileLoad?.(tile.uri)}
          />
        ))}
      </G>
    </Svg>
  );
}
