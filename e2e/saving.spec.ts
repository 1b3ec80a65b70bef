import { expect, test } from "./support/history";

test("acceptance 4: a copy from a password manager is not saved", async ({
  phone,
  history,
}) => {
  await phone.copyPassword();
  await phone.button("Paste").click();

  await expect(history.toast).toHaveText("Not saved: protected content");
  await expect(phone.button("Save anyway")).toHaveCount(0);
  await expect(history.rows).toHaveCount(0);
});

test("acceptance 8: the same text saved twice is one clip, at the top", async ({
  page,
  phone,
  history,
}) => {
  await history.save("blue door", "green tea");
  await phone.paste("blue door");
  await expect(history.rows).toHaveText([/blue door/, /green tea/]);

  await page.reload();
  await expect(history.rows).toHaveText([/blue door/, /green tea/]);
});

test("a save that is turned down names the cause, and only a guess can be overruled", async ({
  page,
  phone,
  history,
}) => {
  await phone.paste(" \n\t");
  await expect(history.toast).toHaveText(/the clipboard is empty/);

  await page.evaluate(() =>
    navigator.clipboard.writeText("a".repeat(5 * 2 ** 20 + 1)),
  );
  await phone.button("Paste").click();
  await expect(history.toast).toHaveText(/text can be up to 5 MB/);

  await phone.paste("vT7#qL2!xZ9$mK4p");
  await expect(history.toast).toContainText("Not saved: protected content");
  await expect(history.rows).toHaveCount(0);
  await phone.button("Save anyway").click();
  await expect(history.rows).toHaveText([/vT7#qL2/]);

  await phone.setSwitch("Allow pasting", false);
  await phone.paste("green tea");
  await expect(history.toast).toHaveText(/permission to paste was refused/);
  await expect(history.rows).toHaveCount(1);
});

test("a tap copies a clip exactly, and the list stays as it is", async ({
  phone,
  history,
}) => {
  const awkward = "\t a\r\nb  \nשלום 👩‍💻 <b>&amp;";
  await history.save(awkward, "newer");
  await history.row("שלום").click();

  await expect(history.toast).toHaveText("Copied");
  expect(await phone.readClipboard()).toBe(awkward);
  await expect(history.rows).toHaveText([/newer/, /a b שלום 👩‍💻 <b>&amp;/]);
});

test("Save to Jackdaw wakes the app, needs no paste prompt, and keeps to the capture rules", async ({
  page,
  phone,
  history,
}) => {
  const share = (text) =>
    phone.inPanel(async () => {
      await phone.panel.getByLabel("Text to share").fill(text);
      await phone.button("Save to Jackdaw", phone.panel).click();
    });
  const shareFile = () =>
    phone.inPanel(async () => {
      const chooser = page.waitForEvent("filechooser");
      await phone.button("Share a file", phone.panel).click();
      await (
        await chooser
      ).setFiles({
        name: "menu.txt",
        mimeType: "text/plain",
        buffer: Buffer.from("soup"),
      });
      await phone.panel.waitFor({ state: "hidden" });
    });
  await phone.setSwitch("Allow pasting", false);
  await phone.setSwitch("App is asleep", true);
  await expect(phone.app).toContainText("Jackdaw is asleep");

  await share("https://example.com/tart");
  await expect(history.rows).toHaveText([/example.com\/tart/]);

  await share("vT7#qL2!xZ9$mK4p");
  await expect(history.toast).toContainText("Not saved: protected content");
  await phone.button("Save anyway").click();
  await expect(history.rows).toHaveText([/vT7#qL2/, /tart/]);

  await shareFile();
  await phone.button("Buy").click();
  await phone.button("Done").click();
  await expect(history.rows).toHaveText([/menu.txt/, /vT7#qL2/, /tart/]);
});

test("the save link saves once, from a cold start and from any screen", async ({
  page,
  phone,
  history,
}) => {
  await phone.copy("from a widget");
  await phone.coldStartSave();
  await expect(history.rows).toHaveText([/from a widget/]);

  await phone.copy("never asked for");
  await page.reload();
  await history.search.fill("widget");
  await history.openTab("Settings");
  await phone.button("About").click();
  await phone.copy("from a control");
  await phone.press("Open link");
  await expect(history.rows).toHaveText([/from a control/, /from a widget/]);
});
