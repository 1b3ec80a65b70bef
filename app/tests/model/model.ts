import { UNDO_MS } from "@jackdaw/common/clips/limits";

export const isFile = (title) => title.endsWith(".pdf");

/**
 * What the user should have. A deed changes one clip, or with no change deletes it. Each place
 * (keyboard, app, cloud and tablet) has the outcome of the deeds that it has heard of.
 */
export const createModel = (now) => {
  let deeds = [];
  const about = (title) => deeds.filter((deed) => deed.title === title);
  const isUndoable = ({ undoUntil }) => undoUntil > now();
  const isHeldBack = (deed) => !deed.change && isUndoable(deed);
  const setUndo = (some, undoUntil) =>
    some.forEach((deed) => Object.assign(deed, { undoUntil }));

  const at = (place) => {
    const heard = () => deeds.filter(({ heardBy }) => heardBy.has(place));
    const offered = () =>
      deeds.filter((it) => it.place === place && isUndoable(it));
    const isHeard = ({ heardBy }) => heardBy.has(place);
    const record = (title, change, before?) => {
      const deed = { place, title, change, before, heardBy: new Set([place]) };
      if (before) setUndo([...offered(), deed], now() + UNDO_MS);
      if (change?.copiedAt) setUndo(about(title), 0);
      deeds.push(deed);
    };

    const all = () => {
      const clips = new Map();
      for (const { title, change } of heard())
        if (!change) clips.delete(title);
        else if (change.copiedAt || clips.has(title))
          clips.set(title, {
            pin: 0,
            name: null,
            ...clips.get(title),
            ...change,
            title,
          });
      return [...clips.values()].sort(
        (a, b) => b.pin - a.pin || b.copiedAt - a.copiedAt,
      );
    };
    const find = (title) => all().find((clip) => clip.title === title);
    const pins = () => all().filter(({ pin }) => pin);
    const isPro = () => about("Pro").findLast(isHeard)?.change.isPro ?? false;
    const hasRoom = (pinCount = 0) =>
      isPro() || pins().length < Math.max(3, pinCount);

    return {
      isPro,
      pins,
      shown: () => {
        const texts = all().filter(({ pin, title }) => !pin && !isFile(title));
        return isPro() ? all() : [...pins(), ...texts.slice(0, 25)];
      },

      // A clip with news on its way is only ever deleted. Sync's simulation plays the other conflicts.
      mayDelete: ({ title }) =>
        about(title).every((it) => isHeard(it) || !it.change?.copiedAt),
      mayChange: ({ title }) => about(title).every(isHeard),
      maySave: (title) =>
        about(title).every(
          (it) => isHeard(it) && !(it.change && isUndoable(it)),
        ),
      mayUndo: () =>
        offered().length > 0 &&
        offered().every(({ title }) => about(title).every(isHeard)),
      mayClear: () => deeds.every(isHeard),
      mayMovePin: () => deeds.every((it) => isHeard(it) && !isUndoable(it)),

      setPro: (value) => record("Pro", { isPro: value }),
      save: (title) => record(title, { copiedAt: now() }),
      name: ({ title }, name) => record(title, { name }),
      edit: (clip, title) => {
        const twin = find(title) ?? clip;
        record(clip.title, null);
        record(title, {
          copiedAt: Math.max(clip.copiedAt, twin.copiedAt),
          pin: clip.pin || twin.pin,
          name: clip.name ?? twin.name,
        });
      },
      togglePin: ({ title, pin }) => {
        if (pin) record(title, { pin: 0 }, { pin, pinCount: pins().length });
        if (pin || !hasRoom()) return;
        record(title, { pin: now() });
        const unpins = offered().filter((deed) => deed.title === title);
        if (unpins.length > 0) setUndo(offered(), now() + UNDO_MS);
        setUndo(unpins, 0);
      },
      orderPins: (order) =>
        order.forEach(({ title }, index) =>
          record(title, { pin: now() - index }),
        ),
      remove: (clips) => {
        const pinCount = pins().length;
        for (const { title } of [...clips].reverse())
          record(title, null, { pinCount });
      },
      clear: ({ keepPins }) => {
        setUndo(deeds.filter(isHeldBack), 0);
        for (const { title, pin } of all())
          if (!(keepPins && pin)) record(title, null);
      },
      undo: () => {
        for (const deed of offered().reverse()) {
          const { title, change, before } = deed;
          const fits = hasRoom(before.pinCount);
          if (change) deed.undoUntil = 0;
          else deeds = deeds.filter((other) => other !== deed);
          const pin = find(title)?.pin;
          if (change && fits && pin === 0) record(title, { pin: before.pin });
          if (!change && !fits && pin) record(title, { pin: 0 });
        }
      },
      endUndo: () => setUndo(offered(), 0),
    };
  };

  /** Linked places tell each other their news. A delete stays on its device while Undo lasts. */
  const exchange = (...links) => {
    for (const deed of deeds)
      for (const place of deed.heardBy)
        for (const link of links.filter((it) => it && it.includes(place)))
          if (!(link.includes("cloud") && isHeldBack(deed)))
            link.forEach((other) => deed.heardBy.add(other));
  };

  /** Not while a clip with unsent changes can still be restored, since those may go or wait. */
  const mayConnect = () =>
    deeds
      .filter(isHeldBack)
      .every((held) =>
        about(held.title).every(
          (it) =>
            it === held ||
            it.heardBy.has("cloud") ||
            !it.heardBy.has(held.place),
        ),
      );

  return { at, exchange, mayConnect };
};
