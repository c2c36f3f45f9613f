import { mediaAccess, sessionAccess } from '../../http/access.js';
import { acceptImage, acceptJson } from '../../http/request-bodies.js';
import { returnFile, returnJson } from '../../http/responses.js';
import { defineRoute, type Route } from '../../http/route.js';
import { MAX_USER_IMAGE_BYTES } from '../../media/user-images.js';
import { getAvatarKey, replaceAvatarId, setAvatar } from './avatars.js';
import { avatarParamsSchema, userChangesSchema, userSchema } from './schemas.js';
import { getUser, updateUser } from './service.js';

export const userRoutes: Route[] = [
  defineRoute({
    method: 'get',
    path: '/me',
    operationId: 'getCurrentUser',
    summary: 'Get the signed-in user',
    access: sessionAccess,
    response: returnJson(userSchema),
    handleRequest: ({ context, user }) => getUser(context, user),
  }),
  defineRoute({
    method: 'patch',
    path: '/me',
    operationId: 'updateCurrentUser',
    summary: 'Change the signed-in user’s name, roles or units',
    access: sessionAccess,
    body: acceptJson(userChangesSchema),
    response: returnJson(userSchema),
    handleRequest: ({ context, user, body }) => updateUser(context, user, body),
  }),
  defineRoute({
    method: 'put',
    path: '/me/avatar',
    operationId: 'setAvatar',
    summary: 'Replace the signed-in user’s avatar',
    access: sessionAccess,
    body: acceptImage({ limitBytes: MAX_USER_IMAGE_BYTES }),
    response: returnJson(userSchema),
    handleRequest: async ({ context, user, body }) =>
      getUser(context, await setAvatar(context, user, body)),
  }),
  defineRoute({
    method: 'delete',
    path: '/me/avatar',
    operationId: 'deleteAvatar',
    summary: 'Remove the signed-in user’s avatar',
    access: sessionAccess,
    response: returnJson(userSchema),
    handleRequest: async ({ context, user }) =>
      getUser(context, await replaceAvatarId(context, user, null)),
  }),
  defineRoute({
    method: 'get',
    path: '/people/:id/avatars/:avatarId',
    operationId: 'getAvatar',
    summary: 'Get a person’s avatar',
    access: mediaAccess,
    params: avatarParamsSchema,
    response: returnFile('image/jpeg'),
    handleRequest: ({ context, params }) =>
      context.mediaStore.getPath(getAvatarKey(params.id, params.avatarId)),
  }),
];
