import { makeStyles } from "@jackdaw/app/src/common/theme/makeStyles";
import { radius, space } from "@jackdaw/common/theme/metrics";

export const useStylesAccess = makeStyles((palette) => ({
  stack: { gap: space(3) },
  panel: {
    backgroundColor: palette.tint,
    borderRadius: radius.tile,
    gap: space(3),
    padding: space(3),
  },
  onPanel: { color: palette.onTint },
  line: { flexDirection: "row", gap: space(2) },
  heading: { flexDirection: "row", gap: space(3) },
  words: { flexShrink: 1 },
  muted: { color: palette.mutedText },
  lists: { flexDirection: "row", flexWrap: "wrap", gap: space(3) },
  list: { flexGrow: 1, gap: space(1), maxWidth: "100%" },
  path: { color: palette.mutedText, textAlign: "center" },
  offer: { marginTop: space(2) },
  choices: {
    flexDirection: "row-reverse",
    flexWrap: "wrap",
    columnGap: space(2),
  },
  choice: { flexGrow: 1 },
}));
