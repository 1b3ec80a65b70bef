import { createHash } from "node:crypto";
import type { Crypto } from "@jackdaw/common/system/ports";
import { v4 as uuid } from "uuid";

export const nodeCrypto: Crypto = {
  sha256: (data) =>
    Promise.resolve(createHash("sha256").update(data).digest("hex")),
  newId: () => uuid(),
};
