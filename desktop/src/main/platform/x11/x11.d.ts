// The package ships no types. These cover the part of it that Jackdaw uses.
declare module "x11" {
  /** Returns true to say that it has dealt with the error. */
  export type Reply<Value> = (error: Error | null, value: Value) => boolean;

  export interface SelectionRequest {
    time: number;
    requestor: number;
    selection: number;
    target: number;
    property: number;
  }

  export interface OwnerChange {
    subtype: number;
    owner: number;
    timestamp: number;
  }

  export type XEvent =
    | { name: "KeyPress" }
    | { name: "XkbStateNotify" | "XkbEvent" }
    | {
        name: "PropertyNotify";
        wid: number;
        atom: number;
        state: number;
        time: number;
      }
    | ({ name: "SelectionRequest" } & SelectionRequest)
    | ({ name: "SelectionNotify" } & SelectionRequest)
    // XFixes gives its change of owner the same name.
    | ({ name: "SelectionNotify" } & OwnerChange);

  export interface Property {
    type: number;
    data: Buffer;
  }

  type Masks = [affected: number, selected: number];

  export interface Extensions {
    fixes: {
      SelectSelectionInput(
        window: number,
        selection: number,
        mask: number,
      ): void;
    };
    res: {
      QueryClientIds(
        specs: { client: number; mask: number }[],
        reply: Reply<{ value: number[] }[]>,
      ): void;
    };
    xkb: {
      UseCoreKbd: number;
      EventType: Record<
        "NewKeyboardNotify" | "MapNotify" | "StateNotify",
        number
      >;
      SelectEvents(
        device: number,
        events: number,
        cleared: number,
        whole: number,
        ...rest: [...Masks, { stateNotify: Masks }]
      ): void;
      GetState(device: number, reply: Reply<{ group: number }>): void;
    };
    xtest: {
      KeyPress: number;
      KeyRelease: number;
      FakeInput(
        type: number,
        keycode: number,
        delay: number,
        root: number,
        x: number,
        y: number,
      ): void;
    };
  }

  type Area = [x: number, y: number, width: number, height: number];
  type Look = [border: number, depth: number, kind: number, visual: number];

  export interface Client {
    on(name: "event", listener: (event: XEvent) => void): void;
    on(name: "error", listener: (error: Error) => void): void;
    require<Name extends keyof Extensions>(
      name: Name,
      reply: Reply<Extensions[Name]>,
    ): void;
    sync(): Promise<void>;
    terminate(): void;

    InternAtom(onlyIfExists: boolean, name: string, reply: Reply<number>): void;
    GetAtomName(atom: number, reply: Reply<string>): void;

    AllocID(): number;
    CreateWindow(
      id: number,
      parent: number,
      ...rest: [...Area, ...Look, { eventMask: number }]
    ): void;
    DestroyWindow(window: number): void;
    ChangeWindowAttributes(window: number, values: { eventMask: number }): void;
    GetWindowAttributes(
      window: number,
      reply: Reply<{ mapState: number }>,
    ): void;
    QueryTree(window: number, reply: Reply<{ parent: number }>): void;
    GetImage(
      format: number,
      window: number,
      ...rest: [...Area, planes: number, Reply<{ data: Buffer }>]
    ): void;

    GetProperty(
      shouldDelete: number,
      window: number,
      name: number,
      type: number,
      offset: number,
      words: number,
      reply: Reply<Property>,
    ): void;
    ChangeProperty(
      mode: number,
      window: number,
      name: number,
      type: number,
      bits: 8 | 32,
      data: Buffer | number[],
    ): void;
    DeleteProperty(window: number, name: number): void;

    GetSelectionOwner(selection: number, reply: Reply<number>): void;
    SetSelectionOwner(owner: number, selection: number, time: number): void;
    ConvertSelection(
      requestor: number,
      selection: number,
      target: number,
      property: number,
    ): void;
    SendEvent(to: number, propagate: number, mask: number, event: XEvent): void;
    SendClientMessage(
      to: number,
      about: number,
      type: number,
      bits: 32,
      data: number[],
    ): void;

    GetInputFocus(reply: Reply<{ focus: number }>): void;
    SetInputFocus(window: number, revertTo: number): void;
    QueryKeymap(reply: Reply<Buffer>): void;
    GrabKey(
      window: number,
      ownerEvents: boolean,
      modifiers: number,
      keycode: number,
      pointerMode: number,
      keyboardMode: number,
      reply: Reply<undefined>,
    ): void;
    UngrabKey(window: number, keycode: number, modifiers: number): void;
    UngrabKeyboard(time: number): void;
  }

  export interface Display {
    client: Client;
    screen: [{ root: number }];
  }

  const x11: {
    createClient(
      options: { display: string; shm: false },
      reply: Reply<Display>,
    ): Client;
    parseDisplay(name: string): { host: string; displayNum: string };
    eventMask: { PropertyChange: number };
    InputOnly: number;
  };
  export default x11;
}
