import { eventually } from "@jackdaw/dev/src/desktop/sandbox";
import { connect } from "./support/copier";
import { describeOnX11, openWithJackdaw } from "./support/display";

const [CTRL, ALT, RETURN] = [37, 64, 36];
const V = { qwerty: 55, dvorak: 60 };

describeOnX11("of keyboard layouts", () => {
  test.each([
    ["Dvorak, beside QWERTY", "us(dvorak),us", 0, V.dvorak],
    ["QWERTY, beside Dvorak", "us(dvorak),us", 1, V.qwerty],
    ["Dvorak, the last of four", "ru,us,fr,us(dvorak)", 3, V.dvorak],
    ["Russian alone", "ru", 0, V.qwerty],
  ])(
    "shortcut and paste work after a switch to %s",
    async (_, layouts, group, v) => {
      const { display, run, save, openMousepad, expectFocusOn, isPickerShown } =
        await openWithJackdaw();
      const mousepad = await openMousepad();
      await save("blue door");
      const x = await connect(display);
      const [xkb, xtest] = [
        await x.extension("xkb"),
        await x.extension("xtest"),
      ];
      const lockGroup = (number) =>
        xkb.LatchLockState(xkb.UseCoreKbd, 0, 0, true, number, 0, 0, false, 0);
      // By key code, since xdotool changes the layout to suit itself.
      const press = (...codes) => {
        for (const code of codes)
          xtest.FakeInput(xtest.KeyPress, code, 0, x.root, 0, 0);
        for (const code of codes.toReversed())
          xtest.FakeInput(xtest.KeyRelease, code, 0, x.root, 0, 0);
        return x.client.sync();
      };

      await run("setxkbmap", layouts);
      lockGroup(group);
      await eventually(async () => {
        await press(CTRL, ALT, v);
        expect(await isPickerShown()).toBe(true);
      });
      await expectFocusOn(/^Jackdaw/);
      await press(RETURN);
      await expectFocusOn(/^\*.*note\.txt/);

      lockGroup(0);
      await run("setxkbmap", "us");
      expect(await mousepad.saveOnceChanged()).toBe("blue door");
    },
  );
});
