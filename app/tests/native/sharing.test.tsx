import { escapeText } from "@jackdaw/app/native/modules/device/escapedText";
import { MAX_FILE_BYTES } from "@jackdaw/common/clips/limits";
import { pause } from "@jackdaw/common/system/tasks";
import { memoryFaultLog } from "@jackdaw/dev/src/fakes/memoryFolder";
import { installPhoneSystem } from "./support/phoneSystem";

const REPORT = {
  assetRef: "ab12",
  mimeType: "application/pdf",
  fileName: "50% report[1].pdf",
};

test("a file can be shared twice, at an address that Android accepts", async () => {
  const {
    JackdawDevice,
    expoSharing: { shareAsync },
  } = installPhoneSystem("android");
  const { File, Paths } = jest.requireActual("expo-file-system");
  const { expoSharing } = jest.requireActual(
    "@jackdaw/app/src/infrastructure/expoSharing",
  );
  JackdawDevice.assetFolder.mockReturnValue(Paths.document.uri);
  new File(Paths.document, REPORT.assetRef).write("figures");

  await expoSharing.shareAsset(REPORT);
  await expoSharing.shareAsset(REPORT);

  const address = `${Paths.cache.uri}shared/ab12/50%25%20report%5B1%5D.pdf`;
  expect(shareAsync.mock.calls.map(([uri]) => uri)).toEqual([address, address]);
  expect(await new File(address).text()).toBe("figures");
});

describe("Save to Jackdaw", () => {
  /** Listens through the real adapter. Each share is noted with its files read. */
  const listen = (whileSaving = () => undefined) => {
    const { AppState } = jest.requireActual("react-native");
    const { incomingShares } = jest.requireActual(
      "@jackdaw/app/src/infrastructure/incomingShares",
    );
    const received = [];
    const contentOf = async (item) => {
      if (typeof item === "string") return item;
      const { fileName, mimeType, read } = await item();
      return [fileName, mimeType, new TextDecoder().decode(await read())];
    };
    incomingShares(memoryFaultLog())(async ({ items, ...share }) => {
      received.push({
        ...share,
        items: await Promise.all(items.map(contentOf)),
      });
      whileSaving();
    });

    const comeToFront = () => {
      AppState.addEventListener.mock.lastCall[1]("active");
      return pause();
    };
    return { received, comeToFront };
  };

  const cached = (name, content) => {
    const { File, Paths } = jest.requireActual("expo-file-system");
    const file = new File(Paths.cache, name);
    file.write(content);
    return file.uri;
  };

  test("on iOS each share arrives once, also one made during a save, and its files outlast the clearing", async () => {
    const { expoSharing } = installPhoneSystem("ios");
    const unnamed = "0B0E7A52-6C1D-4E0F-9A3B-5D2C8F1E4A77.png";
    let stored = [
      { shareType: "url", value: "https://example.com/a%20b" },
      {
        shareType: "image",
        value: cached(unnamed, "dots"),
        mimeType: "image/png",
      },
      {
        shareType: "file",
        value: cached("my menu.txt", "soup"),
        mimeType: "text/plain",
      },
    ];
    expoSharing.getSharedPayloads.mockImplementation(() => [...stored]);
    expoSharing.clearSharedPayloads.mockImplementation(() => {
      const { File } = jest.requireActual("expo-file-system");
      for (const { value } of stored.splice(0))
        if (value.startsWith("file:") && new File(value).exists)
          new File(value).delete();
    });

    const { received, comeToFront } = listen(() => {
      if (received.length === 1) stored = [{ shareType: "text", value: "tea" }];
    });
    await pause();
    await comeToFront();
    await comeToFront();

    expect(received.map(({ items }) => items)).toEqual([
      [
        "https://example.com/a%20b",
        [null, "image/png", "dots"],
        ["my menu.txt", "text/plain", "soup"],
      ],
      ["tea"],
    ]);
    expect(stored).toEqual([]);
  });

  test("on Android a share brings its exact text, its files and its sender", async () => {
    const { JackdawDevice } = installPhoneSystem("android");
    const { received, comeToFront } = listen();
    await pause();
    const sourceApp = "com.example.notes";
    JackdawDevice.takeShares.mockResolvedValueOnce([
      {
        text: escapeText("50%\0off"),
        addresses: ["content://notes/7"],
        sourceApp,
      },
    ]);
    JackdawDevice.exportSharedFile.mockResolvedValue({
      uri: cached("copy", "soup"),
      mimeType: "text/plain",
      fileName: "menu.txt",
    });
    await comeToFront();

    expect(received).toEqual([
      { sourceApp, items: ["50%\0off", ["menu.txt", "text/plain", "soup"]] },
    ]);
    expect(JackdawDevice.exportSharedFile.mock.calls).toEqual([
      ["content://notes/7", MAX_FILE_BYTES],
    ]);
  });
});
