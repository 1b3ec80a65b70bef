import { driveKeyboard } from "@jackdaw/dev/scripts/keyboard";
import { test as base } from "./test";

export const test = base.extend<{ keyboard: ReturnType<typeof driveKeyboard> }>(
  {
    /** The keyboard of a fresh install, under the other app. */
    keyboard: async ({ page, phone }, use) => {
      await phone.showOtherApp();
      await use(driveKeyboard(page));
    },
  },
);
