import { z } from 'zod';
import { idSchema, textSchema } from '../../http/validation.js';
import { authorSchema } from '../people/schemas.js';

export const commentFieldsSchema = z.object({ postId: idSchema, text: textSchema.min(1).max(500) });

export const commentSchema = z
  .object({ id: z.uuid(), author: authorSchema, text: z.string(), createdAt: z.iso.datetime() })
  .meta({ id: 'PostComment' });

export type CommentFields = z.output<typeof commentFieldsSchema>;
export type PostComment = z.output<typeof commentSchema>;
