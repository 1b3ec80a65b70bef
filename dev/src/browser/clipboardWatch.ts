import { createQueue } from "@jackdaw/common/system/queue";
import { createKeptStore } from "./keptStore";
import { webCrypto } from "./webCrypto";

// A browser has no change count, so one is made from two signs of a copy. The `clipboardchange`
// event needs no permission and notices the same text copied twice, but can come late. A look at the
// content is never late, but is taken only where it raises no prompt. Whichever comes first counts.

export const TEXT = "text/plain";
export const IMAGE = "image/png";

const LAST_EVENT = "clipboardChangeId";

interface ClipboardChangeEvent extends Event {
  types: readonly string[];
  changeId: bigint;
}

interface Copy {
  changeCount: number;
  types: readonly string[];
  /** Null until the content has been looked at. */
  fingerprint: string | null;
  /** A browser's clipboard carries no markers, so the page remembers its own. */
  isConcealed: boolean;
}

export const latest = createKeptStore<Copy>("clipboard", {
  changeCount: 0,
  types: [TEXT],
  fingerprint: null,
  isConcealed: false,
});
const inTurn = createQueue();
let isEventOwed = false;

const count = (copy: Partial<Copy>) =>
  latest.setState(({ changeCount }) => ({
    changeCount: changeCount + 1,
    fingerprint: null,
    isConcealed: false,
    ...copy,
  }));

const countEarly = (copy: Partial<Copy>) => {
  count(copy);
  isEventOwed = true;
};

const look = async () => {
  const name = "clipboard-read" as PermissionName;
  if ((await navigator.permissions.query({ name })).state !== "granted") return;

  const [item] = await navigator.clipboard.read();
  const types = item?.types ?? [];
  const type = [TEXT, IMAGE].find((known) => types.includes(known));
  const content = item && type ? await item.getType(type) : new Blob();
  const bytes = new Uint8Array(await content.arrayBuffer());
  const fingerprint = await webCrypto.sha256(bytes);

  const known = latest.getState().fingerprint;
  if (known === null) latest.setState({ types, fingerprint });
  else if (known !== fingerprint) countEarly({ types, fingerprint });
};

/** A window without focus may not look, and then the last that it saw stands. */
const lookIfAllowed = () => look().catch(() => undefined);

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

export const latestCopy = async () => {
  await inTurn(lookIfAllowed);
  return latest.getState();
};

export const writeCopy = (content: string | Blob, isConcealed = false) =>
  inTurn(async () => {
    const isText = typeof content === "string";
    if (isText) await navigator.clipboard.writeText(content);
    else
      await navigator.clipboard.write([
        new ClipboardItem({ [IMAGE]: content }),
      ]);
    countEarly({ types: [isText ? TEXT : IMAGE], isConcealed });
    await lookIfAllowed();
  });
