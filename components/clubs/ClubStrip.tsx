import { router, type Href } from 'expo-router';
import type { ReactNode } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import { Avatar } from '@/components/ui/Avatar';
import { Row } from '@/components/ui/Flex';
import { IconTile } from '@/components/ui/IconTile';
import { loadNextPage } from '@/components/ui/List';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { LARGE_TEXT_MAX_SCALE } from '@/constants/typography';
import { useJoinedClubs } from '@/lib/clubs/queries';

const TILE_SIZE = 56;

function StripItem({
  label,
  href,
  children,
}: {
  label: string;
  href: Href;
  children: ReactNode;
}): ReactNode {
  return (
    <Touchable aria-label={label} onPress={() => router.navigate(href)} style={styles.item}>
      {children}
      <Text
        variant="tabLabel"
        color="secondaryText"
        align="center"
        numberOfLines={2}
        maxFontSizeMultiplier={LARGE_TEXT_MAX_SCALE}
      >
        {label}
      </Text>
    </Touchable>
  );
}

/** The ways into search, then the clubs that the user has joined. */
export function ClubStrip(): ReactNode {
  const clubsQuery = useJoinedClubs();
  return (
    <FlatList
      horizontal
      showsHorizontalScrollIndicator={false}
      data={clubsQuery.data}
      onEndReached={() => loadNextPage(clubsQuery)}
      contentContainerStyle={styles.strip}
      ListHeaderComponent={
        <Row align="flex-start">
          <StripItem label="Runners" href="/discover">
            <IconTile icon="search" size={TILE_SIZE} />
          </StripItem>
          <StripItem label="All clubs" href="/discover?list=clubs">
            <IconTile icon="people" size={TILE_SIZE} />
          </StripItem>
        </Row>
      }
      renderItem={({ item }) => (
        <StripItem label={item.name} href={`/clubs/${item.id}`}>
          <Avatar name={item.name} shape="square" size={TILE_SIZE} />
        </StripItem>
      )}
    />
  );
}

const styles = StyleSheet.create({
  strip: { paddingHorizontal: 6, paddingBottom: 12 },
  item: { width: TILE_SIZE + 20, alignItems: 'center', gap: 6, paddingHorizontal: 2 },
});
