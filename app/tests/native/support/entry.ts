const POLL_MS = 5;
/** Counted and not timed, so that a busy machine fails no test. */
const MOST_POLLS = 3_000;

const mounted = [];

afterEach(async () => {
  for (const unmount of mounted.splice(0)) await unmount();
});

/** A fresh copy of React Native and of our modules, which take themselves to be on this platform. */
export const freshRuntime = (platform) => {
  jest.resetModules();
  const reactNative = jest.requireActual("react-native");
  reactNative.Platform.OS = platform;
  return reactNative;
};

/** Runs a release entry, and draws the component that it registers, as a native host would. */
export const startEntry = async (entry, beforeDrawing) => {
  const { createElement } = jest.requireActual("react");
  const { AppRegistry } = jest.requireActual("react-native");
  const { act, create } = jest.requireActual("react-test-renderer");
  const register = jest.spyOn(AppRegistry, "registerComponent");

  jest.requireActual(entry);
  await beforeDrawing?.();
  const [name, component] = register.mock.lastCall;
  const screen = await act(async () => create(createElement(component())));
  mounted.push(() => act(async () => screen.unmount()));

  /** Lets the entry work until the probe finds something. */
  const until = async (probe) => {
    for (let polls = 0; !probe(); polls += 1) {
      if (polls === MOST_POLLS) throw new Error(`Never found: ${probe}`);
      await act(() => new Promise((resume) => setTimeout(resume, POLL_MS)));
    }
    return probe();
  };
  const find = (matches) =>
    until(() => screen.root.findAll(({ props }) => matches(props))[0]);

  return {
    name,
    act,
    until,
    find,
    findText: (text) => find(({ children }) => children === text),
    press: async (label) => {
      const { props } = await find(
        (props) =>
          props.onPress &&
          [props["aria-label"], props.children].includes(label),
      );
      await act(async () => props.onPress());
    },
  };
};
