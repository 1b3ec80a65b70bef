import { integer, sqliteTable, text } from "drizzle-orm/sqlite-core";

export const typingStats = sqliteTable("typing_stats", {
  day: text("day").primaryKey(),
  words: integer("words").notNull(),
  activeSeconds: integer("active_seconds").notNull(),
  swipeWords: integer("swipe_words").notNull(),
  intervalBuckets: text("interval_buckets", { mode: "json" })
    .$type<number[]>()
    .notNull(),
  corrections: integer("corrections").notNull(),
});

/** Holds the latest summary only. */
export const weeklySummaries = sqliteTable("weekly_summaries", {
  weekStart: text("week_start").primaryKey(),
  text: text("text").notNull(),
  generatedAt: integer("generated_at").notNull(),
});

/** The clips that the summary may quote. Triggers remove it when one of them is erased or edited. */
export const summarySources = sqliteTable("summary_sources", {
  hash: text("hash").primaryKey(),
});
