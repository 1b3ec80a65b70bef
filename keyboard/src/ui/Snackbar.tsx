import { MIN_TARGET } from "@jackdaw/common/theme/metrics";
import { useEffect } from "react";
import { AccessibilityInfo, Pressable, StyleSheet, View } from "react-native";
import { BAR_HEIGHT, BOTTOM_MARGIN } from "../engine/layout/heights";
import { showsKeys } from "../state/view";
import { useModel, useView } from "./context";
import { NoticeBar } from "./parts/NoticeBar";
import { GUTTER } from "./theme";

const styles = StyleSheet.create({
  place: {
    position: "absolute",
    right: 2 * GUTTER,
    alignItems: "center",
    pointerEvents: "box-none",
  },
  overStrip: {
    top: (BAR_HEIGHT - MIN_TARGET) / 2,
    left: MIN_TARGET + GUTTER,
  },
  underPanel: { bottom: BOTTOM_MARGIN, left: 2 * GUTTER },
  notice: { width: "100%", maxWidth: 560 },
});

/** The latest notice. It never covers a key, and a tap puts it away. */
export const Snackbar = () => {
  const { host, view } = useModel();
  const notice = useView((state) => state.notice);
  const isOverStrip = useView(showsKeys);

  // iOS has no live regions.
  useEffect(() => {
    if (notice && host.platform === "ios")
      AccessibilityInfo.announceForAccessibility(notice.text);
  }, [notice, host]);

  return (
    <View
      aria-live="polite"
      style={[styles.place, isOverStrip ? styles.overStrip : styles.underPanel]}
    >
      {notice && (
        <Pressable
          accessible={false}
          tabIndex={-1}
          style={styles.notice}
          onPress={() => view.setState({ notice: null })}
        >
          <NoticeBar {...notice} tone="loud" />
        </Pressable>
      )}
    </View>
  );
};
