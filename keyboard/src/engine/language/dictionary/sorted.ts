/** The first index in a rising range whose value is at least the target, or the end of the range. */
export const lowerBound = (
  values: Int32Array,
  target: number,
  start = 0,
  end = values.length,
) => {
  let low = Math.max(start, 0);
  let high = Math.min(end, values.length);
  while (low < high) {
    const middle = (low + high) >> 1;
    if ((values[middle] ?? 0) < target) low = middle + 1;
    else high = middle;
  }
  return low;
};
