import { createQueue } from "@jackdaw/common/system/tasks";
import { IMAGE, look, TEXT, type Content } from "./clipboardContent";
import { createKeptStore } from "./keptStore";

// A browser has no change count, so one is made from two signs of a copy. The `clipboardchange`
// event needs no permission and notices the same text copied twice, but can come late. A look at the
// content is never late, but is taken only where it raises no prompt. Whichever comes first counts.

const LAST_EVENT = "clipboardChangeId";

interface ClipboardChangeEvent extends Event {
  types: readonly string[];
  changeId: bigint;
}

type Marker = "concealed" | "own" | null;

interface Copy {
  changeCount: number;
  types: readonly string[];
  /** Null until the content has been looked at. */
  fingerprint: string | null;
  /** A browser's clipboard carries no markers, so the page remembers its own. */
  marker: Marker;
}

export const latest = createKeptStore<Copy>("clipboard", {
  changeCount: 0,
  types: [TEXT],
  fingerprint: null,
  marker: null,
});
const inTurn = createQueue();
let isEventOwed = false;

const count = (copy: Partial<Copy>) =>
  latest.setState(({ changeCount }) => ({
    changeCount: changeCount + 1,
    fingerprint: null,
    marker: null,
    ...copy,
  }));

const countEarly = (copy: Partial<Copy>) => {
  count(copy);
  isEventOwed = true;
};

const countIfNew = (content: Content | null) => {
  if (!content) return;
  const { types, fingerprint } = content;
  const known = latest.getState().fingerprint;
  if (known === null) latest.setState({ types, fingerprint });
  else if (known !== fingerprint) countEarly({ types, fingerprint });
};

/** Listens for as long as the page lives. */
export const watchClipboard = () =>
  navigator.clipboard.addEventListener("clipboardchange", (event) => {
    const { types, changeId } = event as ClipboardChangeEvent;
    // After a reload on Linux, merely selecting text announces the last copy again.
    if (String(changeId) === localStorage.getItem(LAST_EVENT)) return;
    localStorage.setItem(LAST_EVENT, String(changeId));

    void inTurn(() => {
      if (!isEventOwed) count({ types });
      isEventOwed = false;
      return Promise.resolve();
    });
  });

let lastWrite = Promise.resolve();
let justSeen: (Copy & { text?: string }) | null = null;

/**
 * A phone's clipboard answers at once, and a browser's takes many milliseconds. So one look, begun
 * without delay, answers all the calls of a save, and a copy made just after the tap cannot spoil it.
 */
export const latestCopy = async () => {
  if (justSeen) return justSeen;

  const looking = lastWrite.then(look, look);
  return inTurn(async () => {
    const content = await looking;
    countIfNew(content);
    justSeen = { ...latest.getState(), text: content?.text };
    setTimeout(() => (justSeen = null));
    return justSeen;
  });
};

const write = async (content: string | Blob, marker: Marker) => {
  const isText = typeof content === "string";
  if (isText) await navigator.clipboard.writeText(content);
  else
    await navigator.clipboard.write([new ClipboardItem({ [IMAGE]: content })]);
  countEarly({ types: [isText ? TEXT : IMAGE], marker });
  countIfNew(await look());
};

export const writeCopy = (content: string | Blob, marker: Marker) =>
  (lastWrite = inTurn(() => write(content, marker)));
