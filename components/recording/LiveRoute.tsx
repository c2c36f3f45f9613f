import { memo, type ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { BlankMap } from '@/components/runs/BlankMap';
import { Row } from '@/components/ui/Flex';
import { Text } from '@/components/ui/Text';
import { gutters, radii } from '@/constants/layout';
import { useUser } from '@/contexts/AccountContext';
import { createThemedStyles } from '@/contexts/ThemeContext';
import type { LiveState } from '@/lib/recording/recorder-state';
import { formatDuration } from '@/lib/runs/format';

const OUTLINE_POINT_COUNT = 400;

/** The route and the splits so far. They change with each fix, not with each tick of the clock. */
export const LiveRoute = memo(function LiveRoute({ state }: { state: LiveState }): ReactNode {
  const styles = useStyles();
  const { units } = useUser();
  const splitChips = state.completedSplits[units].map(({ paceS }, index) => (
    <Row key={index} gap={8} accessible style={styles.chip}>
      <Text variant="overline" color="secondaryText">
        {units} {index + 1}
      </Text>
      <Text variant="price">{formatDuration(paceS)}</Text>
    </Row>
  ));
  return (
    <>
      <View style={styles.map}>
        <BlankMap
          route={state.tracker.getRouteOutline(OUTLINE_POINT_COUNT)}
          emptyMessage="Your route appears once GPS finds you."
        />
      </View>
      {splitChips.length > 0 && (
        <ScrollView
          horizontal
          showsHorizontalScrollIndicator={false}
          style={styles.chipBar}
          contentContainerStyle={styles.chips}
        >
          {splitChips.reverse()}
        </ScrollView>
      )}
    </>
  );
});

const useStyles = createThemedStyles((colors) => ({
  map: { flex: 1, minHeight: 96, borderRadius: radii.panel, overflow: 'hidden' },
  chipBar: { flexGrow: 0, marginHorizontal: -gutters.list },
  chips: { gap: 8, paddingHorizontal: gutters.list },
  chip: {
    paddingHorizontal: 14,
    paddingVertical: 7,
    borderRadius: radii.panel,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
}));
