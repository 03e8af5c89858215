import { useRef, useState } from "react";

/** Returns `runTask(task)`, which ignores calls while a task is pending, as after a double tap. */
export function useExclusiveTask() {
  // State alone would miss a second tap that arrives before the next render.
  const isPendingRef = useRef(false);
  const [isPending, setIsPending] = useState(false);

  async function runTask(task) {
    if (isPendingRef.current) {
      return undefined;
    }
    isPendingRef.current = true;
    setIsPending(true);
    try {
      return await task();
    } finally {
      isPendingRef.current = false;
      setIsPending(false);
    }
  }

  return { runTask, isPending };
}
