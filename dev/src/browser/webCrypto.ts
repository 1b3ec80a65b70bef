import type { Crypto } from "@jackdaw/common/system/ports";
import { hex } from "@scure/base";

export const webCrypto: Crypto = {
  sha256: async (data) => {
    const bytes =
      typeof data === "string" ? new TextEncoder().encode(data) : data.slice();
    const digest = await crypto.subtle.digest("SHA-256", bytes);
    return hex.encode(new Uint8Array(digest));
  },
  newId: () => crypto.randomUUID(),
};
