import { makeStyles } from "@jackdaw/app/src/common/theme/makeStyles";
import { space } from "@jackdaw/common/theme/metrics";

export const TALLEST_BAR = space(22);

export const useStylesInsights = makeStyles((palette) => ({
  figures: {
    flexDirection: "row",
    gap: space(3),
    paddingHorizontal: space(4),
    paddingVertical: space(3),
  },
  figure: { flexGrow: 1, flexShrink: 1, minWidth: "28%" },
  muted: { color: palette.mutedText },
  chart: { paddingHorizontal: space(4), paddingVertical: space(3) },
  bars: { alignItems: "flex-end", flexDirection: "row", gap: space(1) },
  column: { alignItems: "center", flex: 1, gap: space(1) },
  bar: {
    backgroundColor: palette.primary,
    borderRadius: space(1),
    maxWidth: space(8),
    minHeight: 2,
    width: "100%",
  },
  faint: { opacity: 0.6 },
  barLabel: {
    color: palette.mutedText,
    height: space(4),
    textAlign: "center",
    width: space(12),
  },
  summary: { gap: space(2), padding: space(4) },
  privacy: { color: palette.mutedText, textAlign: "center" },
}));
