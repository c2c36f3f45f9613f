import type { AppContext } from '../src/context.js';
import type { UserRow } from '../src/db/schema/users.js';
import { findOrCreateUser, updateUser } from '../src/features/users/service.js';

export interface TestAccount extends Pick<UserRow, 'email' | 'displayName' | 'roles'> {
  description: string;
}

export const TEST_ACCOUNTS = {
  newRunner: {
    email: 'new-runner@splitframe.test',
    displayName: 'New Runner',
    roles: ['runner'],
    description: 'No runs, photos or friends yet',
  },
  runner: {
    email: 'runner@splitframe.test',
    displayName: 'Regular Runner',
    roles: ['runner'],
    description: 'A runner with history, on the free plan',
  },
  proRunner: {
    email: 'pro-runner@splitframe.test',
    displayName: 'Pro Runner',
    roles: ['runner'],
    description: 'A runner with history and a subscription',
  },
  photographer: {
    email: 'photographer@splitframe.test',
    displayName: 'Race Photographer',
    roles: ['photographer'],
    description: 'Owns the sample events, with sales, presets and Pro',
  },
} satisfies Record<string, TestAccount>;

/** Creates the account on first use; later calls leave the user's own changes alone. */
export async function findOrCreateTestUser(
  context: AppContext,
  { email, displayName, roles }: Omit<TestAccount, 'description'>,
): Promise<UserRow> {
  const user = await findOrCreateUser(context, email);
  if (user.displayName) return user;
  await updateUser(context, user, { displayName, roles });
  return { ...user, displayName, roles };
}
