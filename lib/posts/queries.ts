import {
  useQuery,
  useQueryClient,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { router } from 'expo-router';
import { useState } from 'react';
import { useAccount } from '@/contexts/AccountContext';
import { readData } from '@/lib/api/client';
import type { PagedQuery, Schemas } from '@/lib/api/types';
import { useOptimisticToggle, type OptimisticToggle } from '@/lib/api/use-optimistic-toggle';
import { usePagedQuery } from '@/lib/api/use-paged-query';
import {
  communityKeys,
  removeCachedItem,
  updateCachedItem,
  useCommunityMutation,
} from '@/lib/community/cache';
import { showSuccessBanner } from '@/lib/feedback/banners';

export type Post = Schemas['Post'];
export type PostComment = Schemas['PostComment'];
export type ContentReference = Pick<Schemas['NewReport'], 'contentType' | 'contentId'>;
export type ReportReason = Schemas['NewReport']['reason'];

const PAGE_SIZE = 20;
const CONTENT_KEYS = { post: communityKeys.posts, comment: communityKeys.comments };

export function useFeed(): PagedQuery<Post> {
  const { api } = useAccount();
  return usePagedQuery({
    queryKey: [...communityKeys.posts, 'feed'],
    fetchPage: (cursor) =>
      readData(api.GET('/feed', { params: { query: { cursor, limit: PAGE_SIZE } } })),
  });
}

export function usePostsOf(source: 'people' | 'clubs', id: string): PagedQuery<Post> {
  const { api } = useAccount();
  return usePagedQuery({
    queryKey: [...communityKeys.posts, source, id],
    fetchPage: (cursor) =>
      readData(
        api.GET(`/${source}/{id}/posts`, {
          params: { path: { id }, query: { cursor, limit: PAGE_SIZE } },
        }),
      ),
  });
}

export function usePost(id: string): UseQueryResult<Post> {
  const { api } = useAccount();
  return useQuery({
    queryKey: [...communityKeys.posts, id],
    queryFn: () => readData(api.GET('/posts/{id}', { params: { path: { id } } })),
    staleTime: 0,
  });
}

/** Opens a post from a list without waiting for the network. */
export function useOpenPost(): (post: Post) => void {
  const queryClient = useQueryClient();
  return (post) => {
    queryClient.setQueryData([...communityKeys.posts, post.id], post);
    router.navigate(`/posts/${post.id}`);
  };
}

function applyLike(post: Post, isLiked: boolean): Post {
  return { ...post, isLiked, likeCount: post.likeCount + Number(isLiked) - Number(post.isLiked) };
}

export function useLike(post: Post): OptimisticToggle & { likeCount: number } {
  const { api } = useAccount();
  const queryClient = useQueryClient();
  const toggle = useOptimisticToggle(`like ${post.id}`, post.isLiked, async (isLiked) => {
    const options = { params: { path: { id: post.id } } };
    await (isLiked
      ? api.PUT('/posts/{id}/like', options)
      : api.DELETE('/posts/{id}/like', options));
    updateCachedItem<Post>(queryClient, communityKeys.posts, post.id, (item) =>
      applyLike(item, isLiked),
    );
  });
  return { ...toggle, likeCount: applyLike(post, toggle.isOn).likeCount };
}

export function useComments(postId: string): PagedQuery<PostComment> {
  const { api } = useAccount();
  return usePagedQuery({
    queryKey: [...communityKeys.comments, postId],
    fetchPage: (cursor) =>
      readData(
        api.GET('/posts/{id}/comments', { params: { path: { id: postId }, query: { cursor } } }),
      ),
    staleTime: 0,
  });
}

export function useAddComment(postId: string): UseMutationResult<void, Error, string> {
  const { api } = useAccount();
  // The id changes only after a success, so that a retry after a lost response comments once.
  const [id, setId] = useState(() => randomUUID());
  return useCommunityMutation(async (text: string) => {
    await api.PUT('/comments/{id}', { params: { path: { id } }, body: { postId, text } });
    setId(randomUUID());
  });
}

export function useDeleteContent({
  contentType,
  contentId,
}: ContentReference): UseMutationResult<void, Error, void> {
  const { api } = useAccount();
  const queryClient = useQueryClient();
  return useCommunityMutation(async () => {
    await api.DELETE(`/${contentType}s/{id}`, { params: { path: { id: contentId } } });
    removeCachedItem(queryClient, CONTENT_KEYS[contentType], contentId);
  });
}

export function useReportContent(
  content: ContentReference,
): UseMutationResult<void, Error, ReportReason> {
  const { api } = useAccount();
  const queryClient = useQueryClient();
  return useCommunityMutation(async (reason: ReportReason) => {
    await api.POST('/reports', { body: { ...content, reason } });
    removeCachedItem(queryClient, CONTENT_KEYS[content.contentType], content.contentId);
    showSuccessBanner("Reported and hidden. We'll review it.");
  });
}
