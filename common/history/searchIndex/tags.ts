// A tag is one character that stands for a fact about a clip, so that the same lookup which finds
// words also narrows by kind, device, week and punctuation. Facts may share a tag, since the index
// only proposes clips.
import type { ClipSummary } from "@jackdaw/common/clips/clip";
import { marksIn } from "@jackdaw/common/search/words";
import { millisecondsInWeek } from "date-fns/constants";
import type { ClipFilter } from "../filter";

const FIRST_PRIVATE_CHARACTER = 0xe000;
const TAGS = 6_007;
/** A longer period narrows too little to be worth its tags. */
const MOST_WEEKS = 8;

const tagOf = (fact: string) =>
  String.fromCharCode(
    FIRST_PRIVATE_CHARACTER +
      fact
        .split("")
        .reduce((sum, unit) => (sum * 31 + unit.charCodeAt(0)) % TAGS, 0),
  );

const weekOf = (time: number) => Math.floor(time / millisecondsInWeek);
const weekTag = (week: number) => tagOf(`week ${week}`);

/** Of a text so long that the index holds its trigrams in no order. */
export const HUGE_TAG = tagOf("huge");

export const markTags = (text: string) => marksIn(text).map(tagOf);

export const clipTags = (
  clip: Pick<ClipSummary, "kind" | "sourceDevice" | "copiedAt" | "pinnedAt">,
) => [
  tagOf(clip.kind),
  tagOf(clip.sourceDevice),
  weekTag(weekOf(clip.copiedAt)),
  ...(clip.pinnedAt === null ? [] : [tagOf("pinned")]),
];

/** A clip that passes the filter has a tag from each list. */
export const filterTags = ({
  kind,
  device,
  pinnedOnly,
  period,
}: ClipFilter) => {
  const lists = [kind, device, pinnedOnly && "pinned"].flatMap((fact) =>
    fact ? [[tagOf(fact)]] : [],
  );
  if (!period) return lists;

  const first = weekOf(period.from);
  const length = weekOf(period.to) - first + 1;
  if (length > MOST_WEEKS) return lists;
  return [...lists, Array.from({ length }, (_, at) => weekTag(first + at))];
};
