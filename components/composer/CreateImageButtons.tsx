import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { Button } from '@/components/ui/Button';
import { Row } from '@/components/ui/Flex';

/** Each opens a screen whose Post button returns to the composer with its image. */
export function CreateImageButtons({ runId }: { runId: string | null }): ReactNode {
  return (
    <Row gap={8} wraps>
      <Button
        label="Take a photo"
        icon="camera-outline"
        variant="neutral"
        size="small"
        onPress={() => router.navigate('/camera')}
      />
      <Button
        label="Create art"
        icon="color-palette-outline"
        variant="neutral"
        size="small"
        onPress={() => router.navigate(runId ? `/art/new?runId=${runId}` : '/art/new')}
      />
    </Row>
  );
}
