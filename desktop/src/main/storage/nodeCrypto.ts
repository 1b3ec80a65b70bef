import { createHash } from "node:crypto";
import type { Crypto } from "@jackdaw/common/system/ports";
import { v4 as uuid } from "uuid";

export const sha256 = (data: string | Uint8Array) =>
  createHash("sha256").update(data).digest("hex");

export const nodeCrypto: Crypto = {
  sha256: (data) => Promise.resolve(sha256(data)),
  newId: () => uuid(),
};
