import { z } from 'zod';
import { distanceUnit, userRole } from '../../db/schema/users.js';
import { idParamsSchema, idSchema, singleLineTextSchema } from '../../http/validation.js';
import { subscriptionSchema } from '../subscriptions/schemas.js';

const roleSchema = z.enum(userRole.enumValues).meta({ id: 'Role' });
const unitsSchema = z.enum(distanceUnit.enumValues).meta({ id: 'Units' });

export const emailSchema = z
  .string()
  .trim()
  .toLowerCase()
  .max(254, { abort: true })
  .regex(z.regexes.html5Email, 'Expected an email address');

/** The signed-in user's own account. */
export const userSchema = z
  .object({
    id: z.uuid(),
    email: z.string(),
    displayName: z.string().describe('Empty until onboarding sets it'),
    avatarUrl: z.string().nullable(),
    roles: z.array(roleSchema),
    units: unitsSchema,
    subscription: subscriptionSchema.nullable().describe('Null if the user has never subscribed'),
    createdAt: z.iso.datetime(),
  })
  .meta({ id: 'User' });

export const userChangesSchema = z
  .object({
    displayName: singleLineTextSchema.min(1).max(50),
    roles: z
      .array(roleSchema)
      .min(1)
      .overwrite((roles) => [...new Set(roles)]),
    units: unitsSchema,
  })
  .partial()
  .meta({ id: 'UserChanges' });

export const avatarParamsSchema = idParamsSchema.extend({ avatarId: idSchema });

export type User = z.output<typeof userSchema>;
export type UserChanges = z.output<typeof userChangesSchema>;
