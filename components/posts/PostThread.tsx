import type { FlashListRef } from '@shopify/flash-list';
import { useRef, useState, type ReactNode } from 'react';
import { StyleSheet, View, type TextInput as NativeTextInput } from 'react-native';
import { StackHeader } from '@/components/ui/Headers';
import { List, loadNextPage, NextPageFooter } from '@/components/ui/List';
import { QueryState } from '@/components/ui/QueryState';
import { Screen } from '@/components/ui/Screen';
import { RowSkeletons } from '@/components/ui/Skeleton';
import { Text } from '@/components/ui/Text';
import { gutters } from '@/constants/layout';
import { useRefreshCommunity } from '@/lib/community/cache';
import { navigateBack } from '@/lib/navigation/navigate-back';
import { useComments, type Post, type PostComment } from '@/lib/posts/queries';
import { CommentForm } from './CommentForm';
import { CommentRow } from './CommentRow';
import { PostCard } from './PostCard';
import { PostDivider } from './PostList';

/** A post with its comments, newest first, and the field that adds one. */
export function PostThread({ post }: { post: Post }): ReactNode {
  const commentsQuery = useComments(post.id);
  const listRef = useRef<FlashListRef<PostComment>>(null);
  const inputRef = useRef<NativeTextInput>(null);
  const [postHeight, setPostHeight] = useState(0);
  const scrollToComments = (): void =>
    listRef.current?.scrollToOffset({ offset: postHeight, animated: true });

  const header = (
    <>
      <View onLayout={({ nativeEvent }) => setPostHeight(nativeEvent.layout.height)}>
        <PostCard
          post={post}
          onComment={() => inputRef.current?.focus()}
          onRemoved={navigateBack}
        />
      </View>
      <PostDivider />
      <Text role="heading" variant="section" style={styles.heading}>
        Comments
      </Text>
    </>
  );

  return (
    <Screen
      header={<StackHeader title="Post" />}
      footer={<CommentForm postId={post.id} inputRef={inputRef} onSent={scrollToComments} />}
    >
      <List
        ref={listRef}
        data={commentsQuery.data}
        gutter={0}
        keyExtractor={({ id }) => id}
        onRefresh={useRefreshCommunity()}
        onEndReached={() => loadNextPage(commentsQuery)}
        ListHeaderComponent={header}
        ListEmptyComponent={
          <View style={styles.inset}>
            <QueryState query={commentsQuery} skeleton={<RowSkeletons rowCount={2} />}>
              {() => <Text color="secondaryText">No comments yet. Be the first.</Text>}
            </QueryState>
          </View>
        }
        ListFooterComponent={<NextPageFooter query={commentsQuery} />}
        renderItem={({ item }) => <CommentRow comment={item} post={post} />}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  heading: { padding: gutters.list, paddingBottom: 10 },
  inset: { paddingHorizontal: gutters.list },
});
