import { launch } from "@jackdaw/desktop/src/main/launch";
import { testTrust } from "@jackdaw/dev/src/fakes/testProofs";

// The release program, but for the keys that it trusts.
await launch({ trust: testTrust, ownership: { status: "none" } });
