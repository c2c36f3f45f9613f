import type { Command } from 'commander';
import { eq } from 'drizzle-orm';
import type { AppContext } from '../context.js';
import { orders } from '../db/schema/orders.js';
import { users } from '../db/schema/users.js';
import { refundItems } from '../features/orders/refunds.js';
import { ApiError } from '../http/api-error.js';
import { formatMoney } from '../text/money.js';
import { idArgument } from './arguments.js';

export function addOrderCommands(program: Command, context: AppContext, output: Console): void {
  const group = program.command('orders').description('Find and refund orders');

  group
    .command('list')
    .description('List a buyer’s orders, oldest first')
    .argument('<email>')
    .action(async (email: string) => {
      const rows = await context.database
        .select({ order: orders })
        .from(orders)
        .innerJoin(users, eq(users.id, orders.buyerId))
        .where(eq(users.email, email.trim().toLowerCase()))
        .orderBy(orders.createdAt);
      output.table(
        rows.map(({ order }) => ({
          id: order.id,
          createdAt: order.createdAt,
          status: order.status,
          total: formatMoney(order.totalCents, order.currency),
        })),
      );
    });

  group
    .command('refund')
    .description('Refund a paid order, reverse its sales and revoke its downloads')
    .addArgument(idArgument)
    .action(async (id: string) => {
      const amountCents = await context.database.transaction((transaction) =>
        refundItems(transaction, id),
      );
      if (amountCents === 0) throw new ApiError('not_found', `Order ${id} has nothing to refund`);
      output.log(`Order ${id} is refunded: ${amountCents} cents`);
    });
}
