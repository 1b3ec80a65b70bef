// Wayland passes file descriptors over its socket, which Node's own sockets cannot do.
import { closeSync, writeSync } from "node:fs";
import koffi from "koffi";
import { library } from "../ffi";

const iovec = koffi.struct({ base: "void *", length: "size_t" });
koffi.struct("msghdr", {
  name: "void *",
  nameLength: "uint",
  data: koffi.pointer(iovec),
  dataCount: "size_t",
  control: "void *",
  controlLength: "size_t",
  flags: "int",
});
const sockaddr = koffi.struct("sockaddr_un", {
  family: "ushort",
  path: "char[108]",
});

type Transfer = (socket: number, message: object, flags: number) => number;

const libc = library("libc.so.6");
const newSocket = libc<(family: number, type: number, protocol: 0) => number>(
  "int socket(int, int, int)",
);
const connect = libc<(socket: number, address: object, size: number) => number>(
  "int connect(int, sockaddr_un *, uint)",
);
const sendmsg = libc<Transfer>("long sendmsg(int, msghdr *, int)");
const recvmsg = libc<Transfer>("long recvmsg(int, msghdr *, int)");
const pipe2 = libc<(ends: Int32Array, flags: number) => number>(
  "int pipe2(void *, int)",
);
const memfd = libc<(name: string, flags: number) => number>(
  "int memfd_create(str, uint)",
);

const AF_UNIX = 1;
const SOCK_STREAM = 1;
const O_CLOEXEC = 0x80000;
const MFD_CLOEXEC = 1;
const MSG_NOSIGNAL = 0x4000;
const MSG_CMSG_CLOEXEC = 0x40000000;
const SOL_SOCKET = 1;
const SCM_RIGHTS = 1;

const READ_BYTES = 4096;
/** A control message starts with its length in two words, its level and its type. */
const CONTROL_WORDS = 4;
/** A compositor sends no more at once. */
const MOST_DESCRIPTORS = 28;

const checked = (result: number) => {
  if (result < 0) throw new Error(`A system call failed: ${koffi.errno()}`);
  return result;
};

const messageOf = (bytes: Buffer, control: Int32Array | null) => ({
  data: { base: bytes, length: bytes.length },
  dataCount: 1,
  control,
  controlLength: control?.byteLength ?? 0,
});

const controlFor = (descriptor: number) =>
  Int32Array.of((CONTROL_WORDS + 1) * 4, 0, SOL_SOCKET, SCM_RIGHTS, descriptor);

interface Listeners {
  onData: (bytes: Buffer, descriptors: Int32Array) => void;
  onClose: () => void;
}

export const openSocket = (path: string, { onData, onClose }: Listeners) => {
  const socket = checked(newSocket(AF_UNIX, SOCK_STREAM | O_CLOEXEC, 0));
  checked(connect(socket, { family: AF_UNIX, path }, koffi.sizeof(sockaddr)));
  let isOpen = true;

  const close = () => {
    if (!isOpen) return;
    isOpen = false;
    readable.close();
    closeSync(socket);
    onClose();
  };

  const readable = koffi.node.poll(socket, () => {
    const bytes = Buffer.alloc(READ_BYTES);
    const control = new Int32Array(CONTROL_WORDS + MOST_DESCRIPTORS);
    const length = recvmsg(socket, messageOf(bytes, control), MSG_CMSG_CLOEXEC);
    const descriptors = control.subarray(CONTROL_WORDS, (control[0] ?? 0) / 4);
    if (length > 0) onData(bytes.subarray(0, length), descriptors);
    else close();
  });

  /** A descriptor is handed over: it is closed here once it is on its way. */
  const send = (bytes: Buffer, descriptor?: number) => {
    const control = descriptor === undefined ? null : controlFor(descriptor);
    if (isOpen) sendmsg(socket, messageOf(bytes, control), MSG_NOSIGNAL);
    if (descriptor !== undefined) closeSync(descriptor);
  };

  return { send, close, isOpen: () => isOpen };
};

export const openPipe = () => {
  const ends = new Int32Array(2);
  checked(pipe2(ends, O_CLOEXEC));
  const [readEnd = 0, writeEnd = 0] = ends;
  return { readEnd, writeEnd };
};

/** The descriptor of a file that holds these bytes, and exists only in memory. */
export const memoryFile = (content: Buffer) => {
  const descriptor = checked(memfd("jackdaw", MFD_CLOEXEC));
  writeSync(descriptor, content, 0, content.length, 0);
  return descriptor;
};
