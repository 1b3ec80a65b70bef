import type { Subscribe } from "@jackdaw/common/system/signal";

export interface Lifecycle {
  /** In front and holding the window's focus. Only then may the clipboard be read. */
  isActive: () => boolean;
  onChange: Subscribe;
}

export interface Links {
  open: (url: string) => Promise<void>;
  /** Each link into the app, once: first the one that launched it, then any later ones. */
  onIncoming: Subscribe<string>;
}

export interface Widgets {
  /** Feeds the insights widget. `day` lets it show a blank once that day is over. */
  showInsights: (today: {
    day: string;
    words: number;
    wordsPerMinute: number | null;
  }) => Promise<void>;
  /** iOS only. Starts, renews or ends the quick-save Live Activity. False when the system refuses. */
  setLiveActivity?: (isOn: boolean) => Promise<boolean>;
}
