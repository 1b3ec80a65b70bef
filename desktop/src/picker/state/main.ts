import { createSignal } from "@jackdaw/common/system/signal";
import type {
  PageEvents,
  Pane,
  Requests,
  Status,
} from "@jackdaw/desktop/src/contracts/messages";
import { createBirpc } from "birpc";

/** The two ends of the web view's channel. */
const channel = window as unknown as {
  ipc: { postMessage: (message: string) => void };
  __webview_on_message__: (message: string) => void;
};

export const news = {
  paneChanged: createSignal<Pane | null>(),
  clipsChanged: createSignal(),
  statusChanged: createSignal<Status>(),
};

/** The main process. */
export const main = createBirpc<Requests, PageEvents>(
  {
    paneChanged: news.paneChanged.emit,
    clipsChanged: news.clipsChanged.emit,
    statusChanged: news.statusChanged.emit,
  },
  {
    post: (message: string) => channel.ipc.postMessage(message),
    on: (listener) => (channel.__webview_on_message__ = listener),
    serialize: JSON.stringify,
    deserialize: JSON.parse,
    // Choosing a folder takes as long as the user likes.
    timeout: -1,
  },
);
