import { createTaskQueue } from "../storage/taskQueue.js";

const DIM_LEVEL = 0.1;

export function createBrightnessActions({ services, getState, createQueuedAction, commit }) {
  // Serializes dim and restore calls without blocking the write queue.
  const enqueue = createTaskQueue();

  const storeLevelBeforeDim = createQueuedAction((levelBeforeDim) =>
    commit({ brightness: { levelBeforeDim } }),
  );

  /** A refused change needs no message: the stored level stays, and the next restore retries. */
  function changeBrightness(task) {
    return enqueue(task).catch(() => {});
  }

  return {
    dimBrightness: () =>
      changeBrightness(async () => {
        // iOS brightness is system-wide, so the level is stored first to survive a crash.
        if (getState().brightness.levelBeforeDim === null) {
          await storeLevelBeforeDim(await services.brightness.getLevel());
        }
        const { levelBeforeDim } = getState().brightness;
        if (levelBeforeDim !== null) {
          await services.brightness.setLevel(Math.min(DIM_LEVEL, levelBeforeDim));
        }
      }),

    restoreBrightness: () =>
      changeBrightness(async () => {
        const { levelBeforeDim } = getState().brightness;
        if (levelBeforeDim !== null) {
          await services.brightness.restoreLevel(levelBeforeDim);
          await storeLevelBeforeDim(null);
        }
      }),
  };
}
