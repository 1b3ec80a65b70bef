import { callback, library, type Handle } from "../ffi";

/** Also reaches GDK, GObject and GLib, which GTK links to. */
export const gtk = library("libgtk-3.so.0");

const connect = gtk<
  (
    object: Handle,
    signal: string,
    handler: Handle,
    data: null,
    destroy: null,
    flags: 0,
  ) => void
>("ulong g_signal_connect_data(void *, str, void *, void *, void *, int)");

/** `parameters` are the C types that the signal passes after the object itself. */
export const onSignal = (
  object: Handle,
  signal: string,
  parameters: string[],
  handler: (object: Handle, ...args: never[]) => void,
) =>
  connect(
    object,
    signal,
    callback("void", ["void *", ...parameters], handler),
    null,
    null,
    0,
  );
