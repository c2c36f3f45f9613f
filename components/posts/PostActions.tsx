import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withSpring,
  withTiming,
} from 'react-native-reanimated';
import { Row } from '@/components/ui/Flex';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { gutters, MIN_TOUCH_SIZE } from '@/constants/layout';
import { formatCount } from '@/lib/format/counts';
import { useLike, type Post } from '@/lib/posts/queries';

function LikeButton({ post }: { post: Post }): ReactNode {
  const { isOn, likeCount, toggleValue } = useLike(post);
  const scale = useSharedValue(1);
  const heartStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));
  const color = isOn ? 'pace' : 'secondaryText';

  function handlePress(): void {
    if (!isOn) scale.set(withSequence(withTiming(1.35, { duration: 90 }), withSpring(1)));
    toggleValue();
  }

  return (
    <Touchable
      aria-label={`${isOn ? 'Unlike' : 'Like'}, ${formatCount(likeCount, 'like')}`}
      onPress={handlePress}
      style={styles.action}
    >
      <Animated.View style={heartStyle}>
        <Icon name={isOn ? 'heart' : 'heart-outline'} size={24} color={color} />
      </Animated.View>
      <Text variant="label" color={color}>
        {likeCount > 0 ? formatCount(likeCount, 'like') : 'Like'}
      </Text>
    </Touchable>
  );
}

export function PostActions({ post, onComment }: { post: Post; onComment: () => void }): ReactNode {
  const commentCountText = formatCount(post.commentCount, 'comment');
  return (
    <Row wraps style={styles.row}>
      <LikeButton post={post} />
      <Touchable
        aria-label={`Comment, ${commentCountText}`}
        onPress={onComment}
        style={styles.action}
      >
        <Icon name="chatbubble-outline" size={21} color="secondaryText" />
        <Text variant="label" color="secondaryText">
          {post.commentCount > 0 ? commentCountText : 'Comment'}
        </Text>
      </Touchable>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { marginTop: -6, paddingHorizontal: gutters.list },
  action: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    minHeight: MIN_TOUCH_SIZE,
    minWidth: 96,
    paddingRight: 16,
  },
});
