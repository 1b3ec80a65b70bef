import type { Summarizer } from "@jackdaw/common/insights/summarizer";

const SUMMARY =
  "Last week you mostly saved errands and plans to meet, along with a few addresses, parcel numbers and links to recipes.";

export const createFakeSummarizer = (hasModel: () => boolean): Summarizer => ({
  summarize: () =>
    hasModel()
      ? Promise.resolve(SUMMARY)
      : Promise.reject(new Error("This device has no model")),
});
