import { memo, type ReactNode } from 'react';
import { ChipBar } from '@/components/ui/Chip';
import { ThumbnailOption } from '@/components/ui/ThumbnailOption';
import { CAMERA_STYLES, type CameraStyle } from '@/lib/camera/styles';
import type { LocalImage } from '@/lib/services/files';
import { StyledPhoto } from './StyledPhoto';

interface StyleStripProps {
  thumbnail: LocalImage;
  selectedStyle: CameraStyle;
  onSelect: (style: CameraStyle) => void;
}

/** Memoised, so that dragging the intensity slider redraws only the preview. */
export const StyleStrip = memo(function StyleStrip({
  thumbnail,
  selectedStyle,
  onSelect,
}: StyleStripProps): ReactNode {
  return (
    <ChipBar>
      {CAMERA_STYLES.map((style) => (
        <ThumbnailOption
          key={style.name}
          label={style.name}
          isSelected={style === selectedStyle}
          onPress={() => onSelect(style)}
        >
          <StyledPhoto photo={thumbnail} cameraStyle={style} width={62} height={74} />
        </ThumbnailOption>
      ))}
    </ChipBar>
  );
});
