// A text's id is `STAMP-TAG-PINS`, less the parts that it lacks.

interface TextId {
  /** Of the save or edit that made the text. */
  stamp: number;
  /** Random for each edit. Release 1.0 passes it on to its own edits of that text. */
  tag: string;
  /** How often it has been pinned. */
  pins: number;
}

export const parseTextId = (textId: string): TextId => {
  const [stamp, tag = "", pins = 0] = textId.split("-");
  return { stamp: Number(stamp), tag, pins: Number(pins) };
};

export const formatTextId = ({ stamp, tag, pins }: TextId) =>
  `${stamp}-${tag}-${pins || ""}`.replace(/-+$/, "");

/** All but the stamp. Release 1.0 sees each branch of a clip as a clip of its own. */
export const branchOf = ({ textId }: { textId: string }) =>
  textId.replace(/^\d+/, "");
