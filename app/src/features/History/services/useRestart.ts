import type { ClipQuery } from "@jackdaw/common/history/query";
import {
  useCallback,
  useImperativeHandle,
  useLayoutEffect,
  useRef,
  useState,
  type Ref,
} from "react";

export interface ListHandle {
  restart: () => void;
}

/**
 * Takes a list back to its top for each new query, and when asked. It is mounted afresh under a new
 * key, since FlashList's hold on the scroll position would undo part of a jump.
 */
export const useRestart = (handle: Ref<ListHandle>, query: ClipQuery) => {
  const [key, setKey] = useState(0);
  const hasScrolled = useRef(false);

  const restart = useCallback(() => {
    if (hasScrolled.current) setKey((last) => last + 1);
    hasScrolled.current = false;
  }, []);
  useImperativeHandle(handle, () => ({ restart }), [restart]);
  useLayoutEffect(restart, [restart, query]);

  const onScroll = () => {
    hasScrolled.current = true;
  };
  return { key, onScroll };
};
