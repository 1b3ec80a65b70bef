import { isProtected } from "@jackdaw/common/capture/markers";
import { createManualClock } from "@jackdaw/dev/src/fakes/manualClock";
import {
  openPolledClipboard,
  POLL_MS,
} from "../src/main/platform/polledClipboard";
import { listFormats } from "../src/main/platform/windows/formats";

/** The clipboard of macOS and Windows, over a stand-in for the system's. */
const open = () => {
  const clock = createManualClock();
  const board = { count: 0, formats: {}, isHeld: false };
  const content = {
    availableFormats: () => (board.isHeld ? [] : Object.keys(board.formats)),
    getBuffer: async (name) => board.formats[name],
    getText: () => Promise.reject(new Error("The clipboard is held")),
    hasText: () => "text" in board.formats,
    hasFiles: () => "files" in board.formats,
    hasImage: () => false,
    setText: async (text) =>
      Object.assign(board, { count: board.count + 1, formats: { text } }),
  };
  const clipboard = openPolledClipboard(clock, {
    content,
    changeCount: () => board.count,
    types: () => listFormats(content),
    sourceApp: () => "notes",
  });
  const onChange = jest.fn();
  clipboard.onChange(onChange);
  return {
    board,
    clipboard,
    onChange,
    poll: (times) => clock.advance(times * POLL_MS),
  };
};

test("a change is reported once it has rested, and our own never", async () => {
  const { board, clipboard, onChange, poll } = open();
  board.count += 1;
  poll(1);
  expect(onChange).not.toHaveBeenCalled();
  poll(5);
  await clipboard.write({ kind: "text", text: "ours" });
  poll(5);
  expect(onChange).toHaveBeenCalledTimes(1);
});

test.each([
  [[0, 0, 0, 0], true],
  [[1, 0, 0, 0], false],
])(
  "CanIncludeInClipboardHistory of %j protects: %s",
  async (value, expected) => {
    const { board, clipboard } = open();
    board.formats = { text: "a", CanIncludeInClipboardHistory: value };
    expect(isProtected(await clipboard.describe())).toBe(expected);
  },
);

test("a clipboard whose formats cannot be listed is neither unmarked nor cleared", async () => {
  const { board, clipboard } = open();
  expect(await clipboard.wasCleared()).toBe(true);

  Object.assign(board, { formats: { text: "a" }, isHeld: true });
  await expect(clipboard.describe()).rejects.toThrow();
  expect(await clipboard.wasCleared()).toBe(false);
});

test("a failed read is a fault, and does not pass for a refusal", async () => {
  await expect(open().clipboard.readText()).rejects.toThrow();
});

test("copied files are files, even with their names on offer as text", async () => {
  const { board, clipboard } = open();
  board.formats = { text: "lease.pdf", files: ["/lease.pdf"] };
  expect(await clipboard.describe()).toMatchObject({
    hasText: false,
    hasFiles: true,
  });
});
