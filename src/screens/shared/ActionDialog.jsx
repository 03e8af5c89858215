import { useState } from "react";
import Dialog from "../../components/molecules/Dialog/Dialog";
import { useExclusiveTask } from "./useExclusiveTask";

/** A `Dialog` whose confirm button runs the store action `action`, and shows its error. */
export default function ActionDialog({ action, onSuccess, ...dialogProps }) {
  const { runTask } = useExclusiveTask();
  const [error, setError] = useState(null);

  async function runAction() {
    setError(null);
    const result = await action();
    if (result.ok) {
      onSuccess?.();
    } else {
      setError(result.error);
    }
  }

  return <Dialog {...dialogProps} error={error} onConfirm={() => runTask(runAction)} />;
}
