import { existsSync } from "node:fs";
import { join } from "node:path";
import { XcodeProject } from "@bacons/xcode";
import { AndroidConfig, XML } from "expo/config-plugins";
import plist from "plist";
import {
  appGroup,
  appId,
  iCloudContainer,
} from "@jackdaw/common/publisher.json";
import { scratchApp } from "./support/scratchApp";
import "./support/sources";
import { allOf, faultyLines, parseFile } from "./support/syntax";

const PREBUILD_TIMEOUT_MS = 180_000;
const APP_GROUPS = "com.apple.security.application-groups";

const app = scratchApp();

beforeAll(() => void app.prebuild(), PREBUILD_TIMEOUT_MS);

describe("iOS", () => {
  const project = () =>
    XcodeProject.open(app.pathOf("ios/Jackdaw.xcodeproj/project.pbxproj"))
      .rootObject.props;
  const target = (name) =>
    project().targets.find(({ props }) => props.name === name);
  const settingsOf = (name) =>
    target(name).getDefaultConfiguration().props.buildSettings;
  const plistAt = (path) => plist.parse(app.read(join("ios", path)));

  test("the app embeds its three extensions", () => {
    const embedded = target("Jackdaw")
      .props.buildPhases.filter(
        ({ props }) => props.name === "Embed Foundation Extensions",
      )
      .flatMap(({ props }) => props.files);

    expect(
      embedded.map(({ props }) => props.fileRef.props.path).sort(),
    ).toEqual([
      "JackdawKeyboard.appex",
      "Widgets.appex",
      "expo-sharing-extension.appex",
    ]);
  });

  test("the app may be given the refresh that the keyboard asks for", () => {
    const [, identifier] = /identifier = "(.+)"/.exec(
      app.read("native/modules/device/ios/Core/BackgroundSync.swift"),
    );

    expect(plistAt(settingsOf("Jackdaw").INFOPLIST_FILE)).toMatchObject({
      UIBackgroundModes: expect.arrayContaining(["fetch"]),
      BGTaskSchedulerPermittedIdentifiers: expect.arrayContaining([identifier]),
    });
  });

  test("the share sheet offers Save to Jackdaw, which reaches the app through the App Group", () => {
    const settings = settingsOf("expo-sharing-extension");

    expect(settings).toMatchObject({
      PRODUCT_BUNDLE_IDENTIFIER: `${appId}.share`,
      INFOPLIST_KEY_CFBundleDisplayName: "Save to Jackdaw",
    });
    expect(plistAt(settings.INFOPLIST_FILE)).toMatchObject({
      AppGroupId: appGroup,
      MainTargetUrlScheme: "jackdaw",
    });
    expect(
      plistAt(settingsOf("Jackdaw").INFOPLIST_FILE).ExpoShareIntoAppGroupId,
    ).toBe(appGroup);
  });

  test.each([
    ["JackdawKeyboard", "keyboard"],
    ["Widgets", "widgets"],
  ])(
    "%s builds from its own folder and shares the App Group",
    (name, folder) => {
      const settings = settingsOf(name);
      const [sources] = target(name).props.fileSystemSynchronizedGroups;

      expect(sources.props.path).toBe(folder);
      expect(settings.PRODUCT_BUNDLE_IDENTIFIER).toBe(`${appId}.${folder}`);
      expect(plistAt(settings.CODE_SIGN_ENTITLEMENTS)).toEqual({
        [APP_GROUPS]: [appGroup],
      });
      expect(plistAt(settings.INFOPLIST_FILE).JackdawAppGroup).toBe(
        "$(JACKDAW_APP_GROUP)",
      );
      for (const { props } of project().buildConfigurationList.props
        .buildConfigurations)
        expect(props.buildSettings.JACKDAW_APP_GROUP).toBe(appGroup);
    },
  );

  test("the keyboard asks for Full Access, and runs wherever the app does", () => {
    const settings = settingsOf("JackdawKeyboard");

    expect(plistAt(settings.INFOPLIST_FILE).NSExtension).toMatchObject({
      NSExtensionPointIdentifier: "com.apple.keyboard-service",
      NSExtensionPrincipalClass:
        "$(PRODUCT_MODULE_NAME).KeyboardViewController",
      NSExtensionAttributes: { RequestsOpenAccess: true, IsASCIICapable: true },
    });
    expect(settings.IPHONEOS_DEPLOYMENT_TARGET).toBe(
      settingsOf("Jackdaw").IPHONEOS_DEPLOYMENT_TARGET,
    );
  });

  test("the keyboard embeds its own bundle, and not the app's", () => {
    const scripts = target("JackdawKeyboard").props.buildPhases.flatMap(
      ({ props }) => props.shellScript ?? [],
    );
    const [, script] = /(scripts\/\S+) ios/.exec(scripts[0]);

    expect(scripts).toHaveLength(1);
    expect(existsSync(join(__dirname, "../../..", script))).toBe(true);
  });

  test("the keyboard's Swift can see its C++", () => {
    const header = settingsOf("JackdawKeyboard").SWIFT_OBJC_BRIDGING_HEADER;
    expect(existsSync(app.pathOf(join("ios", header)))).toBe(true);
  });

  test("the app has a scene, and starts JavaScript without one too", () => {
    const manifest = plistAt("Jackdaw/Info.plist").UIApplicationSceneManifest;
    const delegate = parseFile(
      "swift",
      app.pathOf("ios/Jackdaw/AppDelegate.swift"),
    );
    const [launch] = allOf(delegate, "function_declaration", {
      regex: "didFinishLaunching",
    });
    const callsOnFactory = allOf(launch, "call_expression", {
      regex: "^factory[.\\w]+\\(",
    }).map((call) => call.child(0).text());

    expect(manifest.UISceneConfigurations).toMatchObject({
      UIWindowSceneSessionRoleApplication: [
        { UISceneDelegateClassName: "EXExpoAppSceneDelegate" },
      ],
    });
    expect(faultyLines(delegate)).toEqual([]);
    expect(callsOnFactory).toEqual([
      "factory.rootViewFactory.initializeReactHost",
    ]);
  });

  test("the app may use the App Group, iCloud, Live Activities and Save Image", () => {
    const settings = settingsOf("Jackdaw");

    expect(plistAt(settings.CODE_SIGN_ENTITLEMENTS)).toMatchObject({
      [APP_GROUPS]: [appGroup],
      "com.apple.developer.ubiquity-container-identifiers": [iCloudContainer],
    });
    expect(plistAt(settings.INFOPLIST_FILE)).toMatchObject({
      JackdawAppGroup: appGroup,
      NSSupportsLiveActivities: true,
      NSPhotoLibraryAddUsageDescription: expect.any(String),
      UIBackgroundModes: expect.arrayContaining(["processing"]),
    });
  });

  test.each([
    ["Jackdaw", "3EC4.1"],
    ["../native/targets/keyboard", "CA92.1"],
  ])(
    "the privacy manifest in %s declares no tracking, and its reasons",
    (folder, reason) => {
      const manifest = plistAt(`${folder}/PrivacyInfo.xcprivacy`);

      expect(manifest.NSPrivacyTracking).toBe(false);
      expect(
        manifest.NSPrivacyAccessedAPITypes.flatMap(
          (api) => api.NSPrivacyAccessedAPITypeReasons,
        ),
      ).toContain(reason);
    },
  );
});

