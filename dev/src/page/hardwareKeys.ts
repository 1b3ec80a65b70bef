// What a phone's system does for an attached keyboard, and React Native for the web leaves out.

const PRESSED_BY_SPACE =
  "[role=switch], [role=checkbox], [role=radio], [role=tab]";
/** The ways back, nearest first: a dialog's backdrop, then a screen's arrow. */
const WAYS_BACK = ["Close modal", "Back"];

const isShown = (element: HTMLElement) =>
  element.checkVisibility({ visibilityProperty: true });

const wayBackIn = (device: Element) =>
  WAYS_BACK.flatMap((name) => [
    ...device.querySelectorAll<HTMLElement>(`[aria-label="${name}"]`),
  ]).find(isShown);

/**
 * Space presses and Esc goes back. Tab passes over what a dialog covers, and resumes where a closed
 * screen was opened.
 */
export const followHardwareKeys = () => {
  let device: Element | null = null;
  let visited: HTMLElement[] = [];

  addEventListener("focusin", ({ target }) => {
    if (!(target instanceof HTMLElement)) return;
    device = target.closest(".device");
    visited = [target, ...visited.filter((other) => device?.contains(other))];

    const dialog = device?.querySelector("[role=dialog]");
    if (dialog && !dialog.contains(target))
      dialog.querySelector("button")?.focus();
  });

  addEventListener("keydown", (event) => {
    const [latest] = visited;
    if (!device || !latest || event.repeat) return;

    if (event.key === "Escape") wayBackIn(device)?.click();
    if (event.key === " " && latest.matches(`:focus:is(${PRESSED_BY_SPACE})`)) {
      event.preventDefault();
      latest.click();
    }
    if (event.key === "Tab" && !latest.isConnected)
      visited.find(isShown)?.focus();
  });
};
