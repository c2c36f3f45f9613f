import { LinearGradient } from 'expo-linear-gradient';
import { useState, type ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';
import { PresetCamera } from '@/components/camera/PresetCamera';
import { CurrentBanner } from '@/components/ui/BannerHost';
import { ChipBar } from '@/components/ui/Chip';
import { Column } from '@/components/ui/Flex';
import { FullScreenModal } from '@/components/ui/FullScreenModal';
import { Icon, type IconName } from '@/components/ui/Icon';
import { ThumbnailOption } from '@/components/ui/ThumbnailOption';
import { ART_GRADIENTS, ART_THUMBNAIL_SIZE } from '@/constants/art';
import type { GradientName } from '@/lib/art/design';
import type { ArtDraft } from '@/lib/art/use-art-draft';
import { useLibraryPhoto } from '@/lib/images/import-photo';
import type { LocalImage } from '@/lib/services/files';
import { PurchasedPhotoSheet } from './PurchasedPhotoSheet';

interface PhotoSourceProps {
  label: string;
  icon: IconName;
  isBusy?: boolean;
  onPress: () => void;
}

function PhotoSource({ icon, isBusy, ...option }: PhotoSourceProps): ReactNode {
  return (
    <ThumbnailOption {...option}>
      <Column align="center" justify="center" style={ART_THUMBNAIL_SIZE}>
        {isBusy ? <ActivityIndicator /> : <Icon name={icon} size={24} />}
      </Column>
    </ThumbnailOption>
  );
}

export function BackgroundPanel({ design, changeDesign }: ArtDraft): ReactNode {
  const [openSource, setOpenSource] = useState<'purchases' | 'camera' | null>(null);
  const closeSource = (): void => setOpenSource(null);

  function selectPhoto(photo: LocalImage): void {
    changeDesign({ photo });
    closeSource();
  }

  const libraryPhoto = useLibraryPhoto(selectPhoto);
  return (
    <>
      <ChipBar>
        <PhotoSource
          label="Library"
          icon="images-outline"
          isBusy={libraryPhoto.isPending}
          onPress={libraryPhoto.mutate}
        />
        <PhotoSource
          label="Race photo"
          icon="ribbon-outline"
          onPress={() => setOpenSource('purchases')}
        />
        <PhotoSource label="Camera" icon="camera-outline" onPress={() => setOpenSource('camera')} />
        {(Object.keys(ART_GRADIENTS) as GradientName[]).map((gradient) => (
          <ThumbnailOption
            key={gradient}
            label={gradient}
            isSelected={!design.photo && gradient === design.gradient}
            onPress={() => changeDesign({ gradient, photo: null })}
          >
            <LinearGradient colors={ART_GRADIENTS[gradient]} style={ART_THUMBNAIL_SIZE} />
          </ThumbnailOption>
        ))}
      </ChipBar>
      {openSource === 'purchases' && (
        <PurchasedPhotoSheet onSelect={selectPhoto} onClose={closeSource} />
      )}
      {openSource === 'camera' && (
        <FullScreenModal animationType="fade" onClose={closeSource}>
          <PresetCamera isBackgroundOnly onUseAsBackground={selectPhoto} onClose={closeSource} />
          <CurrentBanner />
        </FullScreenModal>
      )}
    </>
  );
}
