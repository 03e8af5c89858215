const { withAppDelegate } = require("expo/config-plugins");

const LAUNCH_RETURN = "return super.application(application, didFinishLaunchingWithOptions:";
const STATEMENT = "application.applicationSupportsShakeToEdit = false";

/** iOS reuses text fields with their undo history, which may hold an earlier guest's text. */
module.exports = function withoutShakeToUndo(appConfig) {
  return withAppDelegate(appConfig, (config) => {
    const { contents } = config.modResults;
    if (!contents.includes(LAUNCH_RETURN)) {
      throw new Error(`AppDelegate does not contain "${LAUNCH_RETURN}"`);
    }
    if (!contents.includes(STATEMENT)) {
      config.modResults.contents = contents.replace(
        LAUNCH_RETURN,
        `${STATEMENT}\n    ${LAUNCH_RETURN}`,
      );
    }
    return config;
  });
};
