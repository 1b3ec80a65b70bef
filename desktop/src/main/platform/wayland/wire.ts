// Wayland's wire format: an object, an opcode and a length, then arguments in words of 32 bits.

const WORD = 4;
const HEADER_BYTES = 2 * WORD;

export type Argument = number | string;

const padded = (length: number) => Math.ceil(length / WORD) * WORD;
const words = (...values: number[]) =>
  Buffer.from(Uint32Array.from(values).buffer);

const encodeArgument = (argument: Argument) => {
  if (typeof argument === "number") return words(argument);
  const text = Buffer.from(`${argument}\0`);
  return Buffer.concat([words(text.length), text], WORD + padded(text.length));
};

export const encodeMessage = (
  object: number,
  opcode: number,
  args: Argument[],
) => {
  const body = Buffer.concat(args.map(encodeArgument));
  const length = HEADER_BYTES + body.length;
  return Buffer.concat([words(object, (length << 16) | opcode), body]);
};

export type Message = ReturnType<typeof decodeMessage>;

/** Each of its functions reads the next argument. */
const decodeMessage = (bytes: Buffer) => {
  let offset = HEADER_BYTES;
  const take = (length: number) => {
    const taken = bytes.subarray(offset, offset + length);
    offset += padded(length);
    return taken;
  };
  const number = () => take(WORD).readUInt32LE();

  return {
    object: bytes.readUInt32LE(0),
    opcode: bytes.readUInt16LE(WORD),
    number,
    string: () => take(number()).subarray(0, -1).toString(),
    numbers: () => new Uint32Array(new Uint8Array(take(number())).buffer),
  };
};

/** Returns a function that takes bytes as they arrive, and gives the messages that they complete. */
export const createDecoder = () => {
  let pending = Buffer.alloc(0);

  return (bytes: Buffer) => {
    const messages: Message[] = [];
    pending = Buffer.concat([pending, bytes]);
    while (pending.length >= HEADER_BYTES) {
      const length = pending.readUInt16LE(WORD + 2);
      if (pending.length < length) break;
      messages.push(decodeMessage(pending.subarray(0, length)));
      pending = pending.subarray(length);
    }
    return messages;
  };
};
