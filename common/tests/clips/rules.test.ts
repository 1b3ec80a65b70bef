import { describeAge } from "@jackdaw/common/clips/age";
import { textKind } from "@jackdaw/common/clips/content";
import { openableUrl } from "@jackdaw/common/clips/link";
import { oneLine, PREVIEW_LENGTH } from "@jackdaw/common/clips/preview";
import fc from "fast-check";

test.each([
  [" https://example.com/a?b=c\n", "link"],
  ["www.example.de", "link"],
  ["example.com", "link"],
  ["example.co.uk/r/88", "link"],
  ["mailto:post@example.com", "link"],
  ["ftp://example.com", "link"],
  ["see https://example.com", "text"],
  ["https://a.example\nhttps://b.example", "text"],
  ["notes.md", "text"],
  ["post@example.com", "text"],
  ["note:milk", "text"],
])("%j is %s", (text, kind) => {
  expect(textKind(text)).toBe(kind);
});

test.each([
  [" HTTPS://example.com ", "HTTPS://example.com"],
  ["example.com:8080/r", "https://example.com:8080/r"],
  ["tel:+15550100", "tel:+15550100"],
  ["javascript://example.com/%0aalert(1)", null],
  ["file:///etc/hosts", null],
  ["com.example.app://open", null],
  ["jackdaw://save", null],
])("%j opens as %j", (link, url) => {
  expect(openableUrl(link)).toBe(url);
});

test.each([
  [-3600, "just now"],
  [59, "just now"],
  [12 * 60, "12 min ago"],
  [3600, "1 hour ago"],
  [30 * 3600, "yesterday"],
  [15 * 86_400, "2 weeks ago"],
])("%i seconds old reads %s", (seconds, words) => {
  expect(describeAge(0, seconds * 1000)).toBe(words);
});

test("a preview is one short line of whole characters", () => {
  fc.assert(
    fc.property(
      fc.string({ unit: "binary", maxLength: 400, size: "max" }),
      (text) => {
        expect(oneLine(text).length).toBeLessThanOrEqual(PREVIEW_LENGTH);
        expect(oneLine(text)).not.toMatch(/[\p{Cc}\p{Cs}]/u);
      },
    ),
  );
});
