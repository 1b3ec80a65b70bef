export interface Crypto {
  /** Lower-case hex. Text is hashed as UTF-8. */
  sha256: (data: string | Uint8Array) => Promise<string>;
  /** A random UUID. */
  newId: () => string;
}
