import { isAmong, upsertAll } from "../database/bulk";
import { createSignal } from "../system/signal";
import { daysOfWeek, reportOf, type TypingReport } from "./report";
import { typingStats } from "./tables";
import type { TypingStat } from "./typingStat";
import { createWeeklySummary, type SummaryContext } from "./weeklySummary";

type Today = Omit<TypingReport["today"], "swipeShare">;

interface InsightsContext extends SummaryContext {
  widgets: { showInsights: (today: Today) => Promise<void> };
}

export const createInsights = (context: InsightsContext) => {
  const { database, clock, widgets } = context;
  const changed = createSignal();

  const report = async () => {
    const now = clock.now();
    const stats = await database.read((db) =>
      db
        .select()
        .from(typingStats)
        .where(isAmong(typingStats.day, daysOfWeek(now))),
    );
    return reportOf(stats, now);
  };

  /** The keyboard hands over running totals, so a day that comes again replaces itself. */
  const saveTypingCounts = async (days: TypingStat[]) => {
    await database.write((db) =>
      upsertAll(db, typingStats, typingStats.day, days),
    );
    changed.emit();

    const { swipeShare, ...today } = (await report()).today;
    await widgets.showInsights(today);
  };

  return {
    report,
    saveTypingCounts,
    /** Null hides the card: without Pro, without a model, or when the model fails. */
    weeklySummary: createWeeklySummary(context),
    onChange: changed.subscribe,
  };
};
