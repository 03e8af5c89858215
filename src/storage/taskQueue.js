/** Returns `enqueue(task)`, which runs each async task after the previous one has settled. */
export function createTaskQueue() {
  let lastTask = Promise.resolve();
  return function enqueue(task) {
    const result = lastTask.then(task);
    // The caller receives a rejection through `result`; it must not stop later tasks.
    lastTask = result.catch(() => {});
    return result;
  };
}
