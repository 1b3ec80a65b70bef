import { library, type Handle } from "../ffi";

export const framework = (name: string) =>
  library(`/System/Library/Frameworks/${name}.framework/${name}`);

export const runtime = library("/usr/lib/libobjc.A.dylib");
framework("AppKit");

export const classNamed = runtime<(name: string) => Handle>(
  "void *objc_getClass(str)",
);
export const selector = runtime<(name: string) => Handle>(
  "void *sel_registerName(str)",
);
export const release = framework("CoreFoundation")<(object: Handle) => void>(
  "void CFRelease(void *)",
);

interface ResultTypes {
  "void *": Handle;
  void: undefined;
  bool: boolean;
  int: number;
  long: number;
  str: string | null;
}

interface ParameterTypes extends ResultTypes {
  "uint8 *": Uint8Array;
  double: number;
  NSSize: { width: number; height: number };
}

type Values<Names extends (keyof ParameterTypes)[]> = {
  [Place in keyof Names]: ParameterTypes[Names[Place]];
};

/** A method, as a function of its receiver. Each needs `objc_msgSend` under its own exact types. */
export const method = <
  Result extends keyof ResultTypes,
  Names extends (keyof ParameterTypes)[],
>(
  result: Result,
  name: string,
  ...parameters: Names
) => {
  const send = runtime<(...args: unknown[]) => ResultTypes[Result]>(
    `${result} objc_msgSend(${["void *", "void *", ...parameters].join(", ")})`,
  );
  const sent = selector(name);
  return (receiver: Handle, ...args: Values<Names>) =>
    send(receiver, sent, ...args);
};

const fromUtf8 = method("void *", "stringWithUTF8String:", "str");
export const nsString = (text: string) =>
  fromUtf8(classNamed("NSString"), text);

export const textOf = method("str", "UTF8String");
export const retain = method("void *", "retain");

const countOf = method("long", "count");
const itemAt = method("void *", "objectAtIndex:", "long");
export const itemsOf = (array: Handle) =>
  Array.from({ length: countOf(array) }, (_, index) => itemAt(array, index));

const pushPool = runtime<() => Handle>("void *objc_autoreleasePoolPush()");
const popPool = runtime<(pool: Handle) => void>(
  "void objc_autoreleasePoolPop(void *)",
);

/** Frees the objects that a call leaves behind. Node's event loop has no pool to do that. */
export const pooled =
  <Args extends unknown[], Result>(call: (...args: Args) => Result) =>
  (...args: Args) => {
    const pool = pushPool();
    try {
      return call(...args);
    } finally {
      popPool(pool);
    }
  };
