export const pinOrder = {
  title: "Reorder pins",
  hint: "Drag a pin by its handle, or use its arrows. The keyboard and your other devices keep this order.",
  list: "Pins in order",
  up: "Move “{{name}}” up",
  down: "Move “{{name}}” down",
  toTop: "Move to the top",
  toBottom: "Move to the bottom",
  moved: "“{{name}}” is now number {{place, number}}",
  changed: "Not moved: your pins have changed meanwhile",
  more: "Show more",
  empty: "Nothing is pinned",
  emptyHint: "Swipe a clip to the right in History to pin it.",
} as const;
