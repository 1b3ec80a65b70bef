import { usePalette } from "../theme/makeStyles";
import { Glyph } from "./Glyph";
import { Row, type RowProps } from "./Row";

/** One of several rows, of which one is chosen. */
export const RadioRow = ({
  isChosen,
  ...row
}: RowProps & { isChosen: boolean }) => {
  const { primary, mutedText } = usePalette();
  return (
    <Row
      {...row}
      role="radio"
      aria-checked={isChosen}
      trailing={
        <Glyph
          name={isChosen ? "radiobox-marked" : "radiobox-blank"}
          color={isChosen ? primary : mutedText}
        />
      }
    />
  );
};
