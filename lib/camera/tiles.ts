import { range } from 'es-toolkit';
import { editImage } from '@/lib/images/resize-image';
import type { ImageSize, LocalImage } from '@/lib/services/files';

/** Android's image pipeline halves an SVG image that is longer than this. */
const MAX_TILE_SIDE_PX = 2048;
/** Tiles overlap, so that rounding leaves no seam. */
const TILE_STEP_PX = MAX_TILE_SIDE_PX - 16;

interface TileRegion extends ImageSize {
  originX: number;
  originY: number;
}

export type Tile = TileRegion & LocalImage;

export function listTileRegions({ width, height }: ImageSize): TileRegion[] {
  return range(0, height, TILE_STEP_PX).flatMap((originY) =>
    range(0, width, TILE_STEP_PX).map((originX) => ({
      originX,
      originY,
      width: Math.min(MAX_TILE_SIDE_PX, width - originX),
      height: Math.min(MAX_TILE_SIDE_PX, height - originY),
    })),
  );
}

/** Writes `image` as temporary tiles, which the caller deletes. */
export function createTiles(image: LocalImage): Promise<Tile[]> {
  return Promise.all(
    listTileRegions(image).map(async (region) => {
      const { uri } = await editImage(image.uri, 1, (context) => context.crop(region));
      return { ...region, uri };
    }),
  );
}
