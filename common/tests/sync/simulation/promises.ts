import assert from "node:assert/strict";

// What a user may expect, in terms of what they did and see.

/** Wrong clocks can make an earlier deed count as the later one. */
const mayFollow = (later, entry) =>
  later.step > entry.step || later.stamp >= entry.stamp;

const doing = (entries, ...deeds) =>
  entries.filter(({ deed }) => deeds.includes(deed));

/** Tells what belongs to this entry's clip, through any edits and any merges of equal texts. */
const sameClipAs = (entry, diary) => {
  const keys = new Set([entry.id, entry.text]);
  const isLinked = ({ id, text }) => keys.has(id) || keys.has(text);
  for (let size = 0; size < keys.size;) {
    size = keys.size;
    for (const { id, text } of diary.filter(isLinked)) keys.add(id).add(text);
  }
  return isLinked;
};

const aboutText = (diary, text) => diary.filter((entry) => entry.text === text);

export const checkNothingLost = (diary, clips) => {
  for (const saved of doing(diary, "save"))
    assert(
      clips.some(({ text }) => text === saved.text) ||
        doing(aboutText(diary, saved.text), "edit", "delete", "clear").some(
          (removal) => mayFollow(removal, saved),
        ),
      `The text ${saved.text} is lost`,
    );

  for (const mark of doing(diary, "pin", "name")) {
    const isLinked = sameClipAs(mark, diary);
    const related = diary.filter(isLinked);
    const isPin = mark.deed === "pin";
    assert(
      clips.some(
        (clip) =>
          isLinked(clip) && (isPin ? clip.pinnedAt : clip.name) !== null,
      ) ||
        doing(related, "delete", ...(isPin ? [] : ["clear"])).length > 0 ||
        doing(related, `un${mark.deed}`).some((undoing) =>
          mayFollow(undoing, mark),
        ),
      `The ${mark.deed} of ${mark.text} is lost`,
    );
  }
};

/** Of a text that was saved more than once, a copy that the deleting device never saw may stay. */
const savedOnce = (diary, clips) =>
  clips.filter(
    ({ text }) => doing(aboutText(diary, text), "save").length === 1,
  );

export const checkStaysDeleted = (diary, device, clips) => {
  for (const { text } of savedOnce(diary, clips))
    assert(
      doing(aboutText(diary, text), "delete").every(
        (entry) => entry.device !== device,
      ),
      `${text} is back on the device that deleted it`,
    );
};

export const checkNothingRevived = (diary, clips) => {
  for (const clip of savedOnce(diary, clips)) {
    const maySpare =
      doing(diary.filter(sameClipAs(clip, diary)), "pin", "name").length > 0;
    const removals = doing(
      aboutText(diary, clip.text),
      "delete",
      ...(maySpare ? [] : ["edit", "clear"]),
    );
    assert(
      removals.length === 0,
      `${clip.text} is back after its ${removals[0]?.deed}`,
    );
  }
};

export const checkCloudHoldsOnly = (drive, clips) => {
  const stored = Buffer.concat([...drive.files.values()]).toString();
  assert.equal(
    [...new Set(stored.match(/<\d+>!?/g))].sort().join(),
    [...new Set(clips.flatMap(({ text, name }) => [text, name ?? text]))]
      .sort()
      .join(),
  );
};

export const checkInStep = async (diary, devices, clips) => {
  // A pin can spare a file that its device never fetched, and that a Clear has erased elsewhere.
  const files = clips.filter(
    ({ assetRef, text }) =>
      assetRef && doing(aboutText(diary, text), "clear", "delete").length === 0,
  );
  for (const device of devices) {
    assert.equal(JSON.stringify(await device.clips()), JSON.stringify(clips));
    assert(
      files.every(({ assetRef }) => device.assets.files.has(assetRef)),
      "A file is missing",
    );
    const { phase, skippedFiles, lateFiles } = device.status();
    assert.equal([phase, skippedFiles, lateFiles].join(), "ready,0,0");
    assert(!device.faults.includes("sync.apply"), "A batch was refused");
  }
};
