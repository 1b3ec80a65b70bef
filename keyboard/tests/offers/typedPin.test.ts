import { textKind } from "@jackdaw/common/clips/content";
import { previewOf } from "@jackdaw/common/clips/preview";
import { findTypedPin } from "@jackdaw/keyboard/src/engine/offers/typedPin";

const CLIPS = [
  ["Reference 4471"],
  ["Hi, thanks for contacting us. It is on its way.", "Shipped today"],
  ["Hi, thanks for contacting us. We have paid it back.", "Refund"],
  ["+44 7700 900461"],
  ["https://www.example.com/meet"],
  ["Don’t ring the bell at Café Lumière"],
  ["ann@example.com"],
  ["Unpinned note", "Loose", null],
].map(([text, name = null, pinnedAt = 1]) => {
  const clip = { text, name, pinnedAt, kind: textKind(text) };
  return { ...clip, preview: previewOf(clip) };
});

test.each([
  ["re", 2, "re"],
  ["About the REFU", 2, "REFU"],
  ["refe", 0, "refe"],
  ["(ship", 1, "ship"],
  ["we shipped to", 1, "shipped to"],
  ["refund ", 2, "refund "],
  ["hi thanks fo", 1, "hi thanks fo"],
  ["call +44 77", 3, "+44 77"],
  ["see exa", 4, "exa"],
  ["https://www.ex", 4, "https://www.ex"],
  ["dont ring the bell at cafe", 5, "dont ring the bell at cafe"],
  ["ann@ex", 6, "ann@ex"],
])("%j offers pin %d, in place of %j", (line, index, typed) => {
  expect(findTypedPin(line, CLIPS)).toEqual({ clip: CLIPS[index], typed });
});

test.each([
  "",
  "r",
  "hi",
  "re ",
  "prefu",
  "refunds",
  "today",
  "loo",
  "unp",
  "ann@example.com",
])("%j offers none", (line) => expect(findTypedPin(line, CLIPS)).toBeNull());
