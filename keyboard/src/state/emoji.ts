import { createStore } from "zustand/vanilla";
import type { TypingHost } from "../engine/clips/gate";
import {
  parseCatalog,
  type Emoji,
  type EmojiCategory,
} from "../engine/emoji/catalog";
import { createRecents } from "../engine/emoji/recents";
import { findInTone, inTone } from "../engine/emoji/skinTones";
import type { Editing } from "./editing";
import type { View } from "./view";

export type EmojiTab = EmojiCategory | "recent";

interface EmojiState {
  status: "loading" | "ready" | "failed";
  /** Each in the skin tone last chosen for it. */
  catalog: Emoji[];
  /** As they stood when the panel opened, so that none moves under a finger. */
  recent: Emoji[];
  tab: EmojiTab;
  /** The one whose skin tones are on offer. */
  held: Emoji | null;
}

const UNLOADED: EmojiState = {
  status: "loading",
  catalog: [],
  recent: [],
  tab: "smileys",
  held: null,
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
    const [plain, stored] = await Promise.all([
      host.faults.watch("keyboard.emoji", loadCatalog()),
      recents.read(),
    ]);
    const { panel, session } = view.getState();
    if (panel !== "emoji") return;
    if (!plain) {
      setState({ status: "failed" });
      return;
    }

    const used = session?.isDeviceLocked ? undefined : stored;
    const catalog = plain.map((emoji) =>
      inTone(emoji, used?.tones[emoji.text]),
    );
    const recent = (used?.emoji ?? []).flatMap(
      (text) => findInTone(plain, text) ?? [],
    );
    const tab = recent.length > 0 ? "recent" : "smileys";
    setState({ status: "ready", catalog, recent, tab });
  };

  return {
    ...store,
    showTab: (tab: EmojiTab) => setState({ tab }),

    hold: (held: Emoji | null) => setState({ held }),

    pick: (emoji: Emoji) => {
      const { catalog, held } = store.getState();
      if (held)
        setState({
          held: null,
          catalog: catalog.map((each) =>
            each.skins === held.skins ? emoji : each,
          ),
        });
      editing.edit((typist) => {
        typist.type(emoji.text, null);
        if (typist.rules().remembers) void recents.add(emoji);
      });
    },

    /** The list is in memory only while its panel is open. */
    loadOnDemand: () =>
      view.subscribe(({ panel, query }, previous) => {
        if (query !== previous.query) setState({ held: null });
        if (panel === previous.panel) return;
        if (panel === "emoji") void load();
        else setState(UNLOADED);
      }),
  };
};
