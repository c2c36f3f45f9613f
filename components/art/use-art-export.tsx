import { useState, type ReactNode } from 'react';
import { useExportStage } from '@/components/export/use-export-stage';
import { ART_EXPORT_SIZE } from '@/constants/art';
import { useServices } from '@/contexts/RuntimeContext';
import { copyArtImage } from '@/lib/art/art-store';
import { useSaveArt } from '@/lib/art/queries';
import type { Artwork } from '@/lib/art/use-art-draft';
import { ArtCanvas } from './ArtCanvas';

/** `createImage` saves the art on its run, once however often it is exported, and returns a copy. */
export function useArtExport(
  runId: string,
  { design, crop, content }: Artwork,
): { stage: ReactNode; createImage: () => Promise<string> } {
  const { files } = useServices();
  const { stage, exportImage } = useExportStage();
  const saveArt = useSaveArt(runId);
  const [storedUrisByDesign] = useState(() => new Map<string, string>());

  async function renderAndSaveArt(): Promise<string> {
    const imageUris = design.photo ? [design.photo.uri] : [];
    const uri = await exportImage({
      sizePx: ART_EXPORT_SIZE,
      imageUris,
      renderContent: ({ width }, onImageLoad) => (
        <ArtCanvas
          design={design}
          crop={crop}
          content={content}
          width={width}
          photoProps={{ onDisplay: () => imageUris.forEach(onImageLoad) }}
        />
      ),
    });
    return saveArt.mutateAsync({ template: design.template, uri });
  }

  async function createImage(): Promise<string> {
    const designKey = JSON.stringify([design, crop]);
    const storedUri = storedUrisByDesign.get(designKey) ?? (await renderAndSaveArt());
    storedUrisByDesign.set(designKey, storedUri);
    return copyArtImage(files, storedUri);
  }

  return { stage, createImage };
}
