import { makeStyles } from "@jackdaw/app/src/common/theme/makeStyles";
import { MAX_CONTENT_WIDTH, space } from "@jackdaw/common/theme/metrics";

export const useStylesHistoryScreen = makeStyles((palette) => ({
  panes: {
    alignSelf: "center",
    flex: 1,
    flexDirection: "row",
    maxWidth: MAX_CONTENT_WIDTH,
    width: "100%",
  },
  list: { flex: 4 },
  detail: { borderColor: palette.border, borderStartWidth: 1, flex: 5 },
  headerButtons: { flexDirection: "row", gap: space(4) },
  noHeader: { height: space(2) },
  banner: { gap: space(2), paddingHorizontal: space(4) },
  toolbar: {
    alignItems: "center",
    flexDirection: "row",
    gap: space(2),
    paddingBottom: space(2),
    paddingHorizontal: space(4),
  },
}));
