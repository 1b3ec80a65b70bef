import type { Crypto } from "@jackdaw/common/system/ports";
import { bytesToHex } from "@noble/hashes/utils.js";
import { CryptoDigestAlgorithm, digest, getRandomValues } from "expo-crypto";
import { v4 as uuid } from "uuid";

const UUID_BYTES = 16;

export const expoCrypto: Crypto = {
  sha256: async (data) => {
    // Text crosses as bytes, because Android's bridge cuts a string at a NUL.
    const bytes =
      typeof data === "string"
        ? new TextEncoder().encode(data)
        : (data as Uint8Array<ArrayBuffer>);
    return bytesToHex(
      new Uint8Array(await digest(CryptoDigestAlgorithm.SHA256, bytes)),
    );
  },
  newId: () => uuid({ random: getRandomValues(new Uint8Array(UUID_BYTES)) }),
};
