import { makeStyles } from "@jackdaw/app/src/common/theme/makeStyles";
import { space } from "@jackdaw/common/theme/metrics";

export const useStylesSettings = makeStyles((palette) => ({
  tryField: { minHeight: space(20) },
  refusal: {
    color: palette.danger,
    paddingBottom: space(3),
    paddingHorizontal: space(4),
  },
  license: { color: palette.mutedText, padding: space(4), paddingTop: 0 },
  dismiss: { alignSelf: "flex-end", margin: space(1), marginTop: -space(2) },
  footnote: { color: palette.mutedText, textAlign: "center" },
  identity: { alignItems: "center", gap: space(3) },
}));
