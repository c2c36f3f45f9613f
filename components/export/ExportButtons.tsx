import type { ReactNode } from 'react';
import { Button, type ButtonProps } from '@/components/ui/Button';
import { Row } from '@/components/ui/Flex';
import { GalleryDeniedSheet } from '@/components/ui/GalleryDeniedSheet';
import { useImageExport, type ExportDestination } from '@/lib/images/use-image-export';

const BUTTONS: (Omit<ButtonProps, 'onPress'> & { destination: ExportDestination })[] = [
  {
    destination: 'gallery',
    label: 'Save',
    accessibilityLabel: 'Save to gallery',
    icon: 'download-outline',
    variant: 'neutral',
  },
  { destination: 'post', label: 'Post', icon: 'paper-plane-outline', variant: 'neutral' },
  { destination: 'share', label: 'Share', icon: 'share-outline' },
];

export function ExportButtons({ createImage }: { createImage: () => Promise<string> }): ReactNode {
  const imageExport = useImageExport(createImage);
  return (
    <Row gap={8} wraps>
      {BUTTONS.map(({ destination, ...button }) => (
        <Button
          key={destination}
          {...button}
          size="small"
          isBusy={imageExport.isPending && imageExport.variables === destination}
          isDisabled={imageExport.isPending && imageExport.variables !== destination}
          onPress={() => imageExport.mutate(destination)}
          style={{ flexGrow: 1 }}
        />
      ))}
      <GalleryDeniedSheet mutation={imageExport} />
    </Row>
  );
}
