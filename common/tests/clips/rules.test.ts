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
  ["03-21T10:00", "just now"],
  ["03-21T08:59:01", "just now"],
  ["03-21T08:48", "12 min ago"],
  ["03-21T00:00", "9 hours ago"],
  ["03-20T23:00", "yesterday"],
  ["03-20T00:00", "yesterday"],
  ["03-19T23:00", "2 days ago"],
  ["03-06T09:00", "2 weeks ago"],
  ["03-01T09:00", "3 weeks ago"],
  ["01-25T09:00", "2 months ago"],
])("at nine on 21 March, %s reads %s", (time, words) => {
  const at = (moment) => new Date(`2027-${moment}`).getTime();
  expect(describeAge(at(time), at("03-21T09:00"))).toBe(words);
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
