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

/** A method, as a function of its receiver. Each needs `objc_msgSend` under its own exact types. */
export const method = <Result, Args extends unknown[] = []>(
  result: string,
  name: string,
  ...parameters: string[]
) => {
  const send = runtime<
    (receiver: Handle, name: Handle, ...args: Args) => Result
  >(
    `${result} objc_msgSend(${["void *", "void *", ...parameters].join(", ")})`,
  );
  const sent = selector(name);
  return (receiver: Handle, ...args: Args) => send(receiver, sent, ...args);
};

const fromUtf8 = method<Handle, [string]>(
  "void *",
  "stringWithUTF8String:",
  "str",
);
export const nsString = (text: string) =>
  fromUtf8(classNamed("NSString"), text);
