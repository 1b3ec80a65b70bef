import { publisherTrust } from "@jackdaw/common/purchases/billing";
import { launch } from "./main/launch";

// A desktop has no store to buy from. Pro comes with a phone's proof of purchase, through sync.
void launch({ trust: publisherTrust, ownership: { status: "none" } });
