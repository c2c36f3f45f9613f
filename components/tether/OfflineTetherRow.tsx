import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { gaps } from '@/constants/layout';
import { useIsOnline } from '@/lib/api/use-is-online';
import { useOpenEvents } from '@/lib/tether/open-events';

/** Tells a photographer who is offline that a session can still start. */
export function OfflineTetherRow(): ReactNode {
  const { events } = useOpenEvents();
  if (useIsOnline() || !events?.length) return null;
  return (
    <View style={{ paddingBottom: gaps.row }}>
      <RowGroup>
        <ListRow
          icon="camera-outline"
          title="Shoot without a signal"
          subtitle="Shots wait on this phone and upload later"
          onPress={() => router.navigate('/tether')}
        />
      </RowGroup>
    </View>
  );
}
