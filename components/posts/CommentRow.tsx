import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Avatar } from '@/components/ui/Avatar';
import { Column, Row } from '@/components/ui/Flex';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { gutters, MIN_TOUCH_SIZE } from '@/constants/layout';
import { useUser } from '@/contexts/AccountContext';
import { formatTimeAgo } from '@/lib/format/times';
import type { Post, PostComment } from '@/lib/posts/queries';
import { ContentMenu } from './ContentMenu';

export function CommentRow({ comment, post }: { comment: PostComment; post: Post }): ReactNode {
  const { author } = comment;
  const isOnOwnPost = useUser().id === post.author.id;
  return (
    <Row gap={6} align="flex-start" style={styles.row}>
      <Touchable
        aria-label={`Profile of ${author.displayName}`}
        onPress={() => router.navigate(`/people/${author.id}`)}
        style={styles.avatar}
      >
        <Avatar name={author.displayName} url={author.avatarUrl} size={36} />
      </Touchable>
      <Column flex={1} gap={1} accessible style={styles.content}>
        <Row gap={8} align="baseline">
          <Text variant="label" numberOfLines={1}>
            {author.displayName}
          </Text>
          <Text variant="metadata" color="mutedText" style={styles.age}>
            {formatTimeAgo(comment.createdAt)}
          </Text>
        </Row>
        <Text selectable>{comment.text}</Text>
      </Column>
      <ContentMenu
        key={comment.id}
        content={{ contentType: 'comment', contentId: comment.id }}
        author={author}
        isOnOwnPost={isOnOwnPost}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { paddingLeft: gutters.list, paddingRight: 6 },
  avatar: { width: MIN_TOUCH_SIZE, height: MIN_TOUCH_SIZE, justifyContent: 'center' },
  content: { paddingVertical: 2 },
  age: { flexShrink: 0 },
});
