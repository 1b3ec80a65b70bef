import { installPhoneSystem } from "./support/phoneSystem";

const REPORT = {
  assetRef: "ab12",
  mimeType: "application/pdf",
  fileName: "50% report[1].pdf",
};

test("a file can be shared twice, at an address that Android accepts", async () => {
  const { JackdawDevice } = installPhoneSystem("android");
  const shareAsync = jest.fn();
  jest.doMock("expo-sharing", () => ({ shareAsync }));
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
