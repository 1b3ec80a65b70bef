import { makeStyles } from "@jackdaw/app/src/common/theme/makeStyles";
import { MIN_TARGET, radius, space } from "@jackdaw/common/theme/metrics";
import { Platform } from "react-native";

export const useStylesClipRow = makeStyles((palette) => ({
  item: {
    borderColor: palette.border,
    borderTopWidth: 0,
    borderWidth: 1,
    overflow: "hidden",
    // Inside a scroller, a browser keeps a sideways drag for itself unless told not to.
    ...Platform.select<object>({ web: { touchAction: "pan-y" } }),
  },
  first: {
    borderTopLeftRadius: radius.card,
    borderTopRightRadius: radius.card,
    borderTopWidth: 1,
  },
  last: {
    borderBottomLeftRadius: radius.card,
    borderBottomRightRadius: radius.card,
    marginBottom: space(4),
  },
  row: { backgroundColor: palette.surface, flexDirection: "row" },
  open: {
    backgroundColor: palette.background,
    boxShadow: `inset 3px 0 0 ${palette.primary}`,
  },
  body: {
    alignItems: "center",
    flex: 1,
    flexDirection: "row",
    gap: space(3),
    outlineOffset: -2,
    paddingStart: space(3),
    paddingVertical: space(3),
  },
  chevron: {
    alignItems: "center",
    justifyContent: "center",
    outlineOffset: -2,
    width: MIN_TARGET,
  },
  pinsButton: {
    alignItems: "center",
    backgroundColor: palette.surface,
    borderColor: palette.border,
    borderTopWidth: 1,
    justifyContent: "center",
    minHeight: MIN_TARGET,
    outlineOffset: -2,
  },
  pinsLabel: { color: palette.primary, fontSize: 15, fontWeight: "600" },
  pressed: { opacity: 0.6 },
}));
