import { useMemo, useState } from 'react';
import { useUser } from '@/contexts/AccountContext';
import { useNewRecords } from '@/lib/runs/queries';
import type { Run } from '@/lib/runs/run-repository';
import type { LocalImage } from '@/lib/services/files';
import { buildArtContent, type ArtContent } from './content';
import { adjustCrop, CENTERED_CROP, type Crop } from './crop';
import { resolveDesign, type ArtDesign } from './design';

/** Everything that determines the image. */
export interface Artwork {
  design: ArtDesign;
  crop: Crop;
  content: ArtContent;
}

export interface ArtDraft extends Artwork {
  /** The part of `design` that the user has set. */
  choices: Partial<ArtDesign>;
  changeDesign: (changes: Partial<ArtDesign>) => void;
  movePhoto: (step: Partial<Crop>) => void;
}

export function useArtDraft(run: Run, initialPhoto: LocalImage | null): ArtDraft {
  const { units, displayName: runnerName } = useUser();
  const newRecords = useNewRecords(run).data;
  const [choices, setChoices] = useState<Partial<ArtDesign>>({ photo: initialPhoto });
  const design = useMemo(() => resolveDesign(choices), [choices]);
  // Apart from `design`, since it changes on every frame of a gesture.
  const [crop, setCrop] = useState(CENTERED_CROP);
  const content = useMemo(
    () => buildArtContent(run, design, { units, runnerName, newRecords: newRecords ?? [] }),
    [run, design, units, runnerName, newRecords],
  );
  return {
    design,
    crop,
    content,
    choices,
    changeDesign(changes) {
      setChoices((current) => ({ ...current, ...changes }));
      if (changes.photo) setCrop(CENTERED_CROP);
    },
    movePhoto(step) {
      const { photo } = design;
      if (photo) setCrop((current) => adjustCrop(photo, current, step));
    },
  };
}
