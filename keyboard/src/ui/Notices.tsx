import type { Toast, Toasts } from "@jackdaw/common/actions/toasts";
import { useEffect } from "react";
import { AccessibilityInfo, Pressable, StyleSheet, View } from "react-native";
import { useStore } from "zustand";
import { BAR_HEIGHT } from "../engine/layout/heights";
import { useModel } from "./context";
import { NoticeBar } from "./parts/NoticeBar";
import { GUTTER } from "./theme";

const styles = StyleSheet.create({
  row: { flexDirection: "row", gap: GUTTER, pointerEvents: "box-none" },
  spaced: { flexShrink: 1, marginHorizontal: GUTTER },
  overPanel: {
    position: "absolute",
    left: 2 * GUTTER,
    right: 2 * GUTTER,
    bottom: BAR_HEIGHT,
    justifyContent: "center",
  },
  message: { flexShrink: 1, maxWidth: 560 },
});

/** iOS has no live regions. */
const useAnnouncement = (toast: Toast | null) => {
  const { platform } = useModel().host;
  useEffect(() => {
    if (toast && platform === "ios")
      AccessibilityInfo.announceForAccessibility(toast.message);
  }, [toast, platform]);
};

interface Props {
  toasts: Toasts;
  /** In the bar it takes room of its own, and in a panel it floats. It never covers a key or the strip. */
  place: "bar" | "panel";
}

/** News, which a tap puts away, and the offer to undo. */
export const Notices = ({ toasts, place }: Props) => {
  const { news, undo } = useStore(toasts);
  useAnnouncement(news);
  useAnnouncement(undo);

  const isInBar = place === "bar";
  const isUndoShort = isInBar || news !== null;
  return (
    <View
      aria-live="polite"
      style={[
        styles.row,
        !isInBar && styles.overPanel,
        isInBar && (news ?? undo) && styles.spaced,
      ]}
    >
      {news && (
        <Pressable
          accessible={false}
          tabIndex={-1}
          style={styles.message}
          onPress={toasts.dismissNews}
        >
          <NoticeBar {...news} tone="loud" isCompact={isInBar} />
        </Pressable>
      )}
      {undo && (
        <View style={!isUndoShort && styles.message}>
          <NoticeBar
            {...(isUndoShort ? { gist: undo.gist } : { message: undo.message })}
            action={undo.action}
            tone="loud"
            isCompact={isInBar}
          />
        </View>
      )}
    </View>
  );
};
