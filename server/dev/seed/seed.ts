import { sql } from 'drizzle-orm';
import type { DevContext } from '../dev-context.js';
import { findOrCreateTestUser, TEST_ACCOUNTS } from '../test-accounts.js';
import { seedCommunity } from './community.js';
import { seedEvents } from './events.js';
import { seedPresets } from './presets.js';
import { seedSales, seedSubscription } from './sales.js';

async function seedAccounts(context: DevContext): Promise<void> {
  for (const account of Object.values(TEST_ACCOUNTS)) await findOrCreateTestUser(context, account);
}

/** Steps run in this order, while the API and the worker are running. */
const SEED_STEPS: Record<string, (context: DevContext) => Promise<void>> = {
  accounts: seedAccounts,
  events: seedEvents,
  sales: seedSales,
  subscription: seedSubscription,
  presets: seedPresets,
  community: seedCommunity,
};

/** Runs each seed step that this database has not completed yet. */
export async function seedDatabase(context: DevContext): Promise<void> {
  const { database } = context;
  await database.execute(sql`create schema if not exists dev`);
  await database.execute(sql`create table if not exists dev.seed_steps (name text primary key)`);
  for (const [name, runStep] of Object.entries(SEED_STEPS)) {
    const { rowCount } = await database.execute(
      sql`select from dev.seed_steps where name = ${name}`,
    );
    if (rowCount) continue;
    console.log(`Seeding ${name}…`);
    await runStep(context);
    await database.execute(sql`insert into dev.seed_steps values (${name})`);
  }
}
