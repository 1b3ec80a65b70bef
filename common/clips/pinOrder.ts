interface Pin {
  id: string;
  pinnedAt: number;
}

/** Left below the last pin, so that later moves find room. */
const ROOM = 2 ** 16;

/**
 * The pins whose places change when one goes after another, or first. Null if either is missing.
 * Others move only to make room, since a move would override an unpin made on another device.
 */
export const placesAfterMove = (
  pins: readonly Pin[],
  id: string,
  afterId: string | null,
  at: number,
): Pin[] | null => {
  const from = pins.findIndex((pin) => pin.id === id);
  const to = pins.findIndex((pin) => pin.id === afterId) + 1;
  if (from < 0 || (afterId !== null && to === 0)) return null;
  if (to === from || afterId === id) return [];

  const below = pins.slice(to).filter((pin) => pin.id !== id);
  const highest = (pins[to - 1]?.pinnedAt ?? at + 1) - 1;
  const lowest = below[0]?.pinnedAt ?? highest - ROOM;
  let place = Math.min(highest, Math.ceil((highest + lowest) / 2));

  const moved = [{ id, pinnedAt: place }];
  for (const pin of below) {
    if (pin.pinnedAt < place) break;
    place -= 1;
    moved.push({ id: pin.id, pinnedAt: place });
  }
  return moved.map((pin) => ({ ...pin, pinnedAt: Math.max(pin.pinnedAt, 1) }));
};
