const ROOT_TAG = 1;

const fromLibraries = (path) =>
  jest.requireActual(`react-native/Libraries/${path}`);

/**
 * Plays the native half of React Native's own renderer, whose responder system decides which view
 * hears a touch. Call it before anything has loaded that renderer.
 */
export const installFabric = () => {
  const instances = new Map();
  let deliver;
  const node = () => ({});
  globalThis.nativeFabricUIManager = {
    createNode: (tag, _name, _root, _props, instance) =>
      instances.set(tag, instance),
    createChildSet: node,
    appendChild: node,
    appendChildToSet: node,
    completeRoot: node,
    setIsJSResponder: node,
    registerEventHandler: (handler) => (deliver = handler),
  };
  const { NativeModules } = jest.requireActual("react-native");
  NativeModules.NativeDOMCxx = { linkRootNode: node };

  /** Mounts a bare view for each set of handlers. */
  const mount = (handlerSets) => {
    const { createElement } = jest.requireActual("react");
    const { bubblingEventTypes } = fromLibraries(
      "NativeComponent/BaseViewConfig",
    ).default;
    const View = fromLibraries(
      "Renderer/shims/ReactNativeViewConfigRegistry",
    ).register("BareView", () => ({ bubblingEventTypes, validAttributes: {} }));
    const views = handlerSets.map((handlers) => createElement(View, handlers));
    const { render } = fromLibraries("Renderer/shims/ReactFabric").default;
    render(createElement(View, null, ...views), ROOT_TAG, null, true);
  };

  return {
    mount,
    tags: () => [...instances.keys()],
    dispatch: (tag, type, payload) =>
      deliver(instances.get(tag), type, payload),
  };
};
