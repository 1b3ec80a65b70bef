import { memoryFaultLog } from "@jackdaw/dev/src/fakes/memoryFolder";
import { installPhoneSystem } from "./support/phoneSystem";

const adapter = (name) =>
  jest.requireActual(`@jackdaw/app/src/infrastructure/${name}`)[name];
const coded = (code, message = "") =>
  Object.assign(new Error(message), { code });
const BYTES = new Uint8Array(3);

const start = (platform) => {
  const { JackdawCloud, JackdawBilling } = installPhoneSystem(platform);
  JackdawCloud.folderName.mockResolvedValue("Clips");
  const [account, chosen] = adapter("nativeCloudPlaces");
  const billing = adapter("nativeBilling")(memoryFaultLog());
  jest.useFakeTimers();
  return {
    cloud: JackdawCloud,
    store: JackdawBilling,
    account,
    chosen,
    billing,
  };
};

afterEach(() => jest.useRealTimers());

/** What has become of a call after this long. */
const outcomeAfter = async (ms, call) => {
  let outcome = "waiting";
  call.then(
    (result) => (outcome = result),
    ({ trouble }) => (outcome = trouble),
  );
  await jest.advanceTimersByTimeAsync(ms);
  return outcome;
};

describe("iCloud", () => {
  test("a write ends only once it is uploaded, and a full account says so", async () => {
    const { cloud, account } = start("ios");
    const folder = await account.open();
    cloud.isInICloud
      .mockResolvedValue(false)
      .mockRejectedValueOnce(coded("COCOA_4355"));
    const writing = folder.write("a", BYTES).then(() => "uploaded");
    expect(await outcomeAfter(30_000, writing)).toBe("waiting");
    cloud.isInICloud.mockResolvedValueOnce(true);
    expect(await outcomeAfter(1_000, writing)).toBe("uploaded");
    expect(await outcomeAfter(90_000, folder.write("b", BYTES))).toBe(
      "unreachable",
    );

    cloud.isInICloud.mockRejectedValue(coded("COCOA_4354"));
    expect(await outcomeAfter(1_000, folder.write("c", BYTES))).toBe("full");
    expect(cloud.removeFile.mock.calls).toEqual([["icloud", "c"]]);
  });

  test("a read waits for its download, but not for longer than a background sync", async () => {
    const { cloud, account } = start("ios");
    const folder = await account.open();
    cloud.isInICloud
      .mockResolvedValue(true)
      .mockRejectedValueOnce(coded("COCOA_4353"));
    expect(await outcomeAfter(15_000, folder.read("a"))).toBeNull();

    setTimeout(() => cloud.readFile.mockResolvedValue(BYTES), 3_000);
    expect(await outcomeAfter(4_000, folder.read("a"))).toBe(BYTES);

    cloud.listFiles.mockResolvedValue(["a", "b"]);
    await folder.remove("a");
    expect(await folder.list()).toEqual(["b"]);
  });
});

test("a chosen folder's errors are told apart", async () => {
  const { cloud, chosen } = start("android");
  const folder = await chosen.open();
  for (const [code, trouble] of [
    ["ENOSPC", "full"],
    ["EACCES", "refused"],
    ["ENOENT", "missing"],
    ["COCOA_640", "full"],
    ["COCOA_513", "refused"],
  ]) {
    cloud.writeFile.mockRejectedValue(coded(code));
    await expect(folder.write("a", BYTES)).rejects.toMatchObject({ trouble });
  }
});

test("where Drive cannot work, clips stay local and connecting says why", async () => {
  const { cloud, account } = start("android");
  for (const [error, reason] of [
    [coded("GMS_UNAVAILABLE"), "Google Play services"],
    [coded("GMS_10"), "not set up"],
    [
      coded(
        "GMS_8",
        "8: [8] Unknown error [status=UNREGISTERED_ON_API_CONSOLE].",
      ),
      "not set up",
    ],
  ]) {
    cloud.driveToken.mockRejectedValue(error);
    cloud.askDriveConsent.mockRejectedValue(error);
    expect(await account.open()).toBeNull();
    await expect(account.connect()).rejects.toThrow(reason);
  }

  cloud.askDriveConsent.mockRejectedValue(coded("GMS_16"));
  expect(await account.connect()).toBe(false);
  cloud.driveToken.mockRejectedValue(coded("GMS_7", "No network"));
  await expect(account.open()).rejects.toThrow("No network");
});

test("StoreKit's silence keeps an order pending for a day, and its refund names the purchase", async () => {
  const { store, billing } = start("ios");
  store.checkOut.mockResolvedValue("pending");
  expect(await billing.buy()).toEqual({ status: "pending" });
  jest.advanceTimersByTime(23 * 3_600_000);
  expect(await billing.getEntitlement()).toEqual({ status: "pending" });
  jest.advanceTimersByTime(3_600_000);
  expect(await billing.getEntitlement()).toEqual({ status: "none" });

  store.currentPurchase.mockResolvedValue({ refundedId: "77" });
  expect(await billing.getEntitlement()).toEqual({
    status: "refunded",
    id: "apple:77",
  });
});

test("the background sync acknowledges a payment that has cleared meanwhile", async () => {
  const { JackdawBilling } = installPhoneSystem("android");
  JackdawBilling.currentPurchase.mockResolvedValue({
    purchasedAt: 1,
    proof: { store: "google", json: "", signature: "" },
    unacknowledgedToken: "slow",
  });
  const { createPhonePorts } = jest.requireActual(
    "@jackdaw/app/src/infrastructure/phonePorts",
  );
  const { runBackgroundSync } = jest.requireActual(
    "@jackdaw/app/src/app/borrowServices",
  );

  await runBackgroundSync(createPhonePorts());
  expect(JackdawBilling.acknowledge).toHaveBeenCalledWith("slow");
}, 120_000);
