import { and, eq, inArray, sql, type SQL } from 'drizzle-orm';
import { omit } from 'es-toolkit';
import { DateTime } from 'luxon';
import type { QueryExecutor } from '../../db/database.js';
import { ledgerEntries, type WithdrawalRow } from '../../db/schema/ledger.js';
import type { OrderRow } from '../../db/schema/orders.js';

const FEE_PERCENT = 20;
const HOLDING_PERIOD = { days: 14 };

export interface SoldPhoto {
  photoId: string;
  eventId: string;
  photographerId: string;
  priceCents: number;
}

export interface LedgerBalance {
  currency: string;
  availableCents: number;
  pendingCents: number;
}

/** The platform's fee for one photo, rounded to the nearest cent. */
export function computeFeeCents(priceCents: number): number {
  return Math.round((priceCents * FEE_PERCENT) / 100);
}

/** The sum of the grouped entries' amounts, or of those that match `filter`. */
export function sumAmountCents(filter: SQL = sql`true`): SQL<number> {
  return sql`coalesce(sum(${ledgerEntries.amountCents}) filter (where ${filter}), 0)`.mapWith(
    Number,
  );
}

export async function recordSales(
  transaction: QueryExecutor,
  order: OrderRow,
  soldPhotos: SoldPhoto[],
  paidAt: Date,
): Promise<void> {
  const availableAt = DateTime.fromJSDate(paidAt).toUTC().plus(HOLDING_PERIOD).toJSDate();
  const orderColumns = {
    orderId: order.id,
    currency: order.currency,
    createdAt: paidAt,
    availableAt,
  };
  await transaction.insert(ledgerEntries).values(
    soldPhotos.flatMap(({ priceCents, ...photoColumns }) => [
      { ...orderColumns, ...photoColumns, type: 'sale' as const, amountCents: priceCents },
      {
        ...orderColumns,
        ...photoColumns,
        type: 'fee' as const,
        amountCents: -computeFeeCents(priceCents),
      },
    ]),
  );
}

/** A reversal keeps its sale's `availableAt`, so it leaves the balance that the sale is in. */
export async function reverseSales(
  transaction: QueryExecutor,
  orderId: string,
  photoIds: string[],
): Promise<void> {
  const entries = await transaction
    .select()
    .from(ledgerEntries)
    .where(and(eq(ledgerEntries.orderId, orderId), inArray(ledgerEntries.photoId, photoIds)));
  if (entries.length === 0) return;
  await transaction.insert(ledgerEntries).values(
    entries.map((entry) => ({
      ...omit(entry, ['id', 'createdAt']),
      type: entry.type === 'sale' ? ('refund' as const) : entry.type,
      amountCents: -entry.amountCents,
    })),
  );
}

/** Debits a requested `withdrawal`, or credits a rejected one. */
export async function recordWithdrawal(
  transaction: QueryExecutor,
  withdrawal: WithdrawalRow,
): Promise<void> {
  const { id, photographerId, currency, status, amountCents, createdAt } = withdrawal;
  await transaction.insert(ledgerEntries).values({
    type: 'withdrawal',
    withdrawalId: id,
    photographerId,
    currency,
    amountCents: status === 'rejected' ? amountCents : -amountCents,
    availableAt: createdAt,
  });
}

/** Returns a balance for each currency with entries, the largest first. */
export function getLedgerBalances(
  executor: QueryExecutor,
  photographerId: string,
): Promise<LedgerBalance[]> {
  // A withdrawal counts at once, even if the database's clock is ahead of this process's.
  const isPending = sql`(${ledgerEntries.availableAt} > ${new Date()} and ${ledgerEntries.type} <> 'withdrawal')`;
  return executor
    .select({
      currency: ledgerEntries.currency,
      availableCents: sumAmountCents(sql`not ${isPending}`),
      pendingCents: sumAmountCents(isPending),
    })
    .from(ledgerEntries)
    .where(eq(ledgerEntries.photographerId, photographerId))
    .groupBy(ledgerEntries.currency)
    .orderBy(sql`${sumAmountCents()} desc`, ledgerEntries.currency);
}
