import { makeStyles } from "@jackdaw/app/src/common/theme/makeStyles";
import { space } from "@jackdaw/common/theme/metrics";

export const useStylesEditClip = makeStyles((palette) => ({
  field: { flex: 1, minHeight: space(30) },
  invalid: { borderColor: palette.danger, outlineColor: palette.danger },
  problem: { color: palette.danger, paddingHorizontal: space(1) },
}));
