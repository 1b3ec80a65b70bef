import { Glyph } from "@jackdaw/app/src/common/components/Glyph";
import { Row, type RowProps } from "@jackdaw/app/src/common/components/Row";
import { usePalette } from "@jackdaw/app/src/common/theme/makeStyles";

/** A row that leads to another screen. */
export const LinkRow = (props: RowProps) => (
  <Row
    {...props}
    trailing={<Glyph name="chevron-right" color={usePalette().mutedText} />}
  />
);
