import { randomUUID } from 'node:crypto';
import { and, eq } from 'drizzle-orm';
import { isMatch } from 'es-toolkit/compat';
import type { Config } from '../../config.js';
import type { AppContext } from '../../context.js';
import { getSingleRow, type QueryExecutor } from '../../db/database.js';
import { getCreationSortKey, isOlderThanCursor, orderNewestFirst } from '../../db/newest-first.js';
import { withdrawals, type WithdrawalRow } from '../../db/schema/ledger.js';
import type { UserRow } from '../../db/schema/users.js';
import { ApiError } from '../../http/api-error.js';
import { buildPage, type Page, type PageQuery } from '../../http/pagination.js';
import { getLedgerBalances, recordWithdrawal } from '../earnings/ledger.js';
import { lockUser } from '../users/locks.js';
import { assertValidDestination, encryptDestination, maskDestination } from './destinations.js';
import type { Destination, NewWithdrawal, Withdrawal } from './schemas.js';

export const MINIMUM_WITHDRAWAL_CENTS = 5000;

function mapWithdrawal(withdrawal: WithdrawalRow): Withdrawal {
  const { id, amountCents, currency, maskedDestination, status, rejectionReason, createdAt } =
    withdrawal;
  return {
    id,
    amountCents,
    currency,
    destination: maskedDestination,
    status,
    rejectionReason,
    createdAt: createdAt.toISOString(),
  };
}

async function assertWithdrawable(
  transaction: QueryExecutor,
  user: UserRow,
  { amountCents, currency }: NewWithdrawal,
): Promise<void> {
  const balances = await getLedgerBalances(transaction, user.id);
  const availableCents =
    balances.find((balance) => balance.currency === currency)?.availableCents ?? 0;
  const values = `amountCents is ${amountCents} and availableCents is ${availableCents}`;
  if (Math.min(amountCents, availableCents) < MINIMUM_WITHDRAWAL_CENTS) {
    throw new ApiError(
      'below_minimum_withdrawal',
      `The minimum is ${MINIMUM_WITHDRAWAL_CENTS} cents; ${values}`,
    );
  }
  if (amountCents > availableCents) throw new ApiError('insufficient_balance', values);
}

async function insertWithdrawal(
  transaction: QueryExecutor,
  config: Config,
  user: UserRow,
  { destination, ...request }: NewWithdrawal,
): Promise<WithdrawalRow> {
  const rows = await transaction
    .insert(withdrawals)
    .values({
      ...request,
      photographerId: user.id,
      maskedDestination: maskDestination(destination),
      encryptedDestination: encryptDestination(config, request.id, destination),
    })
    .returning();
  const withdrawal = getSingleRow(rows);
  await recordWithdrawal(transaction, withdrawal);
  return withdrawal;
}

export function requestWithdrawal(
  context: AppContext,
  user: UserRow,
  request: NewWithdrawal,
): Promise<Withdrawal> {
  const { id, amountCents, currency, destination } = request;
  assertValidDestination(destination);
  const values = {
    id,
    photographerId: user.id,
    amountCents,
    currency,
    maskedDestination: maskDestination(destination),
  };

  return context.database.transaction(async (transaction) => {
    // The lock makes each of a user's concurrent requests see the debits of the earlier ones.
    await lockUser(transaction, user.id);
    const [earlierRequest] = await transaction
      .select()
      .from(withdrawals)
      .where(eq(withdrawals.id, id));
    if (earlierRequest) {
      if (isMatch(earlierRequest, values)) return mapWithdrawal(earlierRequest);
      throw new ApiError(
        'withdrawal_already_requested',
        `Withdrawal ${id} exists with other values`,
      );
    }

    await assertWithdrawable(transaction, user, request);
    return mapWithdrawal(await insertWithdrawal(transaction, context.config, user, request));
  });
}

/** Withdraws everything owed to a locked `user`, also what is pending or below the minimum. */
export async function requestFinalWithdrawals(
  transaction: QueryExecutor,
  config: Config,
  user: UserRow,
  destination: Destination | undefined,
): Promise<void> {
  const balances = await getLedgerBalances(transaction, user.id);
  for (const { currency, availableCents, pendingCents } of balances) {
    const amountCents = availableCents + pendingCents;
    if (amountCents <= 0) continue;
    if (!destination)
      throw new ApiError(
        'destination_required',
        `body.destination is required for ${amountCents} cents in ${currency}`,
      );
    assertValidDestination(destination);
    await insertWithdrawal(transaction, config, user, {
      id: randomUUID(),
      amountCents,
      currency,
      destination,
    });
  }
}

export async function listWithdrawals(
  context: AppContext,
  user: UserRow,
  { cursor, limit }: PageQuery,
): Promise<Page<Withdrawal>> {
  const rows = await context.database
    .select()
    .from(withdrawals)
    .where(and(eq(withdrawals.photographerId, user.id), isOlderThanCursor(withdrawals, cursor)))
    .orderBy(...orderNewestFirst(withdrawals))
    .limit(limit + 1);
  return buildPage(rows, { limit, getSortKey: getCreationSortKey, mapRow: mapWithdrawal });
}
