import * as z from "zod/mini";
import { removalCauses } from "./clip";

export const textIdSchema = z
  .string()
  .check(z.regex(/^\d{1,13}(?:-[\da-z]{0,5}(?:-\d{1,9})?)?$/));

/** Later than any wrong clock, and early enough to leave stamps to follow it. */
export const stampSchema = z
  .int()
  .check(z.nonnegative(), z.lte(Date.UTC(2100, 0)));

export const removalsSchema = z.array(
  z.object({
    textId: textIdSchema,
    before: stampSchema,
    updatedAt: stampSchema,
    by: z.enum(removalCauses),
  }),
);
