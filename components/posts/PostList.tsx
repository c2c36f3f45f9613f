import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { Column, Row } from '@/components/ui/Flex';
import { List, loadNextPage, NextPageFooter } from '@/components/ui/List';
import { QueryFallback } from '@/components/ui/QueryState';
import { Skeleton } from '@/components/ui/Skeleton';
import { gutters, radii } from '@/constants/layout';
import { createThemedStyles } from '@/contexts/ThemeContext';
import type { PagedQuery } from '@/lib/api/types';
import { useRefreshCommunity } from '@/lib/community/cache';
import { useOpenPost, type Post } from '@/lib/posts/queries';
import { PostCard, type PostCardProps } from './PostCard';

interface PostListProps extends Pick<PostCardProps, 'listedOn'> {
  query: PagedQuery<Post>;
  header: ReactElement | null;
  emptyState: ReactElement;
}

export function PostDivider(): ReactNode {
  return <View style={useStyles().divider} />;
}

export function PostSkeleton(): ReactNode {
  return (
    <Column gap={12} style={useStyles().skeleton}>
      <Row gap={12}>
        <Skeleton width={44} height={44} borderRadius={radii.pill} />
        <Column flex={1} gap={8}>
          <Skeleton width="45%" height={14} />
          <Skeleton width="25%" height={10} />
        </Column>
      </Row>
      <Skeleton width="85%" height={14} />
      <Skeleton height={260} borderRadius={radii.panel} />
    </Column>
  );
}

/** Posts from edge to edge below `header`. Pulling refreshes the header's data too. */
export function PostList({ query, header, listedOn, emptyState }: PostListProps): ReactNode {
  const styles = useStyles();
  const openPost = useOpenPost();
  return (
    <List
      data={query.data}
      gutter={0}
      keyExtractor={({ id }) => id}
      onRefresh={useRefreshCommunity()}
      onEndReached={() => loadNextPage(query)}
      onEndReachedThreshold={2}
      ListHeaderComponent={
        header && (
          <>
            {header}
            <PostDivider />
          </>
        )
      }
      ItemSeparatorComponent={PostDivider}
      ListEmptyComponent={
        <View style={styles.inset}>
          {query.data ? emptyState : <QueryFallback query={query} skeleton={<PostSkeleton />} />}
        </View>
      }
      ListFooterComponent={<NextPageFooter query={query} />}
      renderItem={({ item }) => (
        <PostCard
          post={item}
          listedOn={listedOn}
          onOpen={() => openPost(item)}
          onComment={() => openPost(item)}
        />
      )}
    />
  );
}

const useStyles = createThemedStyles((colors) => ({
  divider: { height: 6, backgroundColor: colors.card },
  inset: { paddingHorizontal: gutters.list },
  skeleton: { paddingTop: 16 },
}));
