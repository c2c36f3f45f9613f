import { and, desc, eq, gt, gte, ne, sql, type SQL } from 'drizzle-orm';
import { range } from 'es-toolkit';
import { DateTime } from 'luxon';
import type { AppContext } from '../../context.js';
import { getCreationSortKey, isOlderThanCursor, orderNewestFirst } from '../../db/newest-first.js';
import { events } from '../../db/schema/events.js';
import { ledgerEntries } from '../../db/schema/ledger.js';
import { orderItems } from '../../db/schema/orders.js';
import { photos } from '../../db/schema/photos.js';
import type { UserRow } from '../../db/schema/users.js';
import { buildPage, type Page } from '../../http/pagination.js';
import { signMediaUrl } from '../../media/signed-urls.js';
import { MINIMUM_WITHDRAWAL_CENTS } from '../withdrawals/service.js';
import { computeFeeCents, getLedgerBalances, sumAmountCents } from './ledger.js';
import type { Balance, DayTotal, DayTotalQuery, EventTotal, Sale, SaleQuery } from './schemas.js';

const CHART_DAY_COUNT = 30;

const saleCount = sql`
  count(*) filter (where ${ledgerEntries.type} = 'sale')
  - count(*) filter (where ${ledgerEntries.type} = 'refund')
`.mapWith(Number);

function isEntryOf(user: UserRow, currency: string): SQL | undefined {
  return and(eq(ledgerEntries.photographerId, user.id), eq(ledgerEntries.currency, currency));
}

async function findNextReleaseAt(
  context: AppContext,
  user: UserRow,
  currency: string,
): Promise<string | null> {
  const [release] = await context.database
    .select({ availableAt: ledgerEntries.availableAt })
    .from(ledgerEntries)
    .where(and(isEntryOf(user, currency), gt(ledgerEntries.availableAt, new Date())))
    .groupBy(ledgerEntries.availableAt)
    .having(gt(sumAmountCents(), 0))
    .orderBy(ledgerEntries.availableAt)
    .limit(1);
  return release?.availableAt.toISOString() ?? null;
}

export async function listBalances(context: AppContext, user: UserRow): Promise<Balance[]> {
  const balances = await getLedgerBalances(context.database, user.id);
  return Promise.all(
    balances.map(async (balance) => ({
      ...balance,
      nextReleaseAt: await findNextReleaseAt(context, user, balance.currency),
      minimumWithdrawalCents: MINIMUM_WITHDRAWAL_CENTS,
    })),
  );
}

/** Returns each of the last CHART_DAY_COUNT days in `timeZone`, oldest first. */
export async function listDayTotals(
  context: AppContext,
  user: UserRow,
  { currency, timeZone }: DayTotalQuery,
): Promise<DayTotal[]> {
  const now = DateTime.now().setZone(timeZone);
  const days = range(CHART_DAY_COUNT).map((index) =>
    now.minus({ days: CHART_DAY_COUNT - 1 - index }).startOf('day'),
  );
  const dayStarts = days.map((day) => day.toJSDate());
  const rows = await context.database
    .select({
      dayIndex:
        sql<number>`width_bucket(${ledgerEntries.createdAt}, ${sql.param(dayStarts)}::timestamptz[]) - 1`.as(
          'day_index',
        ),
      saleCount,
      netCents: sumAmountCents(),
    })
    .from(ledgerEntries)
    .where(
      and(
        isEntryOf(user, currency),
        gte(ledgerEntries.createdAt, dayStarts[0]!),
        ne(ledgerEntries.type, 'withdrawal'),
      ),
    )
    .groupBy(sql`day_index`);

  return days.map((day, index) => {
    const row = rows.find(({ dayIndex }) => dayIndex === index);
    return {
      date: day.toFormat('yyyy-MM-dd'),
      saleCount: row?.saleCount ?? 0,
      netCents: row?.netCents ?? 0,
    };
  });
}

export function listEventTotals({ database }: AppContext, user: UserRow): Promise<EventTotal[]> {
  const totals = database
    .select({
      eventId: ledgerEntries.eventId,
      currency: ledgerEntries.currency,
      saleCount: saleCount.as('sale_count'),
      netCents: sumAmountCents().as('net_cents'),
    })
    .from(ledgerEntries)
    .where(eq(ledgerEntries.photographerId, user.id))
    .groupBy(ledgerEntries.eventId, ledgerEntries.currency)
    .as('totals');
  return database
    .select({
      eventId: events.id,
      eventName: events.name,
      currency: totals.currency,
      saleCount: totals.saleCount,
      netCents: totals.netCents,
    })
    .from(totals)
    .innerJoin(events, eq(events.id, totals.eventId))
    .orderBy(desc(events.date), events.id);
}

function getSaleStatus(availableAt: Date, refundedAt: Date | null): Sale['status'] {
  if (refundedAt) return 'refunded';
  return availableAt > new Date() ? 'pending' : 'available';
}

export async function listSales(
  context: AppContext,
  user: UserRow,
  { currency, cursor, limit }: SaleQuery,
): Promise<Page<Sale>> {
  const rows = await context.database
    .select({
      entry: ledgerEntries,
      eventName: events.name,
      deletedAt: photos.deletedAt,
      refundedAt: orderItems.refundedAt,
    })
    .from(ledgerEntries)
    .innerJoin(photos, eq(photos.id, ledgerEntries.photoId))
    .innerJoin(events, eq(events.id, ledgerEntries.eventId))
    .leftJoin(
      orderItems,
      and(eq(orderItems.orderId, ledgerEntries.orderId), eq(orderItems.photoId, photos.id)),
    )
    .where(
      and(
        isEntryOf(user, currency),
        eq(ledgerEntries.type, 'sale'),
        isOlderThanCursor(ledgerEntries, cursor),
      ),
    )
    .orderBy(...orderNewestFirst(ledgerEntries))
    .limit(limit + 1);

  return buildPage(rows, {
    limit,
    getSortKey: ({ entry }) => getCreationSortKey(entry),
    mapRow: ({ entry, eventName, deletedAt, refundedAt }) => ({
      id: entry.id,
      eventName,
      thumbnailUrl: deletedAt
        ? null
        : signMediaUrl(context.config, `/photos/${entry.photoId}/gallery/thumbnail`),
      priceCents: entry.amountCents,
      feeCents: computeFeeCents(entry.amountCents),
      currency,
      status: getSaleStatus(entry.availableAt, refundedAt),
      soldAt: entry.createdAt.toISOString(),
    }),
  });
}
