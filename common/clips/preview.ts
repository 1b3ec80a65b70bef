import { splitGraphemes } from "unicode-segmenter/grapheme";
import { t } from "../translations/translate";
import type { ClipContent, ClipSummary } from "./clip";

/** In UTF-16 units: enough for two lines on a tablet. */
export const PREVIEW_LENGTH = 200;

/** How far into a text to look for a preview's worth of characters that are not whitespace. */
const PREVIEW_REACH = PREVIEW_LENGTH * 10;

/** The start of a text on one line, never ending in half a character. */
export const oneLine = (text: string) =>
  text
    .trimStart()
    .slice(0, PREVIEW_REACH)
    .replace(/[\s\p{Cc}]+/gu, " ")
    .slice(0, PREVIEW_LENGTH)
    .replace(/\p{Cs}/gu, "")
    .trim();

export const previewOf = ({
  kind,
  text,
  fileName,
}: Pick<ClipContent, "kind" | "text" | "fileName">) => {
  const line = oneLine(text ?? fileName ?? "");
  return kind === "link" ? line.replace(/^https?:\/\//i, "") : line;
};

type Titled = Pick<ClipSummary, "kind" | "preview">;

/** A pasted image has no name, so it goes by its kind. */
export const titleOf = ({ preview, kind }: Titled) =>
  preview || t(`clip.kind.${kind}`);

/** In characters: what a toast has room for on the narrowest phone. */
const SHORT_TITLE = 24;

export const shortTitleOf = (clip: Titled & { name?: string | null }) => {
  const title = clip.name ?? titleOf(clip);
  const start = [...splitGraphemes(title)].slice(0, SHORT_TITLE).join("");
  return start === title ? title : `${start.trimEnd()}…`;
};
