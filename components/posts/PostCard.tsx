import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Avatar } from '@/components/ui/Avatar';
import { Column, Row } from '@/components/ui/Flex';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { gutters, MIN_TOUCH_SIZE } from '@/constants/layout';
import { formatTimeAgo } from '@/lib/format/times';
import type { Post } from '@/lib/posts/queries';
import { ContentMenu } from './ContentMenu';
import { PostActions } from './PostActions';
import { PostImages } from './PostImages';
import { RunCard } from './RunCard';

export interface PostCardProps {
  post: Post;
  /** The page that lists the post, to which the card needs no link. */
  listedOn?: 'author' | 'club';
  /** In a list, long text is cut short, and a tap on the text or the run calls this. */
  onOpen?: () => void;
  onComment: () => void;
  /** Called once the post is deleted or hidden. */
  onRemoved?: () => void;
}

const PREVIEW_LINE_COUNT = 6;

function PostBody({ post, lineCount }: { post: Post; lineCount?: number }): ReactNode {
  return (
    <Column gap={12} style={styles.inset}>
      {post.text ? (
        <Text numberOfLines={lineCount} selectable={!lineCount}>
          {post.text}
        </Text>
      ) : null}
      {post.run && <RunCard run={post.run} isCompact={post.images.length > 0} />}
      {!post.text && !post.run && (
        <Text color="mutedText">The run in this post has been deleted.</Text>
      )}
    </Column>
  );
}

function ClubLink({ club }: { club: NonNullable<Post['club']> }): ReactNode {
  return (
    <Touchable
      aria-label={`Posted in ${club.name}`}
      onPress={() => router.navigate(`/clubs/${club.id}`)}
      style={[styles.inset, styles.clubLink]}
    >
      <Avatar name={club.name} shape="square" size={20} />
      <Text variant="label" color="secondaryText" numberOfLines={1}>
        {club.name}
      </Text>
      <Icon name="chevron-forward" size={13} color="mutedText" />
    </Touchable>
  );
}

export function PostCard({
  post,
  listedOn,
  onOpen,
  onComment,
  onRemoved,
}: PostCardProps): ReactNode {
  const { author, club, images } = post;
  const hasOnlyImages = images.length > 0 && !post.text && !post.run;
  const body = onOpen ? (
    <Touchable accessibilityHint="Opens the post" onPress={onOpen}>
      <PostBody post={post} lineCount={PREVIEW_LINE_COUNT} />
    </Touchable>
  ) : (
    <PostBody post={post} />
  );
  return (
    <Column testID="post" gap={12} style={styles.post}>
      {listedOn !== 'club' && club && <ClubLink club={club} />}
      <Row style={styles.header}>
        <Touchable
          role={listedOn === 'author' ? 'summary' : 'button'}
          disabled={listedOn === 'author'}
          onPress={() => router.navigate(`/people/${author.id}`)}
          style={styles.author}
        >
          <Avatar name={author.displayName} url={author.avatarUrl} size={44} />
          <Column flex={1} gap={1} align="flex-start">
            <Text variant="bodyStrong" numberOfLines={1}>
              {author.displayName}
            </Text>
            <Text variant="metadata" color="secondaryText">
              {formatTimeAgo(post.createdAt)}
            </Text>
          </Column>
        </Touchable>
        <ContentMenu
          key={post.id}
          content={{ contentType: 'post', contentId: post.id }}
          author={author}
          onRemoved={onRemoved}
        />
      </Row>
      {!hasOnlyImages && body}
      {/* A list recycles this component, so the keys reset the state of the previous post. */}
      {images.length > 0 && <PostImages key={post.id} images={images} />}
      <PostActions post={post} onComment={onComment} />
    </Column>
  );
}

const styles = StyleSheet.create({
  post: { paddingTop: 16, paddingBottom: 6 },
  inset: { paddingHorizontal: gutters.list },
  header: { paddingLeft: gutters.list, paddingRight: 6 },
  author: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: 12 },
  clubLink: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    minHeight: MIN_TOUCH_SIZE,
    marginVertical: -12,
  },
});
