import fc from "fast-check";
import { isTerminal } from "../src/main/platform/appKinds";
import {
  chooseFormat,
  decodeFileList,
  decodeText,
  formatsOf,
} from "../src/main/platform/linux/formats";

test.each([
  [
    "spreadsheet cells",
    "image/png text/html STRING UTF8_STRING",
    "UTF8_STRING",
  ],
  ["a browser's link", "text/uri-list text/plain", "text/plain"],
  [
    "a browser's image",
    "text/html text/uri-list image/jpeg image/png",
    "image/png",
  ],
  [
    "a file manager's files",
    "UTF8_STRING x-special/gnome-copied-files text/uri-list",
    "text/uri-list",
  ],
  ["an app's own format", "TARGETS application/x-shapes", undefined],
])("the format to read for %s", (_, offered, chosen) => {
  expect(chooseFormat(offered.split(" "))?.name).toBe(chosen);
});

test("a text reads back the same from every format that we offer it in", () =>
  fc.assert(
    fc.asyncProperty(
      fc.oneof(fc.string(), fc.string({ unit: "binary" })),
      async (text) => {
        const formats = Object.entries(await formatsOf({ kind: "text", text }));
        expect(
          new Set(formats.map(([name, bytes]) => decodeText(name, bytes))),
        ).toEqual(new Set([text]));
      },
    ),
  ));

test.each([
  ["text/plain;charset=UTF-8", "utf8"],
  ['text/plain; charset="utf-8"', "utf8"],
  ["text/plain;charset=ISO-8859-1", "latin1"],
  ["text/plain;charset=utf-16", "utf16le"],
  ["STRING", "latin1"],
  ["STRING", "utf8"],
  ["TEXT", "latin1"],
])("an owner that offers only %s is read, as %s", (format, encoding) => {
  expect(chooseFormat([format])).toEqual({ name: format, isText: true });
  expect(decodeText(format, Buffer.from("crème", encoding))).toBe("crème");
});

test("a file list gives its local paths only", () => {
  const list =
    "# comment\r\nfile:///tmp/caf%C3%A9%20%231.txt\r\nhttps://example.com/a\r\nfile://server/share\r\nfile:/caf%E9%20100%\n";
  expect(decodeFileList(Buffer.from(list))).toEqual([
    Buffer.from("/tmp/café #1.txt"),
    Buffer.from("/café 100%", "latin1"),
  ]);
});

test.each([
  ["xterm XTerm", true],
  ["gnome-terminal-server Gnome-terminal", true],
  ["konsole konsole", true],
  ["org.wezfurlong.wezterm", true],
  ["footclient", true],
  ["st-256color", true],
  ["mattermost Mattermost", false],
  ["jetbrains-studio", false],
  ["mousepad Mousepad", false],
])("%s is a terminal: %s", (classes, expected) => {
  expect(isTerminal(classes)).toBe(expected);
});
