import { z } from 'zod';
import { emailSchema, userSchema } from '../users/schemas.js';

export const codeRequestSchema = z.object({ email: emailSchema });

export const codeVerificationSchema = z.object({
  email: emailSchema,
  code: z
    .string()
    .max(100)
    .overwrite((code) => code.replace(/[\s-]/g, ''))
    .describe('Six digits; spaces and hyphens are ignored'),
});

export const signInResultSchema = z
  .object({ token: z.string(), user: userSchema })
  .meta({ id: 'SignInResult' });

export type CodeVerification = z.output<typeof codeVerificationSchema>;
export type SignInResult = z.output<typeof signInResultSchema>;
