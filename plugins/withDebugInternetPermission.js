const path = require("node:path");
const { AndroidConfig, withDangerousMod } = require("expo/config-plugins");

const DEBUG_VARIANTS = ["debug", "debugOptimized"];

/** app.json blocks INTERNET, which the app does not use. A debug build needs it to reach Metro. */
module.exports = function withDebugInternetPermission(appConfig) {
  async function addPermission(config) {
    for (const variant of DEBUG_VARIANTS) {
      const { platformProjectRoot } = config.modRequest;
      const manifestPath = path.join(platformProjectRoot, `app/src/${variant}/AndroidManifest.xml`);
      const manifest = await AndroidConfig.Manifest.readAndroidManifestAsync(manifestPath);
      AndroidConfig.Permissions.ensurePermission(manifest, "android.permission.INTERNET");
      await AndroidConfig.Manifest.writeAndroidManifestAsync(manifestPath, manifest);
    }
    return config;
  }
  return withDangerousMod(appConfig, ["android", addPermission]);
};
