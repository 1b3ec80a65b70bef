import { createPurchases } from "@jackdaw/common/purchases/purchases";
import { createManualClock } from "@jackdaw/dev/src/fakes/manualClock";
import { memoryFaultLog } from "@jackdaw/dev/src/fakes/memoryFolder";
import { installPhoneSystem } from "./support/phoneSystem";

const adapter = (name) =>
  jest.requireActual(`@jackdaw/app/src/infrastructure/${name}`)[name];

test("a cancelled sign-in is no failure, and no word on the purchase", async () => {
  const { JackdawBilling } = installPhoneSystem("ios");
  JackdawBilling.signInAndSync.mockResolvedValue("cancelled");
  const [faults, record] = [memoryFaultLog(), jest.fn()];
  const billing = adapter("nativeBilling")(faults);

  const { restore } = createPurchases(billing, { record }, faults);
  expect(await restore()).toBe("cancelled");
  expect(record).not.toHaveBeenCalled();

  JackdawBilling.signInAndSync.mockRejectedValue(new Error("No network"));
  expect(await restore()).toBe("failed");
});

test("a text that overruns Android's Binder is explained, when copied or shared", async () => {
  const { JackdawDevice } = installPhoneSystem("android");
  const { Share } = jest.requireActual("react-native");
  const { createToasts } = jest.requireActual("@jackdaw/common/actions/toasts");
  const transact = async (text) => {
    if (text === "refused" || 2 * text.length > 2 ** 20)
      throw new Error("The call has been rejected");
  };
  JackdawDevice.copyText.mockImplementation(transact);
  jest
    .spyOn(Share, "share")
    .mockImplementation(({ message }) => transact(message));

  const routes = [
    adapter("nativeClipboard").writeText,
    adapter("expoSharing").shareText,
  ];
  for (const send of routes) {
    const toastFor = async (text) => {
      const toasts = createToasts(createManualClock());
      toasts.attempt(() => send(text), "Try again");
      await new Promise(setImmediate);
      return toasts.getState().news?.message;
    };
    expect(await toastFor("a".repeat(400_000))).toBeUndefined();
    expect(await toastFor("a".repeat(900_000))).toMatch(/1 MB.+keyboard/);
    expect(await toastFor("refused")).toBe("Try again");
  }
});
