import { activateKeepAwakeAsync, deactivateKeepAwake } from "expo-keep-awake";

const TAG = "kiosk";

/** Android rejects when the activity is gone, and the screen lock is then already released. */
function release() {
  return deactivateKeepAwake(TAG).catch(() => {});
}

export const keepAwake = {
  release,

  /**
   * Android ignores the activation of a held tag after it recreates the activity, so the tag is
   * released first. Both calls are issued together, so a later `release` cannot run between them.
   */
  async acquire() {
    await Promise.all([release(), activateKeepAwakeAsync(TAG)]);
  },
};
