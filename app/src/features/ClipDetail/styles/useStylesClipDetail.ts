import { makeStyles } from "@jackdaw/app/src/common/theme/makeStyles";
import { radius, space } from "@jackdaw/common/theme/metrics";

export const useStylesClipDetail = makeStyles((palette) => ({
  tallCard: { flexGrow: 1 },
  viewer: { flexGrow: 1, minHeight: space(70) },
  text: { color: palette.text, fontSize: 17, lineHeight: 26 },
  unseen: { opacity: 0, pointerEvents: "none", position: "absolute" },
  matchBar: {
    alignItems: "center",
    borderBottomWidth: 1,
    borderColor: palette.border,
    flexDirection: "row",
    gap: space(4),
    marginTop: -space(1),
    paddingBottom: space(3),
  },
  matchCount: { color: palette.mutedText, flex: 1 },
  facts: { color: palette.mutedText },
  finds: { columnGap: space(2), flexDirection: "row", flexWrap: "wrap" },
  tiles: { flexDirection: "row", flexWrap: "wrap", gap: space(2) },
  tile: { flexGrow: 1, minWidth: "22%" },
  tileTarget: {
    alignItems: "center",
    borderRadius: radius.card,
    gap: space(1),
    outlineOffset: -2,
    paddingHorizontal: space(1),
    paddingVertical: space(3),
  },
  lowTile: { minWidth: "15%" },
  lowTarget: { gap: 0, paddingVertical: space(1) },
  copyBelow: { marginTop: space(1), width: "100%" },
  copyBeside: { alignSelf: "center", flexGrow: 2 },
}));
