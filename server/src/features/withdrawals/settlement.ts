import { and, eq, isNotNull, ne } from 'drizzle-orm';
import type { AppContext } from '../../context.js';
import type { QueryExecutor } from '../../db/database.js';
import { withdrawals } from '../../db/schema/ledger.js';
import { users } from '../../db/schema/users.js';
import { ApiError } from '../../http/api-error.js';
import { formatMoney } from '../../text/money.js';
import { recordWithdrawal } from '../earnings/ledger.js';
import { notifyUser } from '../notifications/service.js';
import { lockUser } from '../users/locks.js';

type WithdrawalDecision = { status: 'paid' } | { status: 'rejected'; rejectionReason: string };

/** Erases the destinations of a deleted photographer's paid and rejected withdrawals. */
export async function eraseSettledDestinations(
  transaction: QueryExecutor,
  photographerId: string,
): Promise<void> {
  await transaction
    .update(withdrawals)
    .set({ maskedDestination: '', encryptedDestination: '', rejectionReason: null })
    .where(
      and(eq(withdrawals.photographerId, photographerId), ne(withdrawals.status, 'requested')),
    );
}

/** Records the operator's decision on a requested withdrawal. A rejection returns the money. */
export function settleWithdrawal(
  context: AppContext,
  withdrawalId: string,
  decision: WithdrawalDecision,
): Promise<void> {
  return context.database.transaction(async (transaction) => {
    const [withdrawal] = await transaction
      .update(withdrawals)
      .set(decision)
      .where(and(eq(withdrawals.id, withdrawalId), eq(withdrawals.status, 'requested')))
      .returning();
    if (!withdrawal)
      throw new ApiError('not_found', `No withdrawal ${withdrawalId} has status requested`);

    const isRejected = decision.status === 'rejected';
    if (isRejected) await recordWithdrawal(transaction, withdrawal);

    const { photographerId } = withdrawal;
    await lockUser(transaction, photographerId);
    const isDeletedUser = and(eq(users.id, photographerId), isNotNull(users.deletedAt));
    if ((await transaction.$count(users, isDeletedUser)) > 0)
      return eraseSettledDestinations(transaction, photographerId);

    const amount = formatMoney(withdrawal.amountCents, withdrawal.currency);
    await notifyUser(transaction, photographerId, {
      type: 'withdrawal',
      title: isRejected ? `${amount} is back in your balance` : `${amount} is on its way`,
      body: isRejected
        ? `Your withdrawal was rejected: ${decision.rejectionReason}`
        : withdrawal.maskedDestination,
      path: '/photographer/withdrawals',
    });
  });
}
