import { createHash, randomFillSync } from "node:crypto";
import { join } from "node:path";
import { escapeText } from "@jackdaw/app/native/modules/device/escapedText";
import { createCore, moduleDoubles } from "./doubles";
import { freshRuntime } from "./entry";
import { ExpoSQLite } from "./expoSqliteDouble";

/** The stand-ins that these libraries ship for their own native halves. */
const useLibraryMocks = () => {
  const use = (library, mock) =>
    jest.doMock(library, () => jest.requireActual(`${library}/jest/${mock}`));
  use("@react-native-async-storage/async-storage", "async-storage-mock");
  use("@react-native-community/netinfo", "netinfo-mock");
  jest.doMock(
    "react-native-safe-area-context",
    () =>
      jest.requireActual("react-native-safe-area-context/jest/mock").default,
  );
  jest.requireActual("react-native-gesture-handler/jestSetup");
  // jest-expo plays Expo Go, which has no background tasks.
  delete jest.requireActual("expo-modules-core").NativeModulesProxy.ExpoGo;
};

/** Plays every native module that the app's release entry loads, on a fresh install. */
export const installPhoneSystem = (platform) => {
  freshRuntime(platform).AppState.currentState = "active";
  useLibraryMocks();
  const { calls, folders, clipboard } = createCore();

  const ours = moduleDoubles(platform, {
    JackdawDevice: {
      ...calls,
      assetFolder: () => "file:///assets/",
      keyboardStatus: () => ({ isEnabled: true, hasAccess: true }),
      takeShares: () => [],
      readPastedText: () => escapeText(clipboard.text),
    },
    JackdawWidgets: { hasWindowFocus: () => true },
  });
  Object.assign(globalThis.expo.modules, ours, {
    ExpoSQLite,
    ExpoContactsNext: { Contact: Object },
  });

  const nativeHalfOf = (path) => jest.requireActual(path).default;
  Object.assign(nativeHalfOf("expo-crypto/build/ExpoCrypto"), {
    digest: (_, output, bytes) =>
      output.set(createHash("sha256").update(bytes).digest()),
    getRandomValues: randomFillSync,
  });
  const expoSharing = Object.assign(
    nativeHalfOf("expo-sharing/build/SharingNativeModule"),
    {
      shareAsync: jest.fn(),
      getSharedPayloads: jest.fn(() => []),
      clearSharedPayloads: jest.fn(),
    },
  );
  const expoClipboard = Object.assign(
    nativeHalfOf("expo-clipboard/build/ExpoClipboard"),
    {
      getStringAsync: jest.fn(async () => clipboard.text),
    },
  );
  const launch = { link: null };
  Object.assign(
    nativeHalfOf(join(require.resolve("expo-linking"), "../ExpoLinking")),
    {
      getLinkingURL: () => launch.link,
      clearInitialURL: () => (launch.link = null),
    },
  );

  return { ...ours, expoClipboard, expoSharing, folders, clipboard, launch };
};
