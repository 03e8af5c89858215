import { useEffect } from "react";

/** Scrolls to the top, where the screen shows `error`, whenever it changes to a string. */
export function useScrollToError(scrollRef, error) {
  useEffect(() => {
    if (error) {
      scrollRef.current.scrollTo({ y: 0 });
    }
  }, [scrollRef, error]);
}
