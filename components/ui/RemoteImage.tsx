import { Image, type ImageProps } from 'expo-image';
import type { ReactNode } from 'react';
import { FADE_DURATION_MS } from '@/constants/layout';
import { useServices } from '@/contexts/RuntimeContext';

interface RemoteImageProps extends Omit<ImageProps, 'source' | 'placeholder'> {
  /** A signed, root-relative media URL from the API. */
  url: string;
  thumbhash?: string;
}

export function RemoteImage({ url, thumbhash, ...props }: RemoteImageProps): ReactNode {
  const { apiUrl } = useServices();
  // The signature in the query string changes every few hours; the path identifies the image.
  const [path] = url.split('?');
  return (
    <Image
      source={{ uri: `${apiUrl}${url}`, cacheKey: path }}
      recyclingKey={path}
      placeholder={thumbhash ? { thumbhash } : undefined}
      placeholderContentFit="cover"
      cachePolicy="memory-disk"
      transition={FADE_DURATION_MS}
      accessibilityIgnoresInvertColors
      {...props}
    />
  );
}
