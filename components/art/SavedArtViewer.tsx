import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { ExportButtons } from '@/components/export/ExportButtons';
import { Button } from '@/components/ui/Button';
import { FittedFrame } from '@/components/ui/FittedFrame';
import { StackHeader } from '@/components/ui/Headers';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { ART_CANVAS } from '@/constants/art';
import { useServices } from '@/contexts/RuntimeContext';
import { copyArtImage, type SavedArt } from '@/lib/art/art-store';
import { ART_TEMPLATES } from '@/lib/art/design';
import { useRetryRefusedArt } from '@/lib/art/queries';
import { DeleteArtButton } from './DeleteArtButton';

function RefusalNotice({ art: { id, refusalMessage } }: { art: SavedArt }): ReactNode {
  const retryArt = useRetryRefusedArt();
  if (refusalMessage === null) return null;
  return (
    <Notice
      message={`This art is only on this phone. ${refusalMessage}`}
      icon="cloud-offline-outline"
      color="record"
      action={
        <Button label="Retry" variant="text" size="small" onPress={() => retryArt.mutate(id)} />
      }
    />
  );
}

export function SavedArtViewer({ art }: { art: SavedArt }): ReactNode {
  const { files } = useServices();
  const { name } = ART_TEMPLATES[art.template];
  return (
    <Screen
      header={<StackHeader title={name} actions={<DeleteArtButton artId={art.id} />} />}
      footer={
        <>
          <RefusalNotice art={art} />
          <ExportButtons createImage={() => copyArtImage(files, art.uri)} />
        </>
      }
    >
      <FittedFrame aspectRatio={ART_CANVAS.width / ART_CANVAS.height}>
        {(size) => (
          <Image
            source={art.uri}
            accessible
            accessibilityLabel={`${name} art`}
            accessibilityIgnoresInvertColors
            style={size}
          />
        )}
      </FittedFrame>
    </Screen>
  );
}
