import { z } from 'zod';
import { idSchema, textSchema } from '../../http/validation.js';
import { authorSchema } from '../people/schemas.js';

export const postImageSchema = z
  .object({ id: z.uuid(), url: z.string(), width: z.int(), height: z.int() })
  .meta({ id: 'PostImage' });

const postRunSchema = z
  .object({
    id: z.uuid(),
    title: z.string(),
    localDate: z.iso.date(),
    distanceM: z.number(),
    durationS: z.number(),
    elevGainM: z.number(),
    polylines: z
      .array(z.string())
      .describe('The route less everything within 300 m of its start or finish'),
  })
  .meta({ id: 'PostRun' });

export const postSchema = z
  .object({
    id: z.uuid(),
    author: authorSchema,
    club: z.object({ id: z.uuid(), name: z.string() }).nullable(),
    text: z.string(),
    images: z.array(postImageSchema),
    run: postRunSchema.nullable(),
    likeCount: z.int(),
    isLiked: z.boolean().describe('By the caller'),
    commentCount: z.int(),
    createdAt: z.iso.datetime(),
  })
  .meta({ id: 'Post' });

export const postFieldsSchema = z
  .object({
    text: textSchema.max(2000).default(''),
    imageIds: z.array(idSchema).max(6).default([]),
    runId: idSchema.nullable().default(null),
    clubId: idSchema.nullable().default(null),
  })
  .refine(
    ({ text, imageIds, runId }) => text !== '' || imageIds.length > 0 || runId !== null,
    'Expected text, imageIds or runId',
  )
  .meta({ id: 'PostFields' });

export type Post = z.output<typeof postSchema>;
export type PostFields = z.output<typeof postFieldsSchema>;
export type PostImage = z.output<typeof postImageSchema>;
