import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { PostSkeleton } from '@/components/posts/PostList';
import { PostThread } from '@/components/posts/PostThread';
import { FallbackScreen } from '@/components/ui/FallbackScreen';
import { hasErrorCode } from '@/lib/api/errors';
import { usePost } from '@/lib/posts/queries';

export default function PostScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const postQuery = usePost(id);
  return postQuery.data && !hasErrorCode(postQuery.error, 'not_found') ? (
    <PostThread post={postQuery.data} />
  ) : (
    <FallbackScreen title="Post" query={postQuery} skeleton={<PostSkeleton />} />
  );
}
