/** Lets waiting touches, timers and frames through. */
export const pause = () => new Promise((resolve) => setTimeout(resolve));
