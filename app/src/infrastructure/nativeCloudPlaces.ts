import { Platform } from "react-native";
import { cloud, type NativePlace } from "@jackdaw/app/native/modules/cloud";
import {
  CloudError,
  type CloudFolder,
  type CloudPlace,
} from "@jackdaw/common/sync/cloudPlace";
import { googleDriveFolder } from "./googleDriveFolder";

const filesIn = (place: NativePlace): CloudFolder => ({
  list: () => cloud.listFiles(place),
  read: (name) => cloud.readFile(place, name),
  write: (name, bytes) => cloud.writeFile(place, name, bytes),
  remove: (name) => cloud.removeFile(place, name),
});

const iCloud: CloudPlace = {
  kind: "icloud",
  open: async () =>
    (await cloud.folderName("icloud")) ? filesIn("icloud") : null,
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

const googleDrive: CloudPlace = {
  kind: "googleDrive",
  open: async () => ((await cloud.driveToken(null)) ? driveFolder : null),
  connect: () => cloud.askDriveConsent(),
};

const chosenFolder: CloudPlace = {
  kind: "folder",
  open: async () => {
    const label = await cloud.folderName("folder");
    return label ? { ...filesIn("folder"), label } : null;
  },
  connect: () => cloud.chooseFolder(),
};

export const nativeCloudPlaces = [
  Platform.OS === "ios" ? iCloud : googleDrive,
  chosenFolder,
];
