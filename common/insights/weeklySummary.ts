import { startOfISOWeek } from "date-fns/startOfISOWeek";
import { subWeeks } from "date-fns/subWeeks";
import type { Queries } from "../database/connection";
import {
  areAllLive,
  textsBefore,
  type History,
  type LibraryContext,
} from "../history";
import { createQueue } from "../system/tasks";
import { summarySources, weeklySummaries } from "./tables";
import { dayOf } from "./typingStat";

/** The system's on-device model. */
export interface Summarizer {
  isAvailable: () => Promise<boolean>;
  /** Rejects when the model fails. */
  summarize: (texts: string[]) => Promise<string>;
}

const MAX_SOURCES = 60;
/** The model's window is 4,096 tokens, with its instructions, its answer and room for a wrong count. */
const MAX_SOURCE_TOKENS = 2_400;
/** A token is three letters or more of a word, but only one digit, symbol or Chinese character. */
const TOKEN = / ?[A-Za-z][a-z]{0,2}|[^]/g;

/** The model gets each text quoted, and escaped. */
const tokensIn = (text: string) =>
  [...JSON.stringify(text).matchAll(TOKEN)].length;

export type WeeklySummary = typeof weeklySummaries.$inferSelect;

export interface SummaryContext extends Pick<
  LibraryContext & History,
  "database" | "clock" | "faults" | "isPro"
> {
  summarizer: Summarizer;
}

/** The openings of the newest text clips of a span of time, as many as the model can read. */
const readSources = async (db: Queries, from: Date, to: Date) => {
  const newest = await textsBefore(db, +to, MAX_SOURCES);

  // The span's start is tested here, since in a quiet week SQLite would read all history for it.
  let tokens = 0;
  return newest.filter(({ preview, copiedAt }) => {
    tokens += tokensIn(preview);
    return copiedAt >= +from && tokens <= MAX_SOURCE_TOKENS;
  });
};

/** A summary is out of date as soon as a source is deleted, before Undo has lapsed. */
const readCurrent = async (db: Queries, weekStart: string) => {
  const [summary] = await db.select().from(weeklySummaries);
  if (summary?.weekStart !== weekStart) return null;
  const sources = await db.select().from(summarySources);
  return (await areAllLive(db, sources)) ? summary : null;
};

/** Gives last week's summary, and makes it first if need be, so a missed Monday is made up. */
export const createWeeklySummary = (context: SummaryContext) => {
  const { database, clock, faults, summarizer, isPro } = context;
  const inTurn = createQueue();

  const readOrMake = async (): Promise<WeeklySummary | "noClips" | null> => {
    if (!isPro() || !(await summarizer.isAvailable())) return null;

    const to = startOfISOWeek(clock.now());
    const from = subWeeks(to, 1);
    const weekStart = dayOf(from);
    const current = await database.read((db) => readCurrent(db, weekStart));
    if (current) return current;

    const sources = await database.read((db) => readSources(db, from, to));
    if (sources.length === 0) return "noClips";
    const texts = sources.map(({ preview }) => preview);
    const text = (await summarizer.summarize(texts)).trim();
    const summary = { weekStart, text, generatedAt: clock.now() };

    return database.write(async (db) => {
      // A source may have been deleted while the model worked.
      if (text === "" || !(await areAllLive(db, sources))) return null;
      await db.delete(weeklySummaries);
      await db.delete(summarySources);
      await db.insert(weeklySummaries).values(summary);
      await db.insert(summarySources).values(sources);
      return summary;
    });
  };

  return async () =>
    (await faults.watch("summary.make", inTurn(readOrMake))) ?? null;
};
