import { cloud, type NativePlace } from "@jackdaw/app/native/modules/cloud";
import { Explained } from "@jackdaw/common/actions/toasts";
import {
  CloudError,
  codeOf,
  ERRNO_TROUBLES,
  explainedBy,
  type CloudPlace,
} from "@jackdaw/common/sync/cloudPlace";
import { systemClock } from "@jackdaw/common/system/clock";
import type { Folder } from "@jackdaw/common/system/ports";
import { t } from "@jackdaw/common/translations/translate";
import { Platform } from "react-native";
import { googleDriveFolder } from "./googleDriveFolder";
import { iCloudFolder } from "./iCloudFolder";

const COCOA = {
  noSuchFile: "COCOA_4",
  readNoPermission: "COCOA_257",
  readNoSuchFile: "COCOA_260",
  writeNoPermission: "COCOA_513",
  writeOutOfSpace: "COCOA_640",
  volumeReadOnly: "COCOA_642",
  notUploadedYet: "COCOA_4353",
  overQuota: "COCOA_4354",
  serverNotAvailable: "COCOA_4355",
};
const GMS = {
  unavailable: "GMS_UNAVAILABLE",
  developerError: "GMS_10",
  cancelled: "GMS_16",
};

const explain = explainedBy({
  ...ERRNO_TROUBLES,
  [COCOA.noSuchFile]: "missing",
  [COCOA.readNoSuchFile]: "missing",
  [COCOA.readNoPermission]: "refused",
  [COCOA.writeNoPermission]: "refused",
  [COCOA.volumeReadOnly]: "refused",
  [COCOA.writeOutOfSpace]: "full",
  [COCOA.overQuota]: "full",
  [COCOA.serverNotAvailable]: "unreachable",
});

const filesIn = (place: NativePlace): Folder => ({
  list: () => cloud.listFiles(place).catch(explain),
  // Left unexplained, so that one bad file does not pause sync.
  read: (name) => cloud.readFile(place, name),
  write: (name, bytes) => cloud.writeFile(place, name, bytes).catch(explain),
  remove: (name) => cloud.removeFile(place, name).catch(explain),
});

/** iCloud tries again by itself when it could not reach its servers. */
const NOT_YET = [
  COCOA.readNoSuchFile,
  COCOA.notUploadedYet,
  COCOA.serverNotAvailable,
];

const isInICloud = (name: string) =>
  cloud.isInICloud(name).catch((error: unknown) => {
    if (NOT_YET.includes(codeOf(error))) return false;
    throw error;
  });

const iCloudFiles = iCloudFolder(filesIn("icloud"), isInICloud, systemClock);

const iCloud: CloudPlace = {
  kind: "icloud",
  open: async () =>
    (await cloud.folderName("icloud").catch(explain))
      ? {
          ...iCloudFiles,
          write: (name, bytes) => iCloudFiles.write(name, bytes).catch(explain),
        }
      : null,
  // Only the Settings app can sign in to iCloud.
  connect: async () => (await iCloud.open()) !== null,
};

const driveFolder = googleDriveFolder({
  accessToken: async (rejected) => {
    const token = await cloud.driveToken(rejected ?? null);
    if (!token) throw new CloudError("refused");
    return token;
  },
});

/** Google names an app that has no OAuth client under several codes, "cancelled" among them. */
const whyNoDrive = (error: unknown) => {
  if (codeOf(error) === GMS.unavailable) return "noPlayServices";
  const isUnknownApp =
    codeOf(error) === GMS.developerError ||
    String(error).includes("UNREGISTERED_ON_API_CONSOLE");
  return isUnknownApp ? "notRegistered" : null;
};

const googleDrive: CloudPlace = {
  kind: "googleDrive",
  open: () =>
    cloud.driveToken(null).then(
      (token) => (token ? driveFolder : null),
      (error: unknown) => {
        if (whyNoDrive(error)) return null;
        throw error;
      },
    ),
  connect: () =>
    cloud.askDriveConsent().catch((error: unknown) => {
      const reason = whyNoDrive(error);
      if (reason) throw new Explained(t(`sync.unavailable.${reason}`));
      if (codeOf(error) === GMS.cancelled) return false;
      throw error;
    }),
};

const chosenFolder: CloudPlace = {
  kind: "folder",
  open: async () => {
    const label = await cloud.folderName("folder").catch(explain);
    return label ? { ...filesIn("folder"), label } : null;
  },
  connect: () => cloud.chooseFolder(),
};

export const nativeCloudPlaces = [
  Platform.OS === "ios" ? iCloud : googleDrive,
  chosenFolder,
];
