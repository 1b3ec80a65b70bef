import { LinkifyIt } from "linkify-it";
import type { Find } from "../clips/find";

const linkify = new LinkifyIt({
  fuzzyLink: true,
  fuzzyIP: true,
  urlAuth: true,
}).tlds(["app", "dev", "xyz", "blog", "cloud", "online", "tech", "wiki"], true);

/** Real top-level domains that far more often end a file's or a property's name. */
const NAME_ENDING =
  /^(?!www\.)[^/:]*\.(?:md|py|sh|rs|pl|pm|so|cc|ml|mk|mm|ps|tf|am|as|do|id|is|to|name)(?:#|$)/i;
/** Two sentences with no space between them: `We left.It rained`. */
const RUN_ON = /^[^/]*[a-z]\.[A-Z][a-z]+$/;

/** Web and e-mail addresses, as they are written. */
export const findLinks = (text: string): Find[] =>
  (linkify.match(text) ?? [])
    .filter(
      ({ schema, raw, lastIndex }) =>
        schema !== "" ||
        !(NAME_ENDING.test(raw) || RUN_ON.test(raw) || text[lastIndex] === "("),
    )
    .map(({ raw, index, lastIndex }) => ({
      type: "link",
      value: raw,
      start: index,
      end: lastIndex,
    }));
