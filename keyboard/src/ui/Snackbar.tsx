import { MIN_TARGET } from "@jackdaw/common/theme/metrics";
import { useEffect } from "react";
import { AccessibilityInfo, Pressable, View } from "react-native";
import { BAR_HEIGHT, BOTTOM_MARGIN } from "../engine/layout/heights";
import { showsKeys } from "../state/view";
import { useModel, useView } from "./context";
import { NoticeBar } from "./parts/NoticeBar";
import { GUTTER, themed } from "./theme";

const useStyles = themed((colors) => ({
  place: { position: "absolute", right: 0, paddingHorizontal: 2 * GUTTER },
  overStrip: {
    top: (BAR_HEIGHT - MIN_TARGET) / 2,
    left: MIN_TARGET,
    backgroundColor: colors.keyboard,
  },
  underPanel: {
    bottom: BOTTOM_MARGIN,
    left: 0,
    alignItems: "center",
    pointerEvents: "box-none",
  },
  notice: { width: "100%", maxWidth: 560 },
}));

/** The latest notice. It never covers a key, and a tap puts it away. */
export const Snackbar = () => {
  const { host, view } = useModel();
  const styles = useStyles();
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
