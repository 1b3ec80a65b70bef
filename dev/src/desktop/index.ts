import { launch } from "@jackdaw/desktop/src/main/launch";
import { createFakeStore } from "../fakes/fakeStore";
import { testTrust } from "../fakes/testProofs";

const { account, billing } = createFakeStore();
// The same purchase at every start, so that `npm run desktop` on the same data can take it back.
account.setState({ status: "owned", purchasedAt: Date.UTC(2027, 0, 1) });

await launch({ trust: testTrust, ownership: await billing.getEntitlement() });
