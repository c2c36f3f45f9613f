import { z } from 'zod';

export function formatJoinCode(joinCode: string): string {
  return `${joinCode.slice(0, 4)}-${joinCode.slice(4)}`;
}

export function createInvitation(eventName: string, joinCode: string): string {
  return `Shoot ${eventName} with me. In Splitframe, open My events and join with the code ${formatJoinCode(joinCode)}`;
}

/** Messaging apps copy a whole message, so `text` can also be an invitation. */
function extractJoinCode(text: string): string {
  return text.replace(/^[^]* code /, '').replace(/[^a-z\d]/gi, '');
}

export const joinFormSchema = z.object({
  code: z
    .string()
    .transform(extractJoinCode)
    .pipe(z.string().length(8, 'Enter the eight characters of the code.')),
});
