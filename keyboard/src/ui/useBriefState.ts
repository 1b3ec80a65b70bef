import { useEffect, useState } from "react";

/** State that goes back to undefined this long after each new value. */
export const useBriefState = <Value>(lifeMs: number, initial?: Value) => {
  const [value, setValue] = useState(initial);

  useEffect(() => {
    if (value === undefined) return undefined;
    const timer = setTimeout(() => setValue(undefined), lifeMs);
    return () => clearTimeout(timer);
  }, [value, lifeMs]);

  return [value, setValue] as const;
};
