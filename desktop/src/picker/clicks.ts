import { MIN_TARGET } from "@jackdaw/common/theme/metrics";

/** Makes a click act on what the pointer landed on, and a double click act once, however rows move. */
export const guardClicks = () => {
  let landing = { x: 0, y: 0 };

  addEventListener("pointerdown", ({ target, pointerId, x, y }) => {
    landing = { x, y };
    if (target instanceof Element)
      target.closest("button, [role=gridcell]")?.setPointerCapture(pointerId);
  });

  const dropStrayClick = (click: MouseEvent) => {
    const isDraggedOff =
      Math.hypot(click.x - landing.x, click.y - landing.y) > MIN_TARGET;
    // `detail` counts the clicks, and is 0 for a key.
    if (click.detail > 1 || (click.detail === 1 && isDraggedOff)) {
      click.preventDefault();
      click.stopPropagation();
    }
  };
  addEventListener("click", dropStrayClick, { capture: true });
};
