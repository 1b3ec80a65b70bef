import { MOST_COUNTED, type ClipCounts } from "../history/query";
import { t } from "./translate";

/** The values for a string that tells a number of clips. */
export const counted = (count: number, isSearch: boolean) => ({
  count,
  amount:
    isSearch && count > MOST_COUNTED
      ? `${MOST_COUNTED}+`
      : count.toLocaleString("en"),
});

/** The free tier's note on what it keeps but does not show, if there is any such clip. */
export const describeHidden = ({ hidden }: ClipCounts, isSearch: boolean) =>
  hidden > 0
    ? t(
        isSearch ? "history.hiddenMatches" : "history.hidden",
        counted(hidden, isSearch),
      )
    : null;
