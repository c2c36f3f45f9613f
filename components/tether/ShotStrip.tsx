import { FlashList } from '@shopify/flash-list';
import { router } from 'expo-router';
import { memo, type ReactNode } from 'react';
import { isEqual } from 'es-toolkit';
import { View } from 'react-native';
import { Badge } from '@/components/ui/Badge';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Row } from '@/components/ui/Flex';
import { IconTile } from '@/components/ui/IconTile';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { UPLOAD_STATUS_BADGES } from '@/components/uploads/upload-status';
import { UploadThumbnail } from '@/components/uploads/UploadThumbnail';
import { gutters, radii } from '@/constants/layout';
import { createThemedStyles } from '@/contexts/ThemeContext';
import type { UploadRow } from '@/lib/database/schema/uploads';
import { useLatestUploads } from '@/lib/uploads/queries';
import { getSentFraction } from '@/lib/uploads/upload-rows';

const TILE_SIZE = 104;
const TILE_MARGIN = 4;

function openUploads(eventId: string): void {
  router.navigate(`/photographer/events/${eventId}/uploads`);
}

function openUpload({ status, photoId, eventId }: UploadRow): void {
  if (status === 'onSale') router.navigate(`/photographer/photos/${photoId}`);
  else openUploads(eventId);
}

/** Each refresh reads new row objects, so they are compared by value. */
const ShotTile = memo(function ShotTile({ upload }: { upload: UploadRow }): ReactNode {
  const styles = useStyles();
  const badge = UPLOAD_STATUS_BADGES[upload.status];
  return (
    <Touchable
      aria-label={`${upload.filename}, ${badge.label}`}
      onPress={() => openUpload(upload)}
      style={styles.tile}
    >
      <View>
        <UploadThumbnail upload={upload} size={TILE_SIZE} />
        {upload.status === 'uploading' && (
          <View style={styles.progress}>
            <ProgressBar
              color="distance"
              fraction={getSentFraction(upload)}
              accessibilityLabel="Sent"
            />
          </View>
        )}
      </View>
      <Row>
        <Badge {...badge} />
      </Row>
    </Touchable>
  );
}, isEqual);

/** The event's newest shots from this phone, each with its state. */
export function ShotStrip({ eventId }: { eventId: string }): ReactNode {
  const styles = useStyles();
  const uploads = useLatestUploads(eventId).data;
  if (!uploads) return null;
  if (uploads.length === 0) {
    return (
      <Card gap={8} style={styles.emptyCard}>
        <IconTile icon="aperture" size={52} />
        <Text variant="section" align="center">
          Ready for your first shot
        </Text>
        <Text variant="row" color="secondaryText" align="center">
          Each one appears here and goes on sale. The screen stays on until you end the session.
        </Text>
      </Card>
    );
  }
  return (
    <Section
      title="Latest shots"
      action={
        <Button
          label="See all"
          variant="text"
          size="small"
          onPress={() => openUploads(eventId)}
          style={styles.action}
        />
      }
    >
      <View style={styles.strip}>
        <FlashList
          horizontal
          testID="shot-strip"
          data={uploads}
          keyExtractor={(upload) => String(upload.id)}
          renderItem={({ item }) => <ShotTile upload={item} />}
          showsHorizontalScrollIndicator={false}
          // New shots arrive at the start and should be seen there.
          maintainVisibleContentPosition={{ disabled: true }}
          contentContainerStyle={styles.stripContent}
        />
      </View>
    </Section>
  );
}

const useStyles = createThemedStyles((colors) => ({
  emptyCard: {
    alignItems: 'center',
    padding: 24,
    borderStyle: 'dashed',
    borderColor: colors.strongBorder,
  },
  action: { marginRight: -12, marginVertical: -10 },
  strip: { marginHorizontal: -gutters.list },
  stripContent: { paddingHorizontal: gutters.list - TILE_MARGIN },
  tile: { gap: 6, paddingHorizontal: TILE_MARGIN },
  progress: {
    position: 'absolute',
    left: 8,
    right: 8,
    bottom: 8,
    padding: 2,
    borderRadius: radii.pill,
    backgroundColor: colors.page,
  },
}));
