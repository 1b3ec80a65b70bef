import { loadEntitlement } from "@jackdaw/common/purchases/entitlement";
import { createPurchases } from "@jackdaw/common/purchases/purchases";
import { createFakeStore } from "@jackdaw/dev/src/fakes/fakeStore";
import { createManualClock } from "@jackdaw/dev/src/fakes/manualClock";
import {
  createMemoryFolder,
  memoryFaultLog,
} from "@jackdaw/dev/src/fakes/memoryFolder";
import { testTrust } from "@jackdaw/dev/src/fakes/testProofs";

export const openDesktop = async (purchaseTrust = testTrust) => {
  const { read, write } = createMemoryFolder();
  const clock = createManualClock();
  const preferences = { getItem: read, setItem: write };
  const relaunch = () => loadEntitlement({ preferences, clock, purchaseTrust });
  const entitlement = await relaunch();

  return {
    clock,
    entitlement,
    relaunch,
    isPro: () => entitlement.getState().pro,
    hear: (...devices) =>
      entitlement.deviceNotes.receive(
        devices.flatMap((device) => device.entitlement.deviceNotes.own() ?? []),
      ),
  };
};

export const openPhone = async ({ trust = testTrust, ...options } = {}) => {
  const device = await openDesktop(trust);
  const store = createFakeStore({ clock: device.clock, ...options });
  return {
    ...device,
    ...store,
    ...createPurchases(store.billing, device.entitlement, memoryFaultLog()),
    answer: (answer) => store.account.setState({ answer }),
  };
};
