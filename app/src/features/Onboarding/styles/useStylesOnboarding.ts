import { TILE_SIZE } from "@jackdaw/app/src/common/components/IconTile";
import { makeStyles } from "@jackdaw/app/src/common/theme/makeStyles";
import { radius, space } from "@jackdaw/common/theme/metrics";

export const useStylesOnboarding = makeStyles((palette) => ({
  skip: { marginEnd: -space(3.5), marginStart: "auto" },
  column: {
    alignSelf: "center",
    flexGrow: 1,
    gap: space(6),
    maxWidth: space(120),
    width: "100%",
  },
  hero: { alignItems: "center", gap: space(2) },
  title: { marginTop: space(3), textAlign: "center" },
  tagline: {
    color: palette.mutedText,
    maxWidth: space(70),
    textAlign: "center",
  },
  muted: { color: palette.mutedText, flexShrink: 1 },
  step: { gap: space(3), padding: space(3) },
  stepHeading: { alignItems: "center", flexDirection: "row", gap: space(3) },
  badge: {
    alignItems: "center",
    alignSelf: "flex-start",
    backgroundColor: palette.tint,
    borderRadius: radius.tile,
    justifyContent: "center",
    minHeight: TILE_SIZE,
    width: TILE_SIZE,
  },
  currentBadge: { backgroundColor: palette.primary },
  doneBadge: { backgroundColor: palette.successTint },
  stepWords: { flex: 1, gap: space(1), justifyContent: "center" },
  indented: { marginBottom: space(1), marginStart: TILE_SIZE + space(3) },
  grant: { gap: space(1), marginBottom: -space(2), marginTop: space(1) },
  answers: {
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "space-evenly",
  },
  review: { marginVertical: -space(1) },
  promise: {
    alignItems: "center",
    flexDirection: "row",
    gap: space(1),
    justifyContent: "center",
  },
}));
