import { createStore } from "zustand/vanilla";
import type { TypingHost } from "../engine/clips/gate";
import {
  parseCatalog,
  type Emoji,
  type EmojiCategory,
} from "../engine/emoji/catalog";
import { createRecents } from "../engine/emoji/recents";
import type { Editing } from "./editing";
import type { View } from "./view";

export type EmojiTab = EmojiCategory | "recent";

interface EmojiState {
  status: "loading" | "ready" | "failed";
  catalog: Emoji[];
  /** As they stood when the panel opened, so that none moves under a finger. */
  recent: Emoji[];
  tab: EmojiTab;
}

const UNLOADED: EmojiState = {
  status: "loading",
  catalog: [],
  recent: [],
  tab: "smileys",
};

export const createEmojiPicker = (
  host: Pick<TypingHost, "faults" | "learning" | "loadEmoji">,
  view: View,
  editing: Editing,
) => {
  const { setState, ...store } = createStore(() => UNLOADED);
  const recents = createRecents(host.learning, host.faults);

  const loadCatalog = async () => {
    const catalog = parseCatalog(await host.loadEmoji());
    if (!catalog) throw new Error("The emoji list is damaged");
    return catalog;
  };

  const load = async () => {
    const [catalog, used] = await Promise.all([
      host.faults.watch("keyboard.emoji", loadCatalog()),
      recents.list(),
    ]);
    const { panel, session } = view.getState();
    if (panel !== "emoji") return;
    if (!catalog) {
      setState({ status: "failed" });
      return;
    }

    const recent = (session?.isDeviceLocked ? [] : used).flatMap(
      (text) => catalog.find((emoji) => emoji.text === text) ?? [],
    );
    const tab = recent.length > 0 ? "recent" : "smileys";
    setState({ status: "ready", catalog, recent, tab });
  };

  return {
    ...store,
    showTab: (tab: EmojiTab) => setState({ tab }),

    pick: ({ text }: Emoji) =>
      editing.edit((typist) => {
        typist.type(text, null);
        if (typist.rules().remembers) void recents.add(text);
      }),

    /** The list is in memory only while its panel is open. */
    loadOnDemand: () =>
      view.subscribe(({ panel }, previous) => {
        if (panel === previous.panel) return;
        if (panel === "emoji") void load();
        else setState(UNLOADED);
      }),
  };
};
