import { Image } from 'expo-image';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { ExportButtons } from '@/components/export/ExportButtons';
import { CurrentBanner } from '@/components/ui/BannerHost';
import { Button } from '@/components/ui/Button';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { FittedFrame } from '@/components/ui/FittedFrame';
import { FullScreenModal } from '@/components/ui/FullScreenModal';
import { StackHeader } from '@/components/ui/Headers';
import { IconButton } from '@/components/ui/IconButton';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { ART_CANVAS } from '@/constants/art';
import { useServices } from '@/contexts/RuntimeContext';
import { ThemeContext } from '@/contexts/ThemeContext';
import { copyArtImage, type SavedArt } from '@/lib/art/art-store';
import { ART_TEMPLATES } from '@/lib/art/design';
import { useDeleteArt, useRetryRefusedArt } from '@/lib/art/queries';

export function SavedArtViewer({
  art,
  onClose,
}: {
  art: SavedArt;
  onClose: () => void;
}): ReactNode {
  const { files } = useServices();
  const [isConfirmingDelete, setIsConfirmingDelete] = useState(false);
  const deleteArt = useDeleteArt();
  const retryArt = useRetryRefusedArt();

  function postImage(imageUri: string): void {
    onClose();
    router.push({ pathname: '/posts/new', params: { imageUri } });
  }

  const deleteButton = (
    <IconButton
      icon="trash-outline"
      accessibilityLabel="Delete art"
      onPress={() => setIsConfirmingDelete(true)}
    />
  );
  const footer = (
    <>
      {art.refusalMessage !== null && (
        <Notice
          message={`This art is only on this phone. ${art.refusalMessage}`}
          icon="cloud-offline-outline"
          color="record"
          action={
            <Button
              label="Retry"
              variant="text"
              size="small"
              onPress={() => retryArt.mutate(art.id)}
            />
          }
        />
      )}
      <ExportButtons createImage={() => copyArtImage(files, art.uri)} onPost={postImage} />
    </>
  );

  return (
    <FullScreenModal animationType="fade" onClose={onClose}>
      <ThemeContext value="dark">
        <Screen
          header={
            <StackHeader
              title={ART_TEMPLATES[art.template].name}
              actions={deleteButton}
              onBack={onClose}
            />
          }
          footer={footer}
        >
          <FittedFrame aspectRatio={ART_CANVAS.width / ART_CANVAS.height}>
            {(size) => (
              <Image
                source={art.uri}
                accessible
                accessibilityLabel={`${ART_TEMPLATES[art.template].name} art`}
                accessibilityIgnoresInvertColors
                style={size}
              />
            )}
          </FittedFrame>
        </Screen>
        {isConfirmingDelete && (
          <ConfirmSheet
            title="Delete this art?"
            message="It's removed from this run. Copies in your gallery and posts stay."
            confirmLabel="Delete art"
            cancelLabel="Keep it"
            isDestructive
            mutation={deleteArt}
            onConfirm={() => deleteArt.mutate(art.id)}
            onClose={() => setIsConfirmingDelete(false)}
          />
        )}
        <CurrentBanner />
      </ThemeContext>
    </FullScreenModal>
  );
}
