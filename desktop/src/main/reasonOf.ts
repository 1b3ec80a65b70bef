import { DrizzleQueryError } from "drizzle-orm/errors";

/** An error's message, fit for a log. A failed query's own message quotes the clip. */
export const reasonOf = (error: unknown): string => {
  if (error instanceof DrizzleQueryError) return reasonOf(error.cause);
  return error instanceof Error ? error.message : String(error);
};
