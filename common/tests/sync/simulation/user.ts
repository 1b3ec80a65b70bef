import { fileOf } from "@jackdaw/common/tests/support/library";

/** What users do to a clip that they see on a device. Each deed goes into the diary. */
export const createUser = (dice) => {
  const diary = [];
  let count = 10;
  const newText = () => `<${(count += 1)}>`;
  // A few texts come up again and again.
  const someText = () =>
    dice.fraction() < 0.3 ? `<${dice.between(1, 3)}>` : newText();

  const note = async (device, deed, { id, text, name }) =>
    diary.push({
      deed,
      id,
      text,
      name,
      device,
      step: diary.length,
      stamp: await device.stamp(),
    });

  const write = async (device, text) => {
    if (text.endsWith("!"))
      await device.library.saveFile(fileOf(text, "image/png"));
    else await device.library.saveText(text);
    const saved = (await device.clips()).find((clip) => clip.text === text);
    await note(device, "save", { id: saved?.id ?? text, text });
  };

  const clear = async (device, keepPins) => {
    const clips = await device.clips();
    await device.library.clear({ keepPins });
    for (const clip of clips)
      if (!keepPins || clip.pinnedAt === null)
        await note(device, keepPins ? "clear" : "delete", clip);
  };

  const save = (device) =>
    write(device, someText() + dice.pick(["", "", "", "", "!"]));

  const edit = async (device, clip) => {
    const text = someText();
    if (clip.assetRef || text === clip.text) return;
    await device.library.editText(clip.id, text);
    await note(device, "edit", clip);
    await note(device, "save", { ...clip, text });
  };

  const togglePin = async (device, clip) => {
    const deed = clip.pinnedAt === null ? "pin" : "unpin";
    await device.library[deed](clip.id);
    await note(device, deed, clip);
  };

  const rename = async (device, clip) => {
    const name = clip.name !== null && dice.fraction() < 0.5 ? "" : newText();
    await device.library.setName(clip.id, name);
    await note(device, name ? "name" : "unname", { ...clip, name });
  };

  const remove = async (device, clip) => {
    await device.library.remove([clip.id]);
    await note(device, "delete", clip);
  };

  const removeAndUndo = async (device, clip) => {
    await remove(device, clip);
    await device.sync();
    await device.library.restore({ ids: [clip.id] });
    const restored = (await device.clips()).find(({ id }) => id === clip.id);
    if (restored?.text === clip.text) diary.pop();
  };

  const copyAgain = (device, { text }) => write(device, text);
  const deeds = [
    edit,
    edit,
    edit,
    togglePin,
    togglePin,
    copyAgain,
    copyAgain,
    rename,
    remove,
    removeAndUndo,
  ];

  const act = async (device) => {
    const clip = dice.pick(await device.clips());
    const chance = dice.fraction();
    if (!clip || chance < 0.15) await save(device);
    else if (chance < 0.22) await clear(device, dice.fraction() < 0.8);
    else await dice.pick(deeds)(device, clip);
  };

  return { diary, act, save };
};
