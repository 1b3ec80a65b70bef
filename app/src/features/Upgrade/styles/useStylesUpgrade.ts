import { BUTTON_HEIGHT } from "@jackdaw/app/src/common/components/PillButton";
import { makeStyles } from "@jackdaw/app/src/common/theme/makeStyles";
import { radius, space } from "@jackdaw/common/theme/metrics";

export const useStylesUpgrade = makeStyles((palette) => ({
  hero: { alignItems: "center", gap: space(2) },
  pitch: { color: palette.mutedText, maxWidth: space(64), textAlign: "center" },
  checkout: { gap: space(1) },
  inOneRow: { columnGap: space(4), flexDirection: "row", flexWrap: "wrap" },
  mainButton: { flexGrow: 1 },
  price: {
    alignItems: "center",
    flexDirection: "row",
    gap: space(3),
    justifyContent: "center",
    maxWidth: "100%",
    minHeight: BUTTON_HEIGHT,
  },
  terms: { color: palette.mutedText, flexShrink: 1 },
  note: {
    alignItems: "center",
    backgroundColor: palette.tint,
    borderRadius: radius.card,
    flexDirection: "row",
    gap: space(3),
    paddingHorizontal: space(4),
    paddingVertical: space(3),
  },
  noteText: { color: palette.onTint, flex: 1 },
}));
