import type { Schemas } from '@/lib/api/types';

export const PHOTO_FAILURE_MESSAGES: Record<Schemas['PhotoFailureReason'], string> = {
  truncated: 'The file is incomplete. Copy it from the card again.',
  notAnImage: "This file isn't a JPEG or PNG photo.",
  heic: "HEIC photos aren't supported. Export it as a JPEG.",
  tooManyPixels: 'The photo is over 120 megapixels. Export a smaller copy.',
  processingError: "We couldn't process this photo. Add it again.",
};
