import { makeStyles } from "@jackdaw/app/src/common/theme/makeStyles";
import { space } from "@jackdaw/common/theme/metrics";

export const useStylesSettings = makeStyles((palette) => ({
  tryField: { minHeight: space(20) },
  refusal: {
    color: palette.danger,
    paddingBottom: space(3),
    paddingHorizontal: space(4),
  },
  identity: { alignItems: "center", gap: space(3) },
}));
