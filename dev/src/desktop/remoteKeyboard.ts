import { library, type Handle } from "@jackdaw/desktop/src/main/platform/ffi";

const SERVICE = "org.gnome.Mutter.RemoteDesktop";
/** Authenticates as a client, and greets the bus. */
const AS_BUS_CLIENT = 0b1001;
const LEFT_SHIFT = 42;

/** A keyboard for mutter. It lasts as long as one D-Bus connection, so no command can stand in. */
export const openRemoteKeyboard = (busAddress: string) => {
  const gio = library("libgio-2.0.so.0");
  const declare = gio<(...args: unknown[]) => Handle>;
  const connect = declare(
    "void *g_dbus_connection_new_for_address_sync(str, int, void *, void *, void *)",
  );
  const parse = declare(
    "void *g_variant_parse(void *, str, void *, void *, void *)",
  );
  const send = declare(
    "void *g_dbus_connection_call_sync(void *, str, str, str, str, void *, void *, int, int, void *, void *)",
  );
  const print = gio<(value: Handle, withTypes: 0) => string>(
    "str! g_variant_print(void *, int)",
  );

  const bus = connect(busAddress, AS_BUS_CLIENT, null, null, null);
  const call = (path: string, face: string, method: string, input = "()") => {
    const values = parse(null, input, null, null, null);
    const options = [null, 0, -1, null, null];
    const answer = send(bus, SERVICE, path, face, method, values, ...options);
    if (!answer) throw new Error(`Mutter refused ${method}`);
    return print(answer, 0);
  };

  const root = `/${SERVICE.replaceAll(".", "/")}`;
  const [, session = ""] = call(root, SERVICE, "CreateSession").split("'");
  const tell = (method: string, input?: string) =>
    call(session, `${SERVICE}.Session`, method, input);
  const tap = (code: number) => {
    for (const isDown of ["true", "false"])
      tell("NotifyKeyboardKeycode", `(uint32 ${code}, ${isDown})`);
  };

  tell("Start");
  // The keyboard appears with its first key.
  tap(LEFT_SHIFT);
  return tap;
};
