import { inArray, sum } from "drizzle-orm";
import type { Queries } from "../database/database";
import { counters } from "./tables";

type CounterName = typeof counters.$inferSelect.name;

/** The sum of these counters. */
export const readCounters = async (db: Queries, ...names: CounterName[]) => {
  const [row] = await db
    .select({ total: sum(counters.value) })
    .from(counters)
    .where(inArray(counters.name, names));
  return Number(row?.total);
};
