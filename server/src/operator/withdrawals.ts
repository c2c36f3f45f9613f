import { Option, type Command } from 'commander';
import { eq } from 'drizzle-orm';
import type { AppContext } from '../context.js';
import { withdrawals, withdrawalStatus, type WithdrawalRow } from '../db/schema/ledger.js';
import { users } from '../db/schema/users.js';
import { getLedgerBalances } from '../features/earnings/ledger.js';
import { decryptDestination } from '../features/withdrawals/destinations.js';
import { settleWithdrawal } from '../features/withdrawals/settlement.js';
import { formatMoney } from '../text/money.js';
import { idArgument } from './arguments.js';

async function describeWithdrawal(
  context: AppContext,
  withdrawal: WithdrawalRow,
  photographer: string,
): Promise<object> {
  const { id, currency } = withdrawal;
  const balances = await getLedgerBalances(context.database, withdrawal.photographerId);
  const availableCents =
    balances.find((balance) => balance.currency === currency)?.availableCents ?? 0;
  return {
    id,
    requestedAt: withdrawal.createdAt,
    photographer,
    amount: formatMoney(withdrawal.amountCents, currency),
    balanceAfter: formatMoney(availableCents, currency),
    destination:
      withdrawal.status === 'requested'
        ? Object.values(
            decryptDestination(context.config, id, withdrawal.encryptedDestination),
          ).join(' | ')
        : withdrawal.maskedDestination,
  };
}

export function addWithdrawalCommands(
  program: Command,
  context: AppContext,
  output: Console,
): void {
  const group = program.command('withdrawals').description('Pay photographers');

  group
    .command('list')
    .description('List withdrawals, oldest first; requested ones show their full destination')
    .addOption(
      new Option('--status <status>').choices(withdrawalStatus.enumValues).default('requested'),
    )
    .action(async ({ status }: Pick<WithdrawalRow, 'status'>) => {
      const rows = await context.database
        .select({ withdrawal: withdrawals, photographer: users.displayName })
        .from(withdrawals)
        .innerJoin(users, eq(users.id, withdrawals.photographerId))
        .where(eq(withdrawals.status, status))
        .orderBy(withdrawals.createdAt);
      output.table(
        await Promise.all(
          rows.map((row) => describeWithdrawal(context, row.withdrawal, row.photographer)),
        ),
      );
    });

  group
    .command('pay')
    .description('Record that the transfer has been made')
    .addArgument(idArgument)
    .action(async (id: string) => {
      await settleWithdrawal(context, id, { status: 'paid' });
      output.log(`Withdrawal ${id} is paid`);
    });

  group
    .command('reject')
    .description('Return the money to the photographer’s balance')
    .addArgument(idArgument)
    .requiredOption('--reason <text>', 'shown to the photographer')
    .action(async (id: string, { reason }: { reason: string }) => {
      await settleWithdrawal(context, id, { status: 'rejected', rejectionReason: reason });
      output.log(`Withdrawal ${id} is rejected`);
    });
}
