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

interface TemplateDefinition extends Pick<ArtDesign, 'accent' | 'gradient'> {
  name: string;
  isFree: boolean;
}

export const ART_TEMPLATES: Record<ArtTemplate, TemplateDefinition> = {
  minimal: { name: 'Minimal', isFree: true, accent: ART_ACCENTS.Green, gradient: 'Forest' },
  bold: { name: 'Bold', isFree: true, accent: ART_ACCENTS.Lime, gradient: 'Graphite' },
  route: { name: 'Full route', isFree: true, accent: ART_ACCENTS.Sky, gradient: 'Ocean' },
  poster: { name: 'Poster', isFree: false, accent: ART_ACCENTS.Gold, gradient: 'Ember' },
  bib: { name: 'Race bib', isFree: false, accent: ART_ACCENTS.Lime, gradient: 'Ocean' },
  record: { name: 'Record', isFree: false, accent: ART_ACCENTS.Gold, gradient: 'Graphite' },
  splits: { name: 'Splits', isFree: false, accent: ART_ACCENTS.Green, gradient: 'Forest' },
  elevation: { name: 'Elevation', isFree: false, accent: ART_ACCENTS.Coral, gradient: 'Dusk' },
};

/** A template has its own colours until the user chooses others. */
export function resolveDesign({ template = 'minimal', ...choices }: Partial<ArtDesign>): ArtDesign {
  const { accent, gradient } = ART_TEMPLATES[template];
  return {
    template,
    accent,
    gradient,
    photo: null,
    showsRoute: true,
    showsWholeRoute: false,
    showsDistance: true,
    time: 'moving',
    showsPace: true,
    ...choices,
  };
}
