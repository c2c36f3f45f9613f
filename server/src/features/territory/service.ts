import { and, between, count, desc, eq, gte, lte, max, min, or, sql, type SQL } from 'drizzle-orm';
import { range, round } from 'es-toolkit';
import {
  cellToBoundary,
  cellToParent,
  getHexagonAreaAvg,
  getResolution,
  UNITS,
  type H3Index,
} from 'h3-js';
import { DateTime } from 'luxon';
import type { AppContext } from '../../context.js';
import { territoryCells } from '../../db/schema/training.js';
import type { UserRow } from '../../db/schema/users.js';
import { hasPro } from '../subscriptions/service.js';
import { CELL_RESOLUTION } from './route-cells.js';
import type { Region, Territory, TerritoryShapeList } from './schemas.js';

export const MAX_SHAPE_COUNT = 600;

const FREE_WINDOW_DAYS = 30;
/** About 9 km of latitude. */
const HOME_RADIUS_DEGREES = 0.08;
/** With more hexagons than this across a phone's map, each is too small to see. */
const MAX_HEXAGONS_PER_REGION = 5000;
const KM_PER_DEGREE = 111.2;
/** An H3 index ends in one digit of 3 bits for each resolution from 1 to 15. */
const H3_DIGIT = { bitCount: 3, count: 15 };

const { cellId, lat, lng } = territoryCells;

/** Returns the condition for the cells that the plan of `user` includes. */
async function getVisibility(
  context: AppContext,
  user: UserRow,
): Promise<{ windowDays: number | null; isVisible: SQL | undefined }> {
  const isOwn = eq(territoryCells.userId, user.id);
  if (await hasPro(context, user.id)) return { windowDays: null, isVisible: isOwn };
  const windowStart = DateTime.utc().minus({ days: FREE_WINDOW_DAYS }).toJSDate();
  return {
    windowDays: FREE_WINDOW_DAYS,
    isVisible: and(isOwn, gte(territoryCells.lastRunAt, windowStart)),
  };
}

function isNewIn(month: string): SQL {
  return gte(territoryCells.firstRunDate, `${month}-01`);
}

function isInRegion({ south, north, west, east }: Region): SQL | undefined {
  const combineBounds = west <= east ? and : or;
  return and(between(lat, south, north), combineBounds(gte(lng, west), lte(lng, east)));
}

async function findHomeRegion(
  { database }: AppContext,
  isVisible: SQL | undefined,
): Promise<Region | null> {
  const [latestCell] = await database
    .select({ lat, lng })
    .from(territoryCells)
    .where(isVisible)
    .orderBy(desc(territoryCells.lastRunAt))
    .limit(1);
  if (!latestCell) return null;
  const surroundings = {
    south: latestCell.lat - HOME_RADIUS_DEGREES,
    north: latestCell.lat + HOME_RADIUS_DEGREES,
    west: latestCell.lng - HOME_RADIUS_DEGREES,
    east: latestCell.lng + HOME_RADIUS_DEGREES,
  };
  const [region] = await database
    .select({
      south: min(lat).mapWith(Number),
      north: max(lat).mapWith(Number),
      west: min(lng).mapWith(Number),
      east: max(lng).mapWith(Number),
    })
    .from(territoryCells)
    .where(and(isVisible, isInRegion(surroundings)));
  return region!;
}

export async function getTerritory(
  context: AppContext,
  user: UserRow,
  month: string,
): Promise<Territory> {
  const { windowDays, isVisible } = await getVisibility(context, user);
  const [[totals], homeRegion] = await Promise.all([
    context.database
      .select({
        cellCount: count(),
        areaM2: sql`coalesce(sum(${territoryCells.areaM2}), 0)`.mapWith(Number),
        newCellCount: sql`count(*) filter (where ${isNewIn(month)})`.mapWith(Number),
      })
      .from(territoryCells)
      .where(isVisible),
    findHomeRegion(context, isVisible),
  ]);
  return { ...totals!, windowDays, homeRegion };
}

function getFinestLegibleResolution({ south, north, west, east }: Region): number {
  const widthDegrees = west <= east ? east - west : east - west + 360;
  const lngScale = Math.cos((((south + north) / 2) * Math.PI) / 180);
  const areaKm2 = (north - south) * widthDegrees * lngScale * KM_PER_DEGREE ** 2;
  return (
    range(CELL_RESOLUTION + 1).findLast(
      (resolution) => areaKm2 / getHexagonAreaAvg(resolution, UNITS.km2) <= MAX_HEXAGONS_PER_REGION,
    ) ?? 0
  );
}

/** `cells` maps each index to whether it is new. An ancestor is new if any of its descendants is. */
function mergeIntoAncestors(
  cells: Map<H3Index, boolean>,
  resolution: number,
): Map<H3Index, boolean> {
  const ancestors = new Map<H3Index, boolean>();
  for (const [cell, isNew] of cells) {
    const ancestor = cellToParent(cell, resolution);
    ancestors.set(ancestor, isNew || (ancestors.get(ancestor) ?? false));
  }
  return ancestors.size > MAX_SHAPE_COUNT
    ? mergeIntoAncestors(ancestors, resolution - 1)
    : ancestors;
}

/** Returns at most `MAX_SHAPE_COUNT` hexagons that stand for every visible cell in `region`. */
export async function listTerritoryShapes(
  context: AppContext,
  user: UserRow,
  { month, ...region }: Region & { month: string },
): Promise<TerritoryShapeList> {
  const { isVisible } = await getVisibility(context, user);
  const resolution = getFinestLegibleResolution(region);
  // One cell of each ancestor at `resolution`: its descendants differ only in the later digits.
  const rows = await context.database
    .select({
      cell: sql<H3Index>`to_hex(min(${cellId}))`,
      isNew: sql<boolean>`bool_or(${isNewIn(month)})`,
    })
    .from(territoryCells)
    .where(and(isVisible, isInRegion(region)))
    .groupBy(sql`${cellId} >> ${H3_DIGIT.bitCount * (H3_DIGIT.count - resolution)}`);

  const shapes = mergeIntoAncestors(
    new Map(rows.map(({ cell, isNew }) => [cell, isNew])),
    resolution,
  );
  return {
    isMerged: [...shapes.keys()].some((id) => getResolution(id) < CELL_RESOLUTION),
    items: [...shapes].map(([id, isNew]) => ({
      id,
      isNew,
      boundary: cellToBoundary(id).map((vertex) => ({
        lat: round(vertex[0], 5),
        lng: round(vertex[1], 5),
      })),
    })),
  };
}
