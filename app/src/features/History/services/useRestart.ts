import type { ClipQuery } from "@jackdaw/common/clips/query";
import { useLayoutEffect, useRef, useState } from "react";

/**
 * Takes a list back to its top for each new query or reset. It is mounted afresh under a new key,
 * since FlashList's hold on the scroll position would undo part of a jump.
 */
export const useRestart = (query: ClipQuery, resets: number) => {
  const [key, setKey] = useState(0);
  const hasScrolled = useRef(false);

  useLayoutEffect(() => {
    if (hasScrolled.current) setKey((last) => last + 1);
    hasScrolled.current = false;
  }, [query, resets]);

  const onScroll = () => {
    hasScrolled.current = true;
  };
  return { key, onScroll };
};
