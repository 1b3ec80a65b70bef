import { drivePhone } from "@jackdaw/dev/scripts/phone";
import { test as base, expect } from "@playwright/test";
import { holdToasts } from "./time";

export { expect };

export const test = base.extend<{ phone: ReturnType<typeof drivePhone> }>({
  /** Fails the test if any of its tabs logs an error or throws. */
  context: async ({ context }, use) => {
    const errors: string[] = [];
    context.on("weberror", (thrown) => errors.push(thrown.error().stack));
    context.on("console", (message) => {
      if (message.type() === "error") errors.push(message.text());
    });
    await holdToasts(context);
    await use(context);
    expect(errors).toEqual([]);
  },

  /** A fresh install, with onboarding at its last step. */
  phone: async ({ page }, use) => {
    const phone = drivePhone(page);
    await page.goto("/");
    await phone.app.waitFor();
    // The browser's clipboard outlives a test.
    await phone.copy("");
    await use(phone);
  },
});
