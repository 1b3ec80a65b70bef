export const naming = {
  name: "Name",
  add: "Add a name",
  change: "Rename",
  prompt: "Name this clip, or leave it empty for no name",
  example: "Such as Refund reply",
  purpose:
    "A name shows on the clip’s tile in the keyboard, and search finds it.",
  save: "Save",
  remove: "Remove name",
  tooLong: "A name can be up to {{limit, number}} characters.",
  saved: "Name saved",
  removed: "Name removed",
} as const;
