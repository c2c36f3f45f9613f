import { z } from 'zod';

export const authorSchema = z
  .object({ id: z.uuid(), displayName: z.string(), avatarUrl: z.string().nullable() })
  .meta({ id: 'Author' });

export const personSchema = z
  .object({
    ...authorSchema.shape,
    isFollowed: z.boolean().describe('By the caller'),
    followsCaller: z.boolean(),
  })
  .meta({ id: 'Person' });

export const publicProfileSchema = z
  .object({
    ...personSchema.shape,
    isBlocked: z.boolean().describe('By the caller'),
    followerCount: z.int(),
    followingCount: z.int(),
    postCount: z.int(),
    createdAt: z.iso.datetime(),
  })
  .meta({ id: 'PublicProfile' });

export type Author = z.output<typeof authorSchema>;
export type Person = z.output<typeof personSchema>;
export type PublicProfile = z.output<typeof publicProfileSchema>;
