import { launch } from "@jackdaw/desktop/src/main/launch";
import { testTrust } from "../fakes/testProofs";

// The release program, but for the keys that it trusts.
await launch({ trust: testTrust, ownership: { status: "none" } });
