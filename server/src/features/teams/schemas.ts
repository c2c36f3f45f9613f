import { z } from 'zod';
import { idSchema } from '../../http/validation.js';
import { joinCodeSchema } from './join-codes.js';

const teamMemberSchema = z
  .object({
    userId: z.uuid(),
    displayName: z.string(),
    isOwner: z.boolean(),
    photoCount: z.int().describe('Photos on sale'),
  })
  .meta({ id: 'TeamMember' });

export const teamSchema = z
  .object({
    joinCode: z.string().nullable().describe('Only for the owner, until the event closes'),
    members: z.array(teamMemberSchema),
  })
  .meta({ id: 'Team' });

export const joinRequestSchema = z.object({ code: joinCodeSchema });

export const memberParamsSchema = z.object({ id: idSchema, userId: idSchema });

export type Team = z.output<typeof teamSchema>;