describe("Android", () => {
  const xmlAt = (path) =>
    XML.parseXMLAsync(app.read(`android/app/src/main/${path}.xml`));
  const resourceOf = (component) =>
    xmlAt(component["meta-data"][0].$["android:resource"].replace("@", "res/"));

  test("the keyboard is an input method in a process of its own", async () => {
    const [service] = AndroidConfig.Manifest.getMainApplication(
      await xmlAt("AndroidManifest"),
    ).service;
    const source = `native/modules/keyboard/android/src/main/java/${service.$["android:name"].replaceAll(".", "/")}.kt`;

    expect(existsSync(app.pathOf(source))).toBe(true);
    expect(service.$).toMatchObject({
      "android:permission": "android.permission.BIND_INPUT_METHOD",
      "android:exported": "true",
      "android:process": ":keyboard",
    });
    expect(service["intent-filter"][0].action[0].$["android:name"]).toBe(
      "android.view.InputMethod",
    );
    expect((await resourceOf(service))["input-method"].$).toMatchObject({
      "android:settingsActivity": `${appId}.MainActivity`,
      "android:supportsSwitchingToNextInputMethod": "true",
    });
  });

  test("the launcher's shortcut opens the save link", async () => {
    const activity = AndroidConfig.Manifest.getMainActivity(
      await xmlAt("AndroidManifest"),
    );
    const { shortcuts } = await resourceOf(activity);

    expect(shortcuts.shortcut[0].intent[0].$).toMatchObject({
      "android:data": "jackdaw://save",
      "android:targetPackage": appId,
    });
  });

  test("the cloud backup leaves out assets and the hand-off folder, on every Android", async () => {
    const { $ } = AndroidConfig.Manifest.getMainApplication(
      await xmlAt("AndroidManifest"),
    );
    const rulesIn = (attribute) => xmlAt($[attribute].replace("@", "res/"));
    const exclude = [
      { $: { domain: "file", path: "assets" } },
      { $: { domain: "file", path: "handoff" } },
    ];

    expect($["android:allowBackup"]).toBe("true");
    expect(await rulesIn("android:fullBackupContent")).toEqual({
      "full-backup-content": { exclude },
    });
    expect(await rulesIn("android:dataExtractionRules")).toEqual({
      "data-extraction-rules": { "cloud-backup": [{ exclude }] },
    });
  });

  test("the app asks only for the permissions that it uses", async () => {
    const { manifest } = await xmlAt("AndroidManifest");
    const asked = manifest["uses-permission"].filter(
      ({ $ }) => $["tools:node"] !== "remove",
    );

    expect(asked.map(({ $ }) => $["android:name"])).toEqual([
      "android.permission.INTERNET",
      "android.permission.READ_CONTACTS",
      "android.permission.VIBRATE",
    ]);
  });
});

test(
  "a second prebuild changes nothing",
  () => {
    const first = app.checksums();
    app.prebuild();

    expect(app.checksums()).toEqual(first);
  },
  PREBUILD_TIMEOUT_MS,
);
