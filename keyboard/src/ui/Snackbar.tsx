import type { Toast, Toasts } from "@jackdaw/common/actions/toasts";
import { MIN_TARGET } from "@jackdaw/common/theme/metrics";
import { useEffect } from "react";
import { AccessibilityInfo, Pressable, View } from "react-native";
import { useStore } from "zustand";
import { BAR_HEIGHT, BOTTOM_MARGIN } from "../engine/layout/heights";
import { isSearching, showsKeys } from "../state/view";
import { useModel, useView } from "./context";
import { NoticeBar } from "./parts/NoticeBar";
import { GUTTER, themed } from "./theme";

const useStyles = themed((colors) => ({
  place: {
    position: "absolute",
    right: 0,
    gap: GUTTER,
    pointerEvents: "box-none",
  },
  overBar: {
    top: (BAR_HEIGHT - MIN_TARGET) / 2,
    left: MIN_TARGET,
    paddingHorizontal: GUTTER,
    flexDirection: "row",
    justifyContent: "flex-end",
  },
  besideEndSearch: { right: MIN_TARGET },
  underPanel: {
    bottom: BOTTOM_MARGIN,
    left: 0,
    paddingHorizontal: 2 * GUTTER,
    alignItems: "center",
  },
  inRow: { flex: 1, backgroundColor: colors.keyboard },
  inStack: { width: "100%", maxWidth: 560 },
}));

/** iOS has no live regions. */
const useAnnouncement = (toast: Toast | null) => {
  const { platform } = useModel().host;
  useEffect(() => {
    if (toast && platform === "ios")
      AccessibilityInfo.announceForAccessibility(toast.message);
  }, [toast, platform]);
};

/** News, which a tap puts away, and the offer to undo. Neither ever covers a key. */
export const Snackbar = ({ toasts }: { toasts: Toasts }) => {
  const styles = useStyles();
  const { news, undo } = useStore(toasts);
  const isOverBar = useView(showsKeys);
  const isInSearch = useView(isSearching);
  useAnnouncement(news);
  useAnnouncement(undo);

  const wide = isOverBar ? styles.inRow : styles.inStack;
  const isBarShared = isInSearch || (isOverBar && news !== null);

  return (
    <View
      aria-live="polite"
      style={[
        styles.place,
        isOverBar ? styles.overBar : styles.underPanel,
        isInSearch && styles.besideEndSearch,
      ]}
    >
      {news && (
        <Pressable
          accessible={false}
          tabIndex={-1}
          style={wide}
          onPress={toasts.dismissNews}
        >
          <NoticeBar {...news} tone="loud" />
        </Pressable>
      )}
      {undo && (
        <View style={!isBarShared && wide}>
          <NoticeBar
            message={isBarShared ? undefined : undo.message}
            action={undo.action}
            tone="loud"
          />
        </View>
      )}
    </View>
  );
};
