import { and, eq, gte, lt } from "drizzle-orm";
import { periodOf } from "../clips/period";
import type { ClipQuery } from "../clips/query";
import { isPinned } from "./rows";
import { clips } from "./tables";

export type ClipFilter = ReturnType<typeof filterOf>;

/** All of a query but its words, as it stands at this time. */
export const filterOf = (
  { kind, device, pinnedOnly, when }: ClipQuery,
  now: number,
) => ({
  kind,
  device,
  pinnedOnly,
  period: when === undefined ? undefined : periodOf(when, now),
});

export const passes = ({ kind, device, pinnedOnly, period }: ClipFilter) =>
  and(
    kind && eq(clips.kind, kind),
    device === undefined ? undefined : eq(clips.sourceDevice, device),
    pinnedOnly ? isPinned : undefined,
    period &&
      and(gte(clips.copiedAt, period.from), lt(clips.copiedAt, period.to)),
  );
