import { mediaAccess, sessionAccess } from '../../http/access.js';
import { createPageSchema, pageQuerySchema } from '../../http/pagination.js';
import { acceptImage, acceptJson } from '../../http/request-bodies.js';
import { returnFile, returnJson, returnNoContent } from '../../http/responses.js';
import { defineRoute, type Route } from '../../http/route.js';
import { idParamsSchema } from '../../http/validation.js';
import { MAX_USER_IMAGE_BYTES } from '../../media/user-images.js';
import { listFeed } from './feed.js';
import { getPostImagePath, uploadPostImage } from './images.js';
import { getPost, listClubPosts, listPersonPosts } from './lists.js';
import { postFieldsSchema, postImageSchema, postSchema } from './schemas.js';
import { deletePost, likePost, savePost, unlikePost } from './service.js';

export const postRoutes: Route[] = [
  defineRoute({
    method: 'get',
    path: '/feed',
    operationId: 'listFeed',
    summary: 'List the posts of the caller, followed people and joined clubs, newest first',
    access: sessionAccess,
    query: pageQuerySchema,
    response: returnJson(createPageSchema(postSchema)),
    handleRequest: ({ context, user, query }) => listFeed(context, user, query),
  }),
  defineRoute({
    method: 'get',
    path: '/people/:id/posts',
    operationId: 'listPersonPosts',
    summary: 'List a person’s posts, newest first',
    access: sessionAccess,
    params: idParamsSchema,
    query: pageQuerySchema,
    response: returnJson(createPageSchema(postSchema)),
    handleRequest: ({ context, user, params, query }) =>
      listPersonPosts(context, user, params.id, query),
  }),
  defineRoute({
    method: 'get',
    path: '/clubs/:id/posts',
    operationId: 'listClubPosts',
    summary: 'List a club’s posts, newest first',
    access: sessionAccess,
    params: idParamsSchema,
    query: pageQuerySchema,
    response: returnJson(createPageSchema(postSchema)),
    handleRequest: ({ context, user, params, query }) =>
      listClubPosts(context, user, params.id, query),
  }),
  defineRoute({
    method: 'get',
    path: '/posts/:id',
    operationId: 'getPost',
    summary: 'Get a post',
    access: sessionAccess,
    params: idParamsSchema,
    response: returnJson(postSchema),
    handleRequest: ({ context, user, params }) => getPost(context, user, params.id),
  }),
  defineRoute({
    method: 'put',
    path: '/posts/:id',
    operationId: 'savePost',
    summary: 'Publish a post under an id made by the client',
    access: sessionAccess,
    params: idParamsSchema,
    body: acceptJson(postFieldsSchema),
    response: returnJson(postSchema),
    handleRequest: ({ context, user, params, body }) => savePost(context, user, params.id, body),
  }),
  defineRoute({
    method: 'delete',
    path: '/posts/:id',
    operationId: 'deletePost',
    summary: 'Delete one of the caller’s posts',
    access: sessionAccess,
    params: idParamsSchema,
    response: returnNoContent(),
    handleRequest: ({ context, user, params }) => deletePost(context, user, params.id),
  }),
  defineRoute({
    method: 'put',
    path: '/posts/:id/like',
    operationId: 'likePost',
    summary: 'Like a post',
    access: sessionAccess,
    params: idParamsSchema,
    response: returnNoContent(),
    handleRequest: ({ context, user, params }) => likePost(context, user, params.id),
  }),
  defineRoute({
    method: 'delete',
    path: '/posts/:id/like',
    operationId: 'unlikePost',
    summary: 'Remove the caller’s like',
    access: sessionAccess,
    params: idParamsSchema,
    response: returnNoContent(),
    handleRequest: ({ context, user, params }) => unlikePost(context, user, params.id),
  }),
  defineRoute({
    method: 'post',
    path: '/post-images',
    operationId: 'uploadPostImage',
    summary: 'Store an image without its metadata, for a post that is saved within a day',
    access: sessionAccess,
    body: acceptImage({ limitBytes: MAX_USER_IMAGE_BYTES }),
    response: returnJson(postImageSchema, { status: 201 }),
    handleRequest: ({ context, user, body }) => uploadPostImage(context, user, body),
  }),
  defineRoute({
    method: 'get',
    path: '/post-images/:id',
    operationId: 'getPostImage',
    summary: 'Get an image of a post',
    access: mediaAccess,
    params: idParamsSchema,
    response: returnFile('image/jpeg'),
    handleRequest: ({ context, user, params }) => getPostImagePath(context, user, params.id),
  }),
];
