import type { ReactNode } from 'react';
import { Chip } from '@/components/ui/Chip';
import { Row } from '@/components/ui/Flex';
import { Section } from '@/components/ui/Section';
import { useServices } from '@/contexts/RuntimeContext';
import { setDevControls, useDevControls } from '../controls';

const SOURCE_LABELS = {
  runner: 'Runner 1234',
  stranger: 'Stranger',
  'two-faces': 'Two faces',
  'no-face': 'No face',
  webcam: 'Webcam',
};

export function CameraControls(): ReactNode {
  const { photoLibrary } = useServices();
  const selectedSource = useDevControls((controls) => controls.cameraSource);

  async function pickFile(): Promise<void> {
    const [photo] = await photoLibrary.pickPhotos({ maxCount: 1 });
    if (photo) setDevControls({ cameraSource: photo.uri });
  }

  return (
    <Section title="The camera sees" variant="overline">
      <Row wraps style={{ columnGap: 8 }}>
        {Object.entries(SOURCE_LABELS).map(([cameraSource, label]) => (
          <Chip
            key={cameraSource}
            label={label}
            isSelected={cameraSource === selectedSource}
            onPress={() => setDevControls({ cameraSource })}
          />
        ))}
        <Chip label="A file…" isSelected={!(selectedSource in SOURCE_LABELS)} onPress={pickFile} />
      </Row>
    </Section>
  );
}
