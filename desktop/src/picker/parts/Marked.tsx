import { highlight } from "@jackdaw/common/search/highlight";

/** A text with its matches marked. */
export const Marked = ({ text, query }: { text: string; query: string }) =>
  highlight(text, query).map((run, index) =>
    run.isMatch ? <mark key={index}>{run.text}</mark> : run.text,
  );
