import type { Summarizer } from "@jackdaw/common/insights/weeklySummary";

export type ModelState = "working" | "failing" | "missing";

const SUMMARY =
  "Last week you mostly saved errands and plans to meet, along with a few addresses, parcel numbers and shopping lists.";

export const createFakeSummarizer = (model: () => ModelState): Summarizer => ({
  isAvailable: () => Promise.resolve(model() !== "missing"),
  summarize: () =>
    model() === "working"
      ? Promise.resolve(SUMMARY)
      : Promise.reject(new Error("The model gave no answer")),
});
