import { and, eq, inArray, max, min, ne, notExists, sql } from 'drizzle-orm';
import { chunk } from 'es-toolkit';
import { cellArea, cellToLatLng, UNITS } from 'h3-js';
import type { QueryExecutor } from '../../db/database.js';
import { runs, type RunRow } from '../../db/schema/runs.js';
import { runCells, territoryCells } from '../../db/schema/training.js';
import { listRouteCells } from './route-cells.js';

/** Keeps one statement under PostgreSQL's limit of 65,535 parameters. */
const CELLS_PER_INSERT = 2000;

export async function addRunCoverage(transaction: QueryExecutor, run: RunRow): Promise<void> {
  const { id: runId, userId } = run;
  const rows = listRouteCells(run).map((cell) => {
    const [lat, lng] = cellToLatLng(cell);
    return {
      userId,
      cellId: BigInt(`0x${cell}`),
      lat,
      lng,
      areaM2: cellArea(cell, UNITS.m2),
      firstRunDate: run.localDate,
      lastRunAt: run.startedAt,
    };
  });
  for (const batch of chunk(rows, CELLS_PER_INSERT)) {
    await transaction
      .insert(runCells)
      .values(batch.map(({ cellId }) => ({ userId, cellId, runId })));
    await transaction
      .insert(territoryCells)
      .values(batch)
      .onConflictDoUpdate({
        target: [territoryCells.userId, territoryCells.cellId],
        set: {
          firstRunDate: sql`least(${territoryCells.firstRunDate}, excluded.first_run_date)`,
          lastRunAt: sql`greatest(${territoryCells.lastRunAt}, excluded.last_run_at)`,
        },
      });
  }
}

/** Removes the cells that only `runId` covers and redates its others. Call it before deleting the run. */
export async function removeRunCoverage(
  transaction: QueryExecutor,
  userId: string,
  runId: string,
): Promise<void> {
  const isCellOfRun = and(
    eq(territoryCells.userId, userId),
    inArray(
      territoryCells.cellId,
      transaction
        .select({ cellId: runCells.cellId })
        .from(runCells)
        .where(eq(runCells.runId, runId)),
    ),
  );
  const isOtherVisit = and(
    eq(runCells.userId, userId),
    eq(runCells.cellId, territoryCells.cellId),
    ne(runCells.runId, runId),
  );
  const [firstRunDate, lastRunAt] = [min(runs.localDate), max(runs.startedAt)].map((value) =>
    transaction
      .select({ value })
      .from(runCells)
      .innerJoin(runs, eq(runs.id, runCells.runId))
      .where(isOtherVisit),
  );

  await transaction
    .delete(territoryCells)
    .where(and(isCellOfRun, notExists(transaction.select().from(runCells).where(isOtherVisit))));
  await transaction
    .update(territoryCells)
    .set({ firstRunDate: sql`${firstRunDate}`, lastRunAt: sql`${lastRunAt}` })
    .where(isCellOfRun);
}
