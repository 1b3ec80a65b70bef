// Converts between PNG and Windows' bitmaps with GDI+, which knows every kind of them.
import { promisify } from "node:util";
import { library, type Handle } from "../ffi";

type Creator<Input extends unknown[]> = (
  ...args: [...Input, [Handle]]
) => number;

const gdiplus = library("gdiplus.dll");
const startUp = gdiplus<
  (token: [Handle], input: Uint32Array, output: null) => number
>("int GdiplusStartup(_Out_ void **, void *, void *)");
const fromBitmap = gdiplus<Creator<[bitmap: Handle, palette: null]>>(
  "int GdipCreateBitmapFromHBITMAP(void *, void *, _Out_ void **)",
);
const fromFile = gdiplus<Creator<[path: string]>>(
  "int GdipCreateBitmapFromFile(str16, _Out_ void **)",
);
const save = gdiplus<
  (image: Handle, stream: Handle, encoder: Buffer, options: null) => number
>("int GdipSaveImageToStream(void *, void *, void *, void *)");
const dispose = gdiplus<(image: Handle) => number>(
  "int GdipDisposeImage(void *)",
);

const shcore = library("shcore.dll");
const newStream = shcore<(bytes: null, length: 0) => Handle>(
  "void *SHCreateMemStream(void *, uint)",
);
const readSize = shcore<(stream: Handle, size: [number]) => number>(
  "int IStream_Size(void *, _Out_ uint64 *)",
);
const rewind = shcore<(stream: Handle) => number>("int IStream_Reset(void *)");
const read = shcore<(stream: Handle, bytes: Buffer, length: number) => number>(
  "int IStream_Read(void *, void *, uint32)",
);
const release = shcore<(stream: [Handle]) => void>(
  "void IUnknown_AtomicRelease(void **)",
);

const OK = 0;
/** Class ids, as they lie in memory. */
const ENCODERS = {
  bmp: Buffer.from("00f47c55041ad3119a730000f81ef32e", "hex"),
  png: Buffer.from("06f47c55041ad3119a730000f81ef32e", "hex"),
};
const BMP_FILE_HEADER_BYTES = 14;

startUp([null], Uint32Array.of(1, 0, 0, 0, 0, 0), null);

/** Uses the image up. A large one takes a while, so the work is done on another thread. */
const encode = async (image: Handle, format: keyof typeof ENCODERS) => {
  const stream = newStream(null, 0);
  try {
    const status = await promisify(save.async)(
      image,
      stream,
      ENCODERS[format],
      null,
    );
    if (status !== OK) throw new Error("The picture cannot be converted");

    const size: [number] = [0];
    readSize(stream, size);
    const bytes = Buffer.alloc(size[0]);
    rewind(stream);
    read(stream, bytes, bytes.length);
    return bytes;
  } finally {
    dispose(image);
    release([stream]);
  }
};

/** It has copied the pixels by the time it returns, so the clipboard can be let go at once. */
export const pngOfBitmap = (bitmap: Handle) => {
  const image: [Handle] = [null];
  fromBitmap(bitmap, null, image);
  return encode(image[0], "png");
};

export const dibOfFile = async (path: string) => {
  const image: [Handle] = [null];
  fromFile(path, image);
  return (await encode(image[0], "bmp")).subarray(BMP_FILE_HEADER_BYTES);
};
