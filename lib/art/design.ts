import { ART_ACCENTS, type ART_GRADIENTS } from '@/constants/art';
import type { Schemas } from '@/lib/api/types';
import type { LocalImage } from '@/lib/services/files';

export type ArtTemplate = Schemas['ArtTemplate'];
export type GradientName = keyof typeof ART_GRADIENTS;

/** What the user chooses with the editor's controls. */
export interface ArtDesign {
  template: ArtTemplate;
  accent: string;
  gradient: GradientName;
  /** Covers the gradient. */
  photo: LocalImage | null;
  showsRoute: boolean;
  showsWholeRoute: boolean;
  showsDistance: boolean;
  time: 'moving' | 'elapsed' | null;
  showsPace: boolean;
}

export const DEFAULT_DESIGN: ArtDesign = {
  template: 'minimal',
  accent: ART_ACCENTS.Green,
  gradient: 'Forest',
  photo: null,
  showsRoute: true,
  showsWholeRoute: false,
  showsDistance: true,
  time: 'moving',
  showsPace: true,
};

export const ART_TEMPLATES: Record<ArtTemplate, { name: string; isFree: boolean }> = {
  minimal: { name: 'Minimal', isFree: true },
  bold: { name: 'Bold', isFree: true },
  route: { name: 'Full route', isFree: true },
  poster: { name: 'Poster', isFree: false },
  bib: { name: 'Race bib', isFree: false },
  record: { name: 'Record', isFree: false },
  splits: { name: 'Splits', isFree: false },
  elevation: { name: 'Elevation', isFree: false },
};
